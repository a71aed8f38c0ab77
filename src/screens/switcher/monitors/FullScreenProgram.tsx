import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { OutputSummary } from '../../../components/show/OutputSummary';
import { CONSOLE_FONT_SCALE } from '../../../components/Text';
import { MaxFontScaleContext } from '../../../components/text-system';
import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { ProgramMonitor } from './Monitors';

/** Program as large as the screen allows, under the outputs' status. Show it with `useOpenOverlay`. */
export function FullScreenProgram(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { closeOverlay } = useOverlayControls();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [{ width, height }, onLayout] = useMeasuredSize();
  return (
    <View role="dialog" aria-label={t('switcher.fullScreen')} style={tw('flex-1 bg-video')}>
      <View onLayout={onLayout} style={[tw('absolute items-center'), { top, right, bottom, left }]}>
        <View
          style={[
            tw('flex-1 justify-center'),
            { width: Math.min(width, height * FRAME_ASPECT_RATIO) },
          ]}
        >
          <ProgramMonitor isCompact />
          <View style={tw('absolute inset-x-2 top-2 flex-row items-center gap-2')}>
            <IconButton
              variant="secondary"
              icon={Minimize2}
              label={t('switcher.exitFullScreen')}
              onPress={closeOverlay}
            />
            <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
              <OutputSummary />
            </MaxFontScaleContext>
          </View>
        </View>
      </View>
    </View>
  );
}
