import { act, screen } from '@testing-library/react-native';
import { createMixedShow, getUsbRef } from '../../../../test/audio-factories';
import {
  adjust,
  press,
  renderApp,
  runAccessibilityAction,
  typeText,
} from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';
import * as channelHooks from '../../../components/audio/use-channel';

async function renderMixer(document = createMixedShow({}, {})) {
  const runtime = await openTestShow(document);
  await renderApp(runtime);
  await press('Mixer');
  return { ...runtime, getChannel: () => runtime.getDocument().audio.channels[0] };
}

/** Every strip calls `useChannel` once in each render. */
function recordRenderedChannels() {
  const spy = jest.spyOn(channelHooks, 'useChannel');
  return () => [...new Set(spy.mock.calls.map(([index]) => index))];
}

afterEach(() => jest.restoreAllMocks());

it('shows a second of levels without re-rendering a strip', async () => {
  const { engine } = (await renderMixer()).platform;
  const getRenderedChannels = recordRenderedChannels();
  for (let reportIndex = 0; reportIndex < 30; reportIndex += 1) {
    const peak = 0.5 - reportIndex / 100;
    const master = { left: peak, right: peak };
    act(() => engine.emitEvent({ type: 'audioLevels', channels: [{ index: 1, peak }], master }));
  }
  expect(screen.getByText('Peak −9.1')).toBeOnTheScreen();
  expect(getRenderedChannels()).toEqual([]);
});

it('re-renders only the strip whose fader moves', async () => {
  await renderMixer();
  const getRenderedChannels = recordRenderedChannels();
  adjust('Channel 2 fader', 'decrement');
  expect(getRenderedChannels()).toEqual([2]);
});

it('lets a screen reader turn a knob', async () => {
  const { getChannel } = await renderMixer();
  adjust('Pan', 'decrement');
  expect(getChannel().pan).toBe(-0.05);
});

it('lets a screen reader mute a channel', async () => {
  await renderMixer();
  runAccessibilityAction('switch', 'Mute channel 1', 'activate');
  expect(screen.getByRole('switch', { name: 'Mute channel 1' })).toBeChecked();
});

it('offers the inputs of a USB interface only while it is plugged in', async () => {
  const { audioDevices } = (await renderMixer()).platform;
  await press('Input for channel 1');
  await act(async () => audioDevices.plugUsb());
  expect(screen.getByRole('radio', { name: 'USB 3+4' })).toBeOnTheScreen();
  await act(async () => audioDevices.unplugUsb());
  expect(screen.queryByRole('radio', { name: 'USB 3+4' })).toBeNull();
});

it('says that a channel’s interface is unplugged', async () => {
  await renderMixer(createMixedShow({ inputRef: getUsbRef(0) }));
  expect(screen.getByText('Unplugged')).toBeOnTheScreen();
});

it('offers Settings when the microphone is denied', async () => {
  const { platform } = await renderMixer(createMixedShow());
  platform.permissions.statuses.microphone = 'denied';
  await press('Add an input to channel 1');
  await press('Mic', 'radio');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('saves a delay that is typed with its unit', async () => {
  const { getChannel } = await renderMixer();
  await press(/^Delay/);
  typeText('Delay in milliseconds', ' 80 ms');
  await press('Save');
  expect(getChannel().delayMs).toBe(80);
});

it('refuses a delay above 500 ms', async () => {
  await renderMixer();
  await press(/^Delay/);
  typeText('Delay in milliseconds', '501');
  await press('Save');
  expect(screen.getByText('Choose between 0 and 500 ms.')).toBeOnTheScreen();
});

it('starts a new group with the channel whose tag was tapped', async () => {
  const { getDocument, getChannel } = await renderMixer();
  await press('Group of channel 1');
  await press('New group');
  typeText('Name', 'Speech');
  await press('Create');
  expect(getDocument().audio.groups).toEqual([
    { id: getChannel().groupId, name: 'Speech', faderDb: 0 },
  ]);
});

it('creates a group under a default name', async () => {
  const { getDocument } = await renderMixer();
  await press('Group of channel 1');
  await press('New group');
  await press('Create');
  expect(getDocument().audio.groups).toMatchObject([{ name: 'Group' }]);
});

it('deletes a group after a confirmation', async () => {
  const document = createMixedShow({ groupId: 'speech' });
  document.audio.groups = [{ id: 'speech', name: 'Speech', faderDb: 0 }];
  const { getDocument } = await renderMixer(document);
  await press('Edit group Speech');
  await press('Delete group');
  await press('Delete');
  expect(getDocument().audio.groups).toEqual([]);
});

it('marks Program while a live output is silent', async () => {
  const { stores } = await renderMixer();
  act(() => stores.audio.setState({ isOutputSilent: true }));
  expect(screen.getByText('No sound')).toBeOnTheScreen();
});
