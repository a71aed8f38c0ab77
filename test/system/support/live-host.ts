import { startHostEngine } from '../../../dev/engine/host-engine';
import type { EngineEvent, EngineSourceDescriptor } from '../../../src/domain/engine/protocol';
import type { VideoFormat } from '../../../src/domain/engine/scene-protocol';
import { createEmitter } from '../../../src/utils/emitter';
import { waitUntil } from '../../wait-until';

export const SOURCE_ID = 'camera';
export const SIGNAL_LOSS = { lostAfterMs: 500, holdMs: 2000 };

const MONITOR_SIZE = { width: 16, height: 8 };
const MONITOR_HEADER_BYTE_COUNT = 12;
const MONITOR_MESSAGE_BYTE_COUNT =
  MONITOR_HEADER_BYTE_COUNT + MONITOR_SIZE.width * MONITOR_SIZE.height * 4;
const CENTER_PIXEL_INDEX = (MONITOR_SIZE.width * (MONITOR_SIZE.height + 1)) / 2;

export type LiveHost = ReturnType<typeof startLiveHost>;

/** Starts the real engine with one source, which is on Program and in the mix. */
export function startLiveHost(source: EngineSourceDescriptor, format: VideoFormat) {
  const engine = startHostEngine();
  const events: EngineEvent[] = [];
  engine.subscribeToEvents((event) => events.push(event));
  engine.sendCommand({ type: 'setFormat', format });
  engine.sendCommand({ type: 'setSources', sources: [source] });
  engine.sendCommand({
    type: 'setScene',
    scene: {
      compositions: {
        [source.id]: [
          {
            sourceId: source.id,
            transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
            boxAspectRatio: format.width / format.height,
            crop: { left: 0, right: 0, top: 0, bottom: 0 },
            fit: 'contain',
            opacity: 1,
          },
        ],
      },
      programId: source.id,
      previewId: source.id,
      downstreamKey: null,
      hasWatermark: false,
      fadeToBlack: { isActive: false, durationMs: 1000 },
      transition: null,
    },
  });
  engine.sendCommand({
    type: 'setAudioMix',
    mix: {
      channels: [
        { index: 1, inputId: source.id, fromGain: 1, toGain: 1, leftGain: 1, rightGain: 1 },
      ],
      masterGain: 1,
      transitionId: null,
    },
  });

  const programLevels = createEmitter<number>();
  let programLevel: number | null = null;
  engine.monitorStream.on('readable', () => {
    let message: Buffer | null;
    while ((message = engine.monitorStream.read(MONITOR_MESSAGE_BYTE_COUNT))) {
      programLevel = message.readUInt8(MONITOR_HEADER_BYTE_COUNT + CENTER_PIXEL_INDEX * 4 + 1);
      programLevels.emit(programLevel);
    }
  });
  engine.sendLine(
    JSON.stringify({ type: 'attachMonitor', monitorId: 1, feed: 'program', ...MONITOR_SIZE }),
  );

  function getEvents<Type extends EngineEvent['type']>(type: Type) {
    return events.filter(
      (event): event is Extract<EngineEvent, { type: Type }> => event.type === type,
    );
  }

  return {
    engine,
    getEvents,
    /** The green component, 0 to 255, at the centre of each new Program picture. */
    subscribeToProgramLevels: programLevels.subscribe,
    waitForProgramLevel: (expectedLevel: number) =>
      waitUntil(() => programLevel !== null && Math.abs(programLevel - expectedLevel) <= 4),
    waitForStatus: (status: string) =>
      waitUntil(() => getEvents('liveStatus').at(-1)?.status === status),
    /** Waits until the left side of the master peaks within 10% of `expectedPeak`. */
    waitForMasterPeak: (expectedPeak: number) =>
      waitUntil(() => {
        const peak = getEvents('audioLevels').at(-1)?.master.left ?? 0;
        return Math.abs(peak - expectedPeak) <= expectedPeak / 10;
      }),
  };
}
