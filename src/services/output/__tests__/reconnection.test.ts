import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';

let show: OutputShow;
let streamId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
  streamId = await show.startUntilLive(await show.addStream());
});
afterEach(() => jest.useRealTimers());

/** Fails every attempt for `seconds`, and returns the second at which each was made. */
async function failAttempts(seconds: number) {
  const attemptSeconds: number[] = [];
  for (let second = 1; second <= seconds; second += 1) {
    const runCount = show.getRunCount();
    await jest.advanceTimersByTimeAsync(1000);
    if (show.getRunCount() > runCount) {
      attemptSeconds.push(second);
      show.reportFailure('connectionRefused');
    }
  }
  return attemptSeconds;
}

it('retries after 2, 4, 8, 16 and 32 seconds, and then every 60', async () => {
  show.reportFailure();
  expect(await failAttempts(299)).toEqual([2, 6, 14, 30, 62, 122, 182, 242]);
});

it('goes to error with the last cause 5 minutes after the drop', async () => {
  show.reportFailure();
  await failAttempts(299);
  expect(show.getStatus(streamId).state).toBe('reconnecting');
  await failAttempts(1);
  expect(show.getStatus(streamId)).toEqual({
    state: 'error',
    message: expect.stringMatching(/5 minutes.*isn’t accepting connections/),
  });
});

it('gives the time of the next attempt and the cause', () => {
  show.reportFailure();
  expect(show.getStatus(streamId)).toMatchObject({
    retryAtMs: Date.now() + 2000,
    message: 'The connection was lost.',
  });
});

it.each(['rejected', 'untrustedCertificate', 'encoderFailed'] as const)(
  'keeps retrying after an attempt fails with %s',
  async (errorCode) => {
    show.reportFailure();
    await jest.advanceTimersByTimeAsync(2000);
    show.reportFailure(errorCode);
    expect(await failAttempts(4)).toEqual([4]);
  },
);

it('starts the schedule over after a recovery', async () => {
  show.reportFailure();
  await failAttempts(13);
  await jest.advanceTimersByTimeAsync(1000);
  show.reportLive();
  await jest.advanceTimersByTimeAsync(600_000);
  show.reportFailure();
  expect(await failAttempts(6)).toEqual([2, 6]);
});

it('keeps the start time and the dropped frames across a reconnection', async () => {
  const startedAtMs = Date.now();
  show.reportStats({ droppedFrameCount: 5 });
  show.reportFailure();
  await jest.advanceTimersByTimeAsync(2000);
  show.reportLive();
  show.reportStats({ droppedFrameCount: 2 });
  expect(show.getStatus(streamId)).toMatchObject({ state: 'live', startedAtMs });
  expect(show.stores.outputs.getState().health[streamId].droppedFrameCount).toBe(7);
});

it('goes to error without a retry when the first connection fails', async () => {
  const otherId = await show.addStream();
  await show.outputs.startOutput(otherId);
  show.reportFailure('rejected');
  expect(show.getStatus(otherId).state).toBe('error');
  expect(await failAttempts(10)).toEqual([]);
});

it('makes no attempt after Stop', async () => {
  show.reportFailure();
  show.outputs.stopOutput(streamId);
  expect(await failAttempts(301)).toEqual([]);
  expect(show.getStatus(streamId)).toEqual({ state: 'idle' });
});

it('retries while the show is locked', async () => {
  show.stores.document.getState().forceEdit((draft) => (draft.locked = true));
  show.reportFailure();
  expect(await failAttempts(2)).toEqual([2]);
});

it('check 7: reconnects at once when the network returns', async () => {
  show.platform.network.setOnline(false);
  expect(await failAttempts(40)).toEqual([]);
  expect(show.getStatus(streamId).state).toBe('reconnecting');

  show.platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  show.reportLive();
  expect(show.getStatus(streamId).state).toBe('live');
});

it('does not time out while the app is in the background, and retries on its return', async () => {
  show.platform.lifecycle.setForeground(false);
  show.reportFailure();
  await failAttempts(400);
  const runCount = show.getRunCount();
  show.platform.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(show.getRunCount()).toBe(runCount + 1);
});

it('retries in the background although the system has stopped its timers', async () => {
  show.platform.lifecycle.setForeground(false);
  show.reportFailure();
  jest.setSystemTime(Date.now() + 2500);
  show.reportLoad(0);
  await jest.advanceTimersByTimeAsync(0);
  expect(show.getRunCount()).toBe(2);
});

it('announces a drop with its cause', () => {
  show.reportFailure();
  expect(show.getToast()).toBe('“Stream” dropped. The connection was lost.');
});
