import type { EngineEvent } from '../../src/domain/engine/protocol';
import type { PlatformServices } from '../../src/platform/platform-services';
import { createEmitter } from '../../src/utils/emitter';
import { MONITOR_HEADER_BYTE_COUNT, type RelayCommand } from '../relay-protocol';
import { createCanvasView } from './create-canvas-view';
import { relayPushedPictures } from './relay-pushed-pictures';
import { capturedDeviceId, simulatedAudioDevices } from './simulated-audio-devices';

/** Reaches the real engine's Linux host through the preview server. */
export async function connectRealEngine(): Promise<Pick<PlatformServices, 'engine' | 'VideoView'>> {
  const socket = new WebSocket(`ws://${location.host}/dev/engine`);
  socket.binaryType = 'arraybuffer';
  await new Promise((resolve) => socket.addEventListener('open', resolve));

  const events = createEmitter<EngineEvent>();
  const monitors = new Map<number, CanvasRenderingContext2D>();
  let nextMonitorId = 0;
  const sendCommand = (command: RelayCommand): void => socket.send(JSON.stringify(command));

  relayPushedPictures(socket);
  capturedDeviceId.subscribe((deviceId) =>
    sendCommand({
      type: 'simulateCapture',
      device: simulatedAudioDevices.getInputs().find(({ id }) => id === deviceId) ?? null,
    }),
  );

  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') {
      events.emit(JSON.parse(data));
      return;
    }
    const [monitorId = 0, width = 0] = new Int32Array(data, 0, 2);
    monitors
      .get(monitorId)
      ?.putImageData(
        new ImageData(new Uint8ClampedArray(data, MONITOR_HEADER_BYTE_COUNT), width),
        0,
        0,
      );
    requestAnimationFrame(() => sendCommand({ type: 'acknowledgePicture', monitorId }));
  };

  const VideoView = createCanvasView((feed, context) => {
    const monitorId = nextMonitorId++;
    monitors.set(monitorId, context);
    sendCommand({
      type: 'attachMonitor',
      monitorId,
      feed,
      width: context.canvas.width,
      height: context.canvas.height,
    });
    return () => {
      monitors.delete(monitorId);
      sendCommand({ type: 'detachMonitor', monitorId });
    };
  });

  return { engine: { sendCommand, subscribeToEvents: events.subscribe }, VideoView };
}
