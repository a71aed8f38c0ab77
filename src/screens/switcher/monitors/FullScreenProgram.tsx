import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import { useTheme } from '../../../theme/theme';
import { ProgramMonitor } from './Monitors';

const BUTTON_MARGIN = 12;

/** Program as large as the screen allows. Show it with `useOpenOverlay`. */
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
        <ProgramMonitor />
      </View>
      <IconButton
        variant="secondary"
        icon={Minimize2}
        label={t('switcher.exitFullScreen')}
        onPress={closeOverlay}
        classes="absolute"
        style={{ top: insets.top + BUTTON_MARGIN, right: insets.right + BUTTON_MARGIN }}
      />
    </View>
  );
}
