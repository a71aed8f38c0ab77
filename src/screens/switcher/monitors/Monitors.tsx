import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_ICONS } from '../../../components/action-icons';
import { BusMonitor } from '../../../components/video/BusMonitor';
import { useAppStore } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { ButtonContent } from '../ButtonContent';
import { PreviewLayers } from '../layouts/PreviewLayers';
import { ClipCountdown } from './ClipCountdown';
import { SafeAreaGuides } from './SafeAreaGuides';
import { SourceFaultBadge } from './SourceFaultBadge';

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
        {!isCompact && <SourceFaultBadge bus="preview" />}
      </BusMonitor>
      <PreviewLayers />
    </View>
  );
}

/** Says so while Program is faded, because a panel may be covering the button that ends it. */
export function ProgramMonitor({ isCompact, classes }: MonitorProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isFadedToBlack = useAppStore('switcher', (state) => state.isFadedToBlack);
  return (
    <BusMonitor bus="program" isCompact={isCompact} classes={classes}>
      <SafeAreaGuides />
      <SourceFaultBadge bus="program" />
      <ClipCountdown />
      {isFadedToBlack && (
        <View style={tw('absolute inset-0 items-center justify-center')}>
          <View style={tw('flex-row items-center gap-2 rounded-badge bg-scrim px-2.5 py-1.5')}>
            <ButtonContent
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
