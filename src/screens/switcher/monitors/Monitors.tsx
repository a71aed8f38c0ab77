import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_ICONS } from '../../../components/action-icons';
import { BusMonitor } from '../../../components/video/BusMonitor';
import { useAppStore } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { ButtonFace } from '../ButtonFace';
import { PreviewLayers } from '../layouts/PreviewLayers';
import { SafeAreaGuides } from './SafeAreaGuides';

interface MonitorProps {
  isCompact?: boolean;
  classes?: ClassValue;
}

export function PreviewMonitor({ isCompact, classes }: MonitorProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw(classes)}>
      <BusMonitor bus="preview" isCompact={isCompact}>
        <SafeAreaGuides />
      </BusMonitor>
      <PreviewLayers />
    </View>
  );
}

/** Says so while Program is faded, because a panel may be covering the button that ends it. */
export function ProgramMonitor({ classes }: Pick<MonitorProps, 'classes'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isFadedToBlack = useAppStore('switcher', (state) => state.isFadedToBlack);
  return (
    <BusMonitor bus="program" classes={classes}>
      <SafeAreaGuides />
      {isFadedToBlack && (
        <View style={tw('absolute inset-0 items-center justify-center')}>
          <View style={tw('flex-row items-center gap-2 rounded-badge bg-scrim px-2.5 py-1.5')}>
            <ButtonFace
              icon={ACTION_ICONS.toggleFadeToBlack}
              label={t('switcher.fadedToBlack')}
              color="danger"
            />
          </View>
        </View>
      )}
    </BusMonitor>
  );
}
