import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { CAMERA_SOURCE } from '../../domain/camera/camera-scene';
import { clampZoom } from '../../domain/camera/zoom';
import type { VideoFormat } from '../../domain/engine/scene-protocol';
import { useRuntime } from '../../hooks/use-runtime';
import type { Metering } from '../../platform/camera';
import { useTheme } from '../../theme/theme';
import type { Lens } from './use-lens';

const RETICLE_SIDE = 76;
const RETICLE_LABEL_WIDTH = 160;

function MeteringReticle({ x, y, isLocked }: Metering): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw('absolute items-center gap-1.5'),
        {
          left: x - RETICLE_LABEL_WIDTH / 2,
          top: y - RETICLE_SIDE / 2,
          width: RETICLE_LABEL_WIDTH,
          pointerEvents: 'none',
        },
      ]}
    >
      <View
        style={[
          tw('rounded-video border-2', isLocked ? 'border-caution' : 'border-on-fill opacity-70'),
          { width: RETICLE_SIDE, height: RETICLE_SIDE },
        ]}
      />
      {isLocked && (
        <View style={tw('rounded-badge bg-caution px-2 py-0.5')}>
          <Text
            font="semibold"
            maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
            classes="text-xs text-on-key"
          >
            {t('camera.locked')}
          </Text>
        </View>
      )}
    </View>
  );
}

interface ViewfinderProps {
  format: VideoFormat;
  lens: Lens;
}

/** The camera's whole picture. A pinch zooms, and a tap meters at that point unless it is locked. */
export function Viewfinder({ format, lens }: ViewfinderProps): ReactElement {
  const { tw } = useTheme();
  const { CameraView } = useRuntime().platform.camera;
  const { facing, zoom, isTorchOn, metering, capabilities, updateLens } = lens;
  const pinchStartZoom = useRef(zoom);
  const reportUnavailable = useCallback(() => updateLens({ isUnavailable: true }), [updateLens]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => void (pinchStartZoom.current = zoom))
    .onUpdate(({ scale }) => {
      if (capabilities) {
        updateLens({ zoom: clampZoom(pinchStartZoom.current * scale, capabilities) });
      }
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!metering?.isLocked)
    .onStart(({ x, y }) => updateLens({ metering: { x, y, isLocked: false } }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View collapsable={false} style={tw('absolute inset-0')}>
        <CameraView
          sourceId={CAMERA_SOURCE.id}
          format={format}
          facing={facing}
          zoom={zoom}
          isTorchOn={isTorchOn}
          metering={metering}
          onReady={(result) => updateLens({ capabilities: result, isUnavailable: false })}
          onUnavailable={reportUnavailable}
        />
        {metering && <MeteringReticle {...metering} />}
      </View>
    </GestureDetector>
  );
}
