import { useRoute } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useShowNavigation, type ShowRouteName } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { Button, IconButton } from '../Button';
import { MenuSheet } from '../overlay/MenuSheet';
import { useOpenOverlay } from '../overlay/overlay-context';
import { SHOW_DESTINATIONS } from './show-destinations';

const MIN_LABELLED_WIDTH = 1100;
const SETTINGS = { name: 'Settings', labelKey: 'settings.title', icon: Settings } as const;

/** The top bar's links: labelled on a wide tablet, icons on a narrow one, a menu on a phone. */
export function ShowNavigation(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const hasLabels = useWindowDimensions().width >= MIN_LABELLED_WIDTH;
  const navigation = useShowNavigation();
  const currentName = useRoute().name;
  const openOverlay = useOpenOverlay();

  /** The stack stays two deep, so that Back always leads to the Switcher. */
  function openScreen(name: Exclude<ShowRouteName, 'WebPage'>): void {
    if (currentName === 'Switcher') {
      navigation.navigate(name);
    } else if (name !== currentName) {
      navigation.replace(name);
    }
  }

  if (isPhone) {
    const items = [...SHOW_DESTINATIONS, SETTINGS].map(({ name, labelKey, icon }) => ({
      title: t(labelKey),
      icon,
      onSelect: () => openScreen(name),
    }));
    return (
      <IconButton
        icon={Ellipsis}
        label={t('show.menu')}
        onPress={() => openOverlay(<MenuSheet title={t('show.menu')} items={items} />)}
      />
    );
  }

  const LinkButton = hasLabels ? Button : IconButton;
  return (
    <View style={tw('flex-row gap-1')}>
      {SHOW_DESTINATIONS.map(({ name, labelKey, icon }) => (
        <LinkButton
          key={name}
          icon={icon}
          label={t(labelKey)}
          variant={name === currentName ? 'selected' : 'ghost'}
          classes={[hasLabels && 'px-3', name !== currentName && 'border border-transparent']}
          onPress={() => openScreen(name)}
        />
      ))}
      <IconButton
        icon={SETTINGS.icon}
        label={t(SETTINGS.labelKey)}
        variant={currentName === SETTINGS.name ? 'selected' : 'ghost'}
        onPress={() => openScreen(SETTINGS.name)}
      />
    </View>
  );
}
