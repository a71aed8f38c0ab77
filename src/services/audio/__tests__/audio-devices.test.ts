import { createMixedShow, getUsbRef, MICROPHONE_REF } from '../../../../test/audio-factories';
import { createShow } from '../../../../test/factories';
import { USB_INTERFACE } from '../../../../test/fakes/fake-audio-devices';
import { openTestShow, startTestRuntime } from '../../../../test/test-runtime';
import { CAMERA_SOURCE } from '../../../domain/camera/camera-scene';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function openShowWithUsb() {
  const runtime = await openTestShow(createShow());
  runtime.platform.audioDevices.plugUsb();
  await flushPromises();
  return runtime;
}

describe('a USB interface', () => {
  it('is captured once it is plugged in', async () => {
    const { platform } = await openShowWithUsb();
    expect(platform.audioDevices.state.capturedDeviceId).toBe(USB_INTERFACE.id);
  });

  it('gives the engine one source for an input on two channels', async () => {
    const { platform, services } = await openShowWithUsb();
    services.mixer.setChannelInput(2, getUsbRef(0));
    const { sources } = platform.engine.getLastCommand('setSources')!;
    expect(sources.filter(({ kind }) => kind === 'capture')).toEqual([
      { id: getUsbRef(0), kind: 'capture', deviceId: USB_INTERFACE.id, channels: [0] },
    ]);
  });

  it('is named in a warning when it is unplugged', async () => {
    const { platform, stores } = await openShowWithUsb();
    platform.audioDevices.unplugUsb();
    expect(stores.toasts.getState().toast?.message).toContain('“Desk” was unplugged');
  });

  it('resumes with its settings when it returns', async () => {
    const { platform, services, getDocument } = await openShowWithUsb();
    services.mixer.updateChannel(1, { faderDb: -7 });
    services.mixer.setChannelInput(2, null);
    const expectedAudio = getDocument().audio;
    platform.audioDevices.unplugUsb();
    await flushPromises();
    platform.audioDevices.plugUsb();
    await flushPromises();
    expect(getDocument().audio).toEqual(expectedAudio);
    expect(platform.audioDevices.state.capturedDeviceId).toBe(USB_INTERFACE.id);
  });

  it('arrives muted while an output runs', async () => {
    const { platform, services, getDocument } = await openTestShow(createShow());
    await services.outputs.startOutput(getDocument().outputs[0].id);
    platform.audioDevices.plugUsb();
    expect(getDocument().audio.channels[0]).toMatchObject({ inputRef: getUsbRef(0), muted: true });
  });

  it('gets channels in a locked show only once it is unlocked', async () => {
    const { platform, stores, getDocument } = await openTestShow(createShow([], { locked: true }));
    platform.audioDevices.plugUsb();
    expect(getDocument().audio.channels[0].inputRef).toBeNull();
    stores.document.getState().forceEdit((draft) => (draft.locked = false));
    expect(getDocument().audio.channels[0].inputRef).toBe(getUsbRef(0));
  });
});

describe('the capture', () => {
  it('continues without a restart while a fader moves', async () => {
    const { platform, services } = await openShowWithUsb();
    const stopCapture = jest.spyOn(platform.audioDevices, 'stopCapture');
    services.mixer.updateChannel(1, { faderDb: -7 });
    await flushPromises();
    expect(stopCapture).not.toHaveBeenCalled();
  });

  it('takes the microphone for camera mode', async () => {
    const { platform, stores } = await startTestRuntime();
    stores.descriptors.setState({ cameraMode: [CAMERA_SOURCE] });
    await flushPromises();
    expect(platform.audioDevices.state.capturedDeviceId).toBe('microphone');
  });

  it('ends with the show', async () => {
    const { platform, services } = await openShowWithUsb();
    await services.show.closeShow();
    await flushPromises();
    expect(platform.audioDevices.state.capturedDeviceId).toBeNull();
  });

  it('starts after the microphone was allowed in Settings', async () => {
    const { platform, services, stores } = await openTestShow(createShow());
    platform.permissions.statuses.microphone = 'denied';
    services.mixer.setChannelInput(1, MICROPHONE_REF);
    await flushPromises();
    expect(stores.audio.getState().captureProblem).toBe('denied');

    platform.permissions.statuses.microphone = 'granted';
    platform.lifecycle.setForeground(true);
    await flushPromises();
    expect(platform.audioDevices.state.capturedDeviceId).toBe('microphone');
  });

  it('prompts once, and not again on the return to the app', async () => {
    const { platform, services } = await openTestShow(createShow());
    platform.permissions.statuses.microphone = 'undetermined';
    const requestPermission = jest.spyOn(platform.permissions, 'requestPermission');
    services.mixer.setChannelInput(1, MICROPHONE_REF);
    await flushPromises();
    platform.lifecycle.setForeground(true);
    await flushPromises();
    expect(requestPermission.mock.calls).toEqual([['microphone']]);
  });

  it('can be retried after the device refused to open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { platform, services, stores } = await openTestShow(createShow());
    platform.audioDevices.state.isCaptureRefused = true;
    services.mixer.setChannelInput(1, MICROPHONE_REF);
    await flushPromises();
    expect(stores.audio.getState().captureProblem).toBe('failed');

    platform.audioDevices.state.isCaptureRefused = false;
    await services.mixer.retryCapture();
    expect(stores.audio.getState().captureProblem).toBeNull();
  });
});

describe('monitoring', () => {
  it('plays only while headphones are connected', async () => {
    const { audioDevices, engine } = (await openTestShow(createShow())).platform;
    const getMonitoring = () => [
      audioDevices.state.monitor,
      engine.getLastCommand('setAudioMix')?.mix.isMonitorEnabled,
    ];
    audioDevices.setHeadphones(true);
    expect(getMonitoring()).toEqual([{ allowsSpeaker: false }, true]);
    audioDevices.setHeadphones(false);
    expect(getMonitoring()).toEqual([null, false]);
  });

  it('plays through the speaker if the operator turns it on', async () => {
    const { platform, services } = await openTestShow(createShow());
    services.mixer.setSpeakerOn(true);
    expect(platform.audioDevices.state.monitor).toEqual({ allowsSpeaker: true });
  });

  it('leaves the speaker off in the next show', async () => {
    const { platform, services } = await openTestShow(createShow());
    services.mixer.setSpeakerOn(true);
    await services.show.closeShow();
    services.show.openShow(createShow());
    expect(platform.audioDevices.state.monitor).toBeNull();
  });

  it('ends the solo of a channel that is freed', async () => {
    const { services, stores } = await openTestShow(createMixedShow({}));
    services.mixer.toggleSolo(1);
    services.mixer.setChannelInput(1, null);
    expect(stores.audio.getState().soloIndices).toEqual([]);
  });
});
