import { useEffect, useEffectEvent, useRef, useSyncExternalStore, type ReactElement } from 'react';
import type { Battery } from '../../src/platform/battery';
import type { CameraComponents, CameraViewProps } from '../../src/platform/camera';
import { createObservableValue } from '../../src/utils/observable-value';
import { drawStage } from '../sample-show/draw-stage';
import { createCanvasContext } from './engine/stand-in-context';
import { pushedPictures } from './pushed-pictures';

const WIDTH = 960;
const HEIGHT = 540;
/** The link carries a smaller picture than the viewfinder, so that one computer can run four phones. */
const PUSH_SCALE = 2 / 3;
const FRAME_INTERVAL_MS = 66;
/** Where a person stands, as a fraction of the stage's width. */
const UPRIGHT_SUBJECT_X = 0.33;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The dev menu sets it. */
export const simulatedCameraInterruption = createObservableValue(false);

export const simulatedBattery: Battery = { getPercent: async () => 64 };

/**
 * A worker's timer keeps its rate while the tab is hidden. It waits for `listener`, so that a slow
 * tab skips frames. Returns a function that stops it.
 */
function startFrameTimer(listener: () => void): () => void {
  const script = `onmessage = () => setTimeout(() => postMessage(null), ${FRAME_INTERVAL_MS})`;
  const worker = new Worker(`data:text/javascript,${script}`);
  worker.onmessage = () => {
    listener();
    worker.postMessage(null);
  };
  worker.postMessage(null);
  return () => worker.terminate();
}

/** Films a drawn stage with a slight sway. Zoom and torch change the picture; metering does not. */
function CameraView(props: CameraViewProps): ReactElement {
  const { sourceId, facing } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isInterrupted = useSyncExternalStore(
    simulatedCameraInterruption.subscribe,
    simulatedCameraInterruption.getValue,
  );

  const pushPicture = useEffectEvent((stage: HTMLCanvasElement) => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) {
      return;
    }
    const { canvas } = context;
    [canvas.width, canvas.height] = innerWidth > innerHeight ? [WIDTH, HEIGHT] : [HEIGHT, WIDTH];
    const height = canvas.height * 1.04 * ((props.zoom + 2) / 2.5);
    const width = (height * WIDTH) / HEIGHT;
    const subjectX = width * (canvas.width > canvas.height ? 0.5 : UPRIGHT_SUBJECT_X);
    const swayX = Math.sin(performance.now() / 1200) * 10;
    context.filter = props.isTorchOn ? 'brightness(1.4)' : 'none';
    context.drawImage(
      stage,
      canvas.width / 2 - subjectX + swayX,
      (canvas.height - height) / 2,
      width,
      height,
    );
    void createImageBitmap(canvas, { resizeWidth: canvas.width * PUSH_SCALE }).then((image) =>
      pushedPictures.emit({ sourceId, image }),
    );
  });
  const reportState = useEffectEvent(() =>
    isInterrupted
      ? props.onUnavailable()
      : props.onReady({
          minZoom: facing === 'back' ? 0.5 : 1,
          maxZoom: 8,
          hasTorch: facing === 'back',
        }),
  );

  useEffect(() => {
    reportState();
    if (isInterrupted) {
      canvasRef.current?.getContext('2d')?.reset();
      return;
    }
    const stage = createCanvasContext(WIDTH, HEIGHT);
    drawStage(stage, facing === 'back' ? 'guests' : 'lectern', 0);
    return startFrameTimer(() => pushPicture(stage.canvas));
  }, [facing, isInterrupted]);

  return <canvas ref={canvasRef} style={{ ...CANVAS_STYLE, objectFit: 'contain' }} />;
}

/** The scanner sees nothing, so a phone tab joins with the digits. */
export const simulatedCamera: CameraComponents = { CameraView, QrScanner: () => null };
