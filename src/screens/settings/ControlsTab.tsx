import isEqual from 'fast-deep-equal';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_ICONS } from '../../components/action-icons';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MenuSheet, type MenuItem } from '../../components/overlay/MenuSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { DEFAULT_WHEEL_BUTTONS, WHEEL_ACTION_IDS } from '../../domain/switcher/action-ids';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { ACTIONS } from '../../services/actions/action-table';
import { useTheme } from '../../theme/theme';
import { SettingsGroup } from './SettingsGroup';
import { WheelEditor } from './WheelEditor';

export function ControlsTab(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { preferences } = useRuntime().stores;
  const openOverlay = useOpenOverlay();
  const wheelButtons = useAppStore('preferences', (state) => state.wheelButtons);
  const hasDefaults = isEqual(wheelButtons, DEFAULT_WHEEL_BUTTONS);

  function chooseAction(buttonIndex: number): void {
    const items = WHEEL_ACTION_IDS.map((actionId): MenuItem => {
      const isAssigned = actionId === wheelButtons[buttonIndex];
      return {
        title: ACTIONS[actionId].getLabel(),
        icon: ACTION_ICONS[actionId],
        role: 'radio',
        'aria-checked': isAssigned,
        accessory: isAssigned && <Icon icon={Check} color="accent" size={20} />,
        onSelect: () =>
          preferences.setState({
            wheelButtons: wheelButtons.map((id, index) => (index === buttonIndex ? actionId : id)),
          }),
      };
    });
    const title = t('settings.controls.button', { number: buttonIndex + 1 });
    openOverlay(<MenuSheet title={title} items={items} />);
  }

  return (
    <SettingsGroup title={t('settings.controls.wheel')} footnote={t('settings.controls.footnote')}>
      <View style={tw('items-center py-4')}>
        <WheelEditor actionIds={wheelButtons} onSelectButton={chooseAction} />
      </View>
      <ListRow
        icon={RotateCcw}
        title={t('settings.controls.reset')}
        subtitle={hasDefaults ? t('settings.controls.hasDefaults') : undefined}
        disabled={hasDefaults}
        onPress={() => preferences.setState({ wheelButtons: DEFAULT_WHEEL_BUTTONS })}
      />
    </SettingsGroup>
  );
}
