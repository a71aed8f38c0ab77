import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { CONSOLE_FONT_SCALE, Text } from '../Text';

/** Overlays the Program monitor while a live output is silent, so that it moves no control. */
export function SilenceBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOutputSilent = useAppStore('audio', (state) => state.isOutputSilent);
  if (!isOutputSilent) {
    return null;
  }
  return (
    <View style={[tw('absolute inset-0 items-center justify-center'), { pointerEvents: 'none' }]}>
      <View style={tw('flex-row items-center gap-1 rounded-badge bg-caution px-2 py-1')}>
        <Icon icon={VolumeX} color="on-key" size={14} />
        <Text
          font="semibold"
          maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
          classes="text-xs text-on-key"
        >
          {t('mixer.silence.badge')}
        </Text>
      </View>
    </View>
  );
}
