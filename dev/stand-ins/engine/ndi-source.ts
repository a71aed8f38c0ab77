import type { LiveStatus } from '../../../src/domain/engine/live-protocol';
import type { NdiSourceDescriptor } from '../../../src/domain/engine/ndi-protocol';
import { drawStage } from '../../sample-show/draw-stage';
import {
  SIMULATED_SENDERS,
  stoppedSenderNames,
  type SimulatedSender,
} from '../simulated-ndi-network';
import { createPtzHead, type PtzHead } from './ptz-head';
import { createCanvasContext, type StandInContext } from './stand-in-context';
import type { Picture, StandInSource } from './stand-in-source';

const SIZE = { width: 960, height: 540 };
const FRAME_RATE = 30;
/** The scenes move slowly, and drawing one costs more than everything else in a frame. */
const SCENE_INTERVAL_MS = 125;
const TONE_GAIN = 0.03;

/** Returns a function that paints the sender's picture for a time. */
function createSenderPainter(
  { stageName }: SimulatedSender,
  head: PtzHead | undefined,
): (nowMs: number) => Picture {
  const scene = createCanvasContext(SIZE.width, SIZE.height);
  const view = head ? createCanvasContext(SIZE.width, SIZE.height) : scene;
  let sceneTimeMs = -Infinity;
  let lastTimeMs = performance.now();
  let paintedRevision = '';

  return (nowMs) => {
    if (nowMs - sceneTimeMs >= SCENE_INTERVAL_MS) {
      sceneTimeMs = nowMs;
      drawStage(scene, stageName, nowMs / 1000);
    }
    head?.advanceTime((nowMs - lastTimeMs) / 1000);
    head?.applyPose(view);
    lastTimeMs = nowMs;
    const revision = `${sceneTimeMs} ${view.getTransform()}`;
    if (head && revision !== paintedRevision) {
      view.drawImage(scene.canvas, 0, 0);
      paintedRevision = revision;
    }
    return { image: view.canvas, ...SIZE, revision };
  };
}

export function openNdiSource(
  { audioContext, emitEvent, onFrame }: StandInContext,
  { id: sourceId, senderName, mode, signalLoss }: NdiSourceDescriptor,
): StandInSource {
  const sender = SIMULATED_SENDERS.find(({ name }) => name === senderName);
  const head = sender?.hasPtz ? createPtzHead() : undefined;
  const paintPicture = sender && createSenderPainter(sender, head);
  const oscillator = new OscillatorNode(audioContext, { frequency: sender?.toneHz });
  const tone = new GainNode(audioContext, { gain: 0 });
  let picture: Picture | null = null;
  let status: LiveStatus = 'connecting';
  let lastPictureTimeMs = 0;

  function setStatus(nextStatus: LiveStatus): void {
    status = nextStatus;
    tone.gain.value = status === 'live' ? TONE_GAIN : 0;
    const info = status === 'connecting' ? undefined : { ...SIZE, frameRate: FRAME_RATE };
    emitEvent({ type: 'liveStatus', sourceId, status, info });
    if (head && status === 'live') {
      emitEvent({ type: 'ptzSupport', sourceId, isSupported: true });
    }
  }

  const unsubscribe = onFrame(() => {
    const nowMs = performance.now();
    if (paintPicture && !stoppedSenderNames.getValue().includes(senderName)) {
      picture = paintPicture(nowMs);
      lastPictureTimeMs = nowMs;
      if (status !== 'live') {
        setStatus('live');
      }
    } else if (status === 'live' && nowMs - lastPictureTimeMs > signalLoss.lostAfterMs) {
      setStatus('lost');
    } else if (nowMs - lastPictureTimeMs > signalLoss.holdMs) {
      picture = null;
    }
  });

  oscillator.connect(tone);
  oscillator.start();
  setStatus('connecting');
  return {
    audioNode: tone,
    getPicture: () => picture,
    controlPtz: head?.applyControl,
    updateDescriptor: (next) =>
      next.kind === 'ndi' && next.senderName === senderName && next.mode === mode,
    close() {
      unsubscribe();
      oscillator.stop();
    },
  };
}
