import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { OutputSummary } from '../../../components/show/OutputSummary';
import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import { useTheme } from '../../../theme/theme';
import { ProgramMonitor } from './Monitors';

const BAR_MARGIN = 12;

/** Program as large as the screen allows, under the outputs' status. Show it with `useOpenOverlay`. */
export function FullScreenProgram(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { closeOverlay } = useOverlayControls();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-label={t('switcher.fullScreen')}
      style={tw('flex-1 items-center justify-center bg-video')}
    >
      <View style={{ width: Math.min(width, height * FRAME_ASPECT_RATIO) }}>
        <ProgramMonitor isCompact />
      </View>
      <View
        style={[
          tw('absolute flex-row items-center gap-2'),
          {
            top: insets.top + BAR_MARGIN,
            left: insets.left + BAR_MARGIN,
            right: insets.right + BAR_MARGIN,
          },
        ]}
      >
        <IconButton
          variant="secondary"
          icon={Minimize2}
          label={t('switcher.exitFullScreen')}
          onPress={closeOverlay}
        />
        <OutputSummary />
      </View>
    </View>
  );
}
