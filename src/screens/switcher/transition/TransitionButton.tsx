import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useShow } from '../../../hooks/use-runtime';
import { DurationStepper } from './DurationStepper';
import { TRANSITION_ICONS, TransitionTypePicker } from './TransitionTypePicker';

/** On a phone the transition's settings are in a sheet behind this button. */
export function TransitionButton(): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { type, durationMs } = useShow(({ transition }) => transition);

  const settingsSheet = (
    <Sheet title={t('switcher.transition')}>
      <TransitionTypePicker />
      <DurationStepper />
    </Sheet>
  );
  return (
    <Touchable
      aria-label={t('switcher.transition')}
      onPress={() => openOverlay(settingsSheet)}
      classes="h-11 flex-row items-center justify-center gap-2 rounded-control bg-control"
    >
      <Icon icon={TRANSITION_ICONS[type]} />
      <Text font="semibold">{t(`switcher.types.${type}`)}</Text>
      {type !== 'cut' && (
        <Text font="mono" classes="text-muted">
          {t('switcher.durationValue', { durationMs })}
        </Text>
      )}
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}
