import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { getRecordingTimeLeftMs } from '../../../domain/output/free-space';
import { createRecordOutput } from '../../../domain/output/output-schema';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 5, 0) });
  show = await openOutputShow();
});
afterEach(() => jest.useRealTimers());

function getPaths() {
  return show.engine
    .getCommands('startOutput')
    .map(({ destination }) => 'path' in destination && destination.path);
}

async function reportFreeSpace(freeByteCount: number) {
  show.platform.fileSystem.disk.freeByteCount = freeByteCount;
  show.reportStats();
  await jest.advanceTimersByTimeAsync(0);
}

it('gives two recorders that start together different files', async () => {
  show.outputs.saveOutput(createRecordOutput('Second'));
  await show.outputs.startEnabledOutputs();
  expect(getPaths()).toEqual([
    '/app/Recordings/Sunday 2027-01-10 09-05-00.mp4',
    '/app/Recordings/Sunday 2027-01-10 09-05-00 2.mp4',
  ]);
});

it('refuses to start below 200 MB', async () => {
  show.platform.fileSystem.disk.freeByteCount = 199e6;
  await show.outputs.startOutput(show.recorderId);
  expect(show.getStatus(show.recorderId)).toEqual({
    state: 'idle',
    validationMessage: expect.stringContaining('200 MB'),
  });
});

it('starts with a warning below 1 GB', async () => {
  show.platform.fileSystem.disk.freeByteCount = 999e6;
  await show.startUntilLive(show.recorderId);
  expect(show.getStatus(show.recorderId).state).toBe('live');
  expect(show.getToast()).toContain('Less than 1 GB');
});

it('warns once when free space falls below 1 GB', async () => {
  await show.startUntilLive(show.recorderId);
  await reportFreeSpace(999e6);
  expect(show.getToast()).toContain('Less than 1 GB');
  show.stores.toasts.getState().dismissToast();
  await reportFreeSpace(990e6);
  expect(show.getToast()).toBeUndefined();
});

it('has the engine complete the file when free space falls below 200 MB', async () => {
  await show.startUntilLive(show.recorderId);
  await reportFreeSpace(199e6);
  expect(show.engine.getLastCommand('stopOutput')?.runId).toBe(show.getRunId());
  expect(show.getToast()).toContain('What was recorded has been kept.');
});

it('goes to error after a write error', async () => {
  await show.startUntilLive(show.recorderId);
  show.reportFailure('writeFailed');
  expect(show.getStatus(show.recorderId).state).toBe('error');
});

it('continues in a new file when the app returns after an interruption', async () => {
  await show.startUntilLive(show.recorderId);
  show.platform.lifecycle.setForeground(false);
  show.reportFailure('encoderFailed');
  await jest.advanceTimersByTimeAsync(600_000);
  show.platform.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getPaths()[1]).toBe('/app/Recordings/Sunday 2027-01-10 09-15-00.mp4');
});

it('continues when the interruption is reported just after the return', async () => {
  await show.startUntilLive(show.recorderId);
  show.platform.lifecycle.setForeground(false);
  show.platform.lifecycle.setForeground(true);
  show.reportFailure('encoderFailed');
  await jest.advanceTimersByTimeAsync(0);
  expect(show.getRunCount()).toBe(2);
});

it('refuses to delete the file that is being written', async () => {
  await show.startUntilLive(show.recorderId);
  await expect(show.outputs.deleteRecording('Sunday 2027-01-10 09-05-00.mp4')).rejects.toThrow(
    'Stop this recording',
  );
});

it('counts the time left down to 200 MB, with audio', () => {
  const document = show.getDocument();
  const oneHourByteCount = (6160e3 / 8) * 3600;
  expect(getRecordingTimeLeftMs(200e6 + oneHourByteCount, document.outputs, document)).toBe(3600e3);
});
