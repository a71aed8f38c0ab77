import type { LiveStatus, SrtSourceDescriptor } from '../../../src/domain/engine/live-protocol';
import type { FeedId } from '../../../src/domain/engine/scene-protocol';
import { createCanvasContext, type StandInContext } from './stand-in-context';
import type { Picture, StandInSource } from './stand-in-source';

// SRT between two tabs is a BroadcastChannel, without sound. The listener asks for each picture,
// because a hidden tab answers messages at once but runs its timers only once a second.

const WIDTH = 640;
const HEIGHT = 360;
const PICTURE_INFO = { width: WIDTH, height: HEIGHT, frameRate: 0 };
const REQUEST_INTERVAL_MS = 60;
const STATS_INTERVAL_MS = 1000;

function openChannel(port: number | string, passphrase: string): BroadcastChannel {
  return new BroadcastChannel(`srt/${port}/${passphrase}`);
}

/** Answers the listener's requests for as long as an encrypted SRT output runs. */
export function startSrtCallers(
  { onCommand }: StandInContext,
  createPainter: (feed: FeedId, context: CanvasRenderingContext2D) => () => void,
): void {
  const channels = new Map<string, BroadcastChannel>();
  onCommand('startOutput', ({ runId, feed, destination }) => {
    if (destination.kind !== 'srt' || destination.passphrase === null) {
      return;
    }
    const context = createCanvasContext(WIDTH, HEIGHT);
    const paintFeed = createPainter(feed, context);
    const channel = openChannel(new URL(destination.url).port, destination.passphrase);
    channel.onmessage = () => {
      paintFeed();
      channel.postMessage(context.getImageData(0, 0, WIDTH, HEIGHT));
    };
    channels.set(runId, channel);
  });
  onCommand('stopOutput', ({ runId }) => {
    channels.get(runId)?.close();
    channels.delete(runId);
  });
}

export function openSrtSource(
  { emitEvent, onFrame }: StandInContext,
  { id: sourceId, port, passphrase, signalLoss }: SrtSourceDescriptor,
): StandInSource {
  const channel = openChannel(port, passphrase);
  const context = createCanvasContext(WIDTH, HEIGHT);
  let picture: Picture | null = null;
  let status: LiveStatus | undefined;
  let lastRequestTimeMs = 0;
  let unansweredSinceMs: number | null = null;

  function setStatus(nextStatus: LiveStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      const info = status === 'connecting' ? undefined : PICTURE_INFO;
      emitEvent({ type: 'liveStatus', sourceId, status, info });
    }
  }

  channel.onmessage = ({ data }: MessageEvent<ImageData>) => {
    context.putImageData(data, 0, 0);
    picture = { image: context.canvas, width: WIDTH, height: HEIGHT, revision: `${Date.now()}` };
    unansweredSinceMs = null;
    setStatus('live');
  };

  const unsubscribe = onFrame(() => {
    const nowMs = performance.now();
    if (nowMs - lastRequestTimeMs > REQUEST_INTERVAL_MS) {
      lastRequestTimeMs = nowMs;
      unansweredSinceMs ??= nowMs;
      channel.postMessage('request');
    }
    const silenceMs = nowMs - (unansweredSinceMs ?? nowMs);
    if (status === 'live' && silenceMs > signalLoss.lostAfterMs) {
      setStatus('lost');
    }
    if (silenceMs > signalLoss.holdMs) {
      picture = null;
    }
  });

  const statsTimer = setInterval(() => {
    if (status === 'live') {
      const stats = { bitrateKbps: 4200, roundTripMs: 6, lossPercent: 0, droppedPacketCount: 0 };
      emitEvent({ type: 'linkStats', sourceId, ...stats });
    }
  }, STATS_INTERVAL_MS);

  setStatus('connecting');
  return {
    getPicture: () => picture,
    close() {
      unsubscribe();
      clearInterval(statsTimer);
      channel.close();
    },
  };
}
