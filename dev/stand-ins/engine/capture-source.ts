import type { CaptureSourceDescriptor } from '../../../src/domain/engine/live-protocol';
import { capturedDeviceId, getChannelTone } from '../simulated-audio-devices';
import type { StandInContext } from './stand-in-context';
import type { StandInSource } from './stand-in-source';

/** Sounds the tone of its first channel while its simulated device is captured. */
export function openCaptureSource(
  { audioContext }: StandInContext,
  { deviceId, channels }: CaptureSourceDescriptor,
): StandInSource {
  const { frequencyHz, amplitude } = getChannelTone(channels[0]);
  const oscillator = new OscillatorNode(audioContext, { frequency: frequencyHz });
  const audioNode = new GainNode(audioContext);
  function updateLevel(): void {
    audioNode.gain.value = capturedDeviceId.getValue() === deviceId ? amplitude : 0;
  }
  const unsubscribe = capturedDeviceId.subscribe(updateLevel);
  updateLevel();
  oscillator.connect(audioNode);
  oscillator.start();
  return {
    audioNode,
    getPicture: () => null,
    close() {
      unsubscribe();
      oscillator.stop();
    },
  };
}
