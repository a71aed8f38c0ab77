import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
  await show.startUntilLive(await show.addStream());
});
afterEach(() => jest.useRealTimers());

it('stays on air while a stream reconnects, when Android would refuse a new start', async () => {
  show.reportFailure();
  await jest.advanceTimersByTimeAsync(2000);
  show.reportLive();
  expect(show.platform.backgroundExecution.onAirChanges).toEqual([true]);
});

it('goes off air when the last output times out', async () => {
  show.reportFailure();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(show.platform.backgroundExecution.onAirChanges).toEqual([true, false]);
});

it('requests the notification when a show opens, before any output has started', async () => {
  const { platform } = await openOutputShow();
  expect(platform.backgroundExecution.getNotificationRequestCount()).toBe(1);
});

it('does not request the notification again for an edit or on going live', () => {
  expect(show.platform.backgroundExecution.getNotificationRequestCount()).toBe(1);
});
