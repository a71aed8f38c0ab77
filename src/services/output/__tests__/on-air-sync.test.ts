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

it('goes off air when the last output gives up', async () => {
  show.reportFailure();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(show.platform.backgroundExecution.onAirChanges).toEqual([true, false]);
});
