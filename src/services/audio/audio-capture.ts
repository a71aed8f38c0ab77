import type { CaptureProblem } from '../../domain/audio/channel-condition';
import type { EngineSourceDescriptor } from '../../domain/engine/protocol';
import { i18n } from '../../i18n';
import { createSerialQueue } from '../../utils/create-serial-queue';
import type { ServiceContext } from '../service-context';

export interface AudioCapture {
  /** Tries again after a `captureProblem`. */
  retryCapture(): Promise<void>;
}

function getDeviceId(descriptor: EngineSourceDescriptor): string | undefined {
  if (descriptor.kind === 'capture') {
    return descriptor.deviceId;
  }
  return descriptor.kind === 'pushed' ? descriptor.audio?.deviceId : undefined;
}

/** Captures the device that an engine source names, both in a show and in camera mode. */
export function startAudioCapture({ platform, stores }: ServiceContext): AudioCapture {
  const { audioDevices, permissions } = platform;
  const enqueue = createSerialQueue();
  let deviceId: string | undefined;

  /** A prompt sends the app to the background and back, so a return to the app must not prompt. */
  async function restartCapture(mayPrompt: boolean): Promise<CaptureProblem | null> {
    audioDevices.stopCapture();
    if (deviceId === undefined) {
      return null;
    }
    let status = await permissions.checkPermission('microphone');
    if (status === 'undetermined' && mayPrompt) {
      status = await permissions.requestPermission('microphone');
    }
    if (status !== 'granted') {
      return 'denied';
    }
    // The need may have ended while the prompt was open.
    if (deviceId !== undefined) {
      await audioDevices.startCapture(deviceId);
    }
    return null;
  }

  function updateCapture({ mayPrompt }: { mayPrompt: boolean }): Promise<void> {
    return enqueue(async () => {
      const captureProblem = await restartCapture(mayPrompt).catch((error): CaptureProblem => {
        console.warn(error);
        return 'failed';
      });
      const isNewProblem = captureProblem !== stores.audio.getState().captureProblem;
      // Camera mode has a notice of its own.
      if (captureProblem && isNewProblem && stores.document.getState().document) {
        const message = i18n.t(`mixer.captureProblems.${captureProblem}`);
        stores.toasts.getState().showToast({ tone: 'warning', message });
      }
      stores.audio.setState({ captureProblem });
    });
  }

  stores.descriptors.subscribe((groups) => {
    const nextDeviceId = Object.values(groups).flat().map(getDeviceId).find(Boolean);
    if (nextDeviceId !== deviceId) {
      deviceId = nextDeviceId;
      void updateCapture({ mayPrompt: true });
    }
  });
  platform.lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground && stores.audio.getState().captureProblem) {
      void updateCapture({ mayPrompt: false });
    }
  });
  return { retryCapture: () => updateCapture({ mayPrompt: true }) };
}
