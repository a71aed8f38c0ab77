import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import type { KeyCombination } from '../../platform/hardware-keyboard';
import { useTheme } from '../../theme/theme';

const KEY_ICONS: Record<string, IconComponent> = { Left: ArrowLeft, Right: ArrowRight };

export function KeyCaps({ shortcut }: { shortcut: KeyCombination }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { key, modifier } = shortcut;
  const labels = modifier ? [t(`settings.shortcuts.modifiers.${modifier}`), key] : [key];
  return (
    <View accessible role="img" aria-label={labels.join(' + ')} style={tw('flex-row gap-1.5')}>
      {labels.map((label) => (
        <View
          key={label}
          style={tw(
            'min-h-8 min-w-8 items-center justify-center rounded-badge bg-control px-2',
            'border border-b-[3px] border-border',
          )}
        >
          {KEY_ICONS[label] ? (
            <Icon icon={KEY_ICONS[label]} size={14} />
          ) : (
            <Text font="mono" maxFontSizeMultiplier={CONSOLE_FONT_SCALE}>
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
