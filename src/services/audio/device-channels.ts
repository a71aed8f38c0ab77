import isEqual from 'fast-deep-equal';
import type { AudioChannel } from '../../domain/audio/audio-schema';
import { assignDeviceChannels } from '../../domain/audio/channel-assignment';
import {
  chooseCaptureDeviceId,
  formatInputRef,
  listDeviceInputs,
  MICROPHONE_ID,
  parseInputRef,
  type AudioDevice,
} from '../../domain/audio/device-input';
import type { CaptureSourceDescriptor } from '../../domain/engine/live-protocol';
import { i18n } from '../../i18n';
import { hasActiveOutput } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

function buildCaptureDescriptors(
  channels: readonly AudioChannel[],
  devices: readonly AudioDevice[],
): CaptureSourceDescriptor[] {
  const deviceId = chooseCaptureDeviceId(channels, devices);
  return devices
    .filter(({ id }) => id === deviceId)
    .flatMap(listDeviceInputs)
    .map((input): CaptureSourceDescriptor => ({
      id: formatInputRef(input),
      kind: 'capture',
      ...input,
    }))
    .filter(({ id }) => channels.some(({ inputRef }) => inputRef === id));
}

/** Follows plugging: gives a new USB interface channels, and the engine a source for each input. */
export function startDeviceChannels({ platform, stores }: ServiceContext): void {
  const getChannels = (): AudioChannel[] =>
    stores.document.getState().document?.audio.channels ?? [];

  /** A locked show gets the channels when it is unlocked. */
  function assignNewDevice(): void {
    const { getEditableDocument, editDocument } = stores.document.getState();
    const knownDeviceIds = getEditableDocument()?.audio.knownDeviceIds;
    const device = stores.audio
      .getState()
      .devices.find(({ id }) => id !== MICROPHONE_ID && knownDeviceIds?.includes(id) === false);
    if (device) {
      const isOutputRunning = hasActiveOutput(stores.outputs.getState());
      editDocument(({ audio }) => assignDeviceChannels(audio, device, { isOutputRunning }));
    }
  }

  function updateChannels(): void {
    assignNewDevice();
    const capture = buildCaptureDescriptors(getChannels(), stores.audio.getState().devices);
    if (!isEqual(capture, stores.descriptors.getState().capture ?? [])) {
      stores.descriptors.setState({ capture });
    }
  }

  function applyDevices(devices: AudioDevice[]): void {
    const unpluggedDevice = stores.audio
      .getState()
      .devices.filter(({ id }) => !devices.some((device) => device.id === id))
      .find(({ id }) =>
        getChannels().some(({ inputRef }) => parseInputRef(inputRef)?.deviceId === id),
      );
    if (unpluggedDevice) {
      const message = i18n.t('mixer.deviceUnplugged', { name: unpluggedDevice.name });
      stores.toasts.getState().showToast({ tone: 'warning', message });
    }
    stores.audio.setState({ devices });
    updateChannels();
  }

  applyDevices(platform.audioDevices.getInputs());
  platform.audioDevices.subscribeToInputs(applyDevices);
  stores.document.subscribe(updateChannels);
}
