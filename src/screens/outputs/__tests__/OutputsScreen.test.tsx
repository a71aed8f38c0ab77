import { act, screen } from '@testing-library/react-native';
import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { press, renderApp, typeText } from '../../../../test/render-app';

const RECORDING_NAME = 'Sunday 🎉.mp4';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
  show.platform.fileSystem.files.set(`Recordings/${RECORDING_NAME}`, 'video');
  await show.addStream({}, 'saved-key');
  await renderApp(show);
  await press('Outputs');
});
afterEach(() => jest.useRealTimers());

async function editStream() {
  await press('More for Stream');
  await press('Edit');
}

it('fills in a preset’s address', async () => {
  await press('Add output');
  await press('YouTube');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    'rtmps://a.rtmps.youtube.com:443/live2',
  );
});

it('masks the saved key', async () => {
  await editStream();
  expect(screen.getByLabelText('Stream key')).toHaveProp('secureTextEntry', true);
});

it.each(['rtmp://other.test/live', 'rtmp://host.test/live/new-key'])(
  'clears the saved key when the address becomes %s',
  async (url) => {
    await editStream();
    typeText('Server address', url);
    expect(screen.getByLabelText('Stream key')).toHaveDisplayValue('');
  },
);

it('follows the protocol of a pasted address', async () => {
  await editStream();
  typeText('Server address', 'srt://host.test:9000?streamid=abc');
  await press('Save');
  expect(show.getDocument().outputs[1]).toMatchObject({ kind: 'srt', url: 'srt://host.test:9000' });
});

it('T1: accepts a bitrate with a decimal comma', async () => {
  await editStream();
  typeText('Video bitrate (Mb/s)', '2,5');
  await press('Save');
  expect(show.getDocument().outputs[1].videoBitrateKbps).toBe(2500);
});

it('disables Start for streams only while offline', () => {
  act(() => show.platform.network.setOnline(false));
  expect(screen.getByRole('button', { name: 'Start Stream' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Start Recording' })).toBeEnabled();
});

it('asks before it stops a live output', async () => {
  await press('Start Stream');
  act(show.reportLive);
  await press('Stop Stream');
  expect(show.engine.getCommands('stopOutput')).toHaveLength(0);
  await press('Stop');
  expect(show.engine.getCommands('stopOutput')).toHaveLength(1);
});

describe('with only a display running', () => {
  beforeEach(async () => {
    act(() => show.platform.externalDisplay.setAttached(true));
    await press('Add output');
    await press('HDMI');
    await press('Start HDMI');
  });

  it('shows it in the top bar', () => {
    expect(screen.getByRole('button', { name: 'Output status: HDMI' })).toBeOnTheScreen();
  });

  it('still offers Go live', async () => {
    await press('Go live');
    expect(show.getRunCount()).toBe(2);
  });
});

it('says that an address was pasted as the key', async () => {
  await editStream();
  typeText('Stream key', 'rtmp://host.test/live/key');
  await press('Save');
  expect(screen.getByText(/This is a server address/)).toBeOnTheScreen();
});

it('names an unknown token in a file name', async () => {
  await press('More for Recording');
  await press('Edit');
  typeText('File name', '{show} {year}');
  await press('Save');
  expect(screen.getByText(/doesn’t know \{year\}/)).toBeOnTheScreen();
});

it('counts down to the next attempt', async () => {
  await press('Start Stream');
  act(show.reportLive);
  act(show.reportFailure);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('The connection was lost. Trying again in 1 s.')).toBeOnTheScreen();
});

it('T2: shares a recording by its name', async () => {
  await press(`Share ${RECORDING_NAME}`);
  expect(show.platform.fileSharing.sharedUris).toEqual([
    `file:///app/Recordings/${RECORDING_NAME}`,
  ]);
});

it('deletes a recording after asking', async () => {
  await press(`Delete ${RECORDING_NAME}`);
  await press('Delete');
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});
