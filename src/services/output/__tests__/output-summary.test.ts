import { createHdmiOutput, createNdiOutput } from '../../../domain/output/output-schema';
import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { summarizeOutputs } from '../output-summary';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
});
afterEach(() => jest.useRealTimers());

function getSummary() {
  return summarizeOutputs(show.getDocument().outputs, show.stores.outputs.getState());
}

it('is not live while its only stream reconnects beside a recording', async () => {
  await show.startUntilLive(show.recorderId);
  await show.startUntilLive(await show.addStream());
  show.reportFailure();
  expect(getSummary()).toMatchObject({ phase: 'reconnecting', isRecording: true });
});

it('is on air since its start with only an NDI output', async () => {
  const output = createNdiOutput('Stage');
  show.outputs.saveOutput(output);
  await show.outputs.startOutput(output.id);
  const { runId } = show.engine.getLastCommand('startNdiOutput')!;
  show.engine.emitEvent({ type: 'ndiOutputStatus', runId, status: 'live', mode: 'full' });
  expect(getSummary()).toMatchObject({ phase: 'ndi', startedAtMs: Date.now() });
});

it('puts a recording before a display', async () => {
  const output = createHdmiOutput('HDMI');
  show.platform.externalDisplay.setAttached(true);
  show.outputs.saveOutput(output);
  await show.outputs.startOutput(output.id);
  await show.startUntilLive(show.recorderId);
  expect(getSummary().phase).toBe('recording');
});

it('raises an alert when one of two streams drops', async () => {
  await show.startUntilLive(await show.addStream());
  await show.startUntilLive(await show.addStream());
  show.reportFailure();
  expect(getSummary()).toMatchObject({ phase: 'live', alert: 'dropped' });
});

it('raises an alert when Go live started only the recorder', async () => {
  await show.addStream({}, '');
  await show.outputs.startEnabledOutputs();
  show.reportLive();
  expect(getSummary()).toMatchObject({ phase: 'recording', alert: 'notStarted' });
});

it('raises an alert for a congested stream', async () => {
  await show.startUntilLive(await show.addStream());
  show.reportStats({ congestion: 0.6 });
  expect(getSummary().alert).toBe('congested');
});

it('warns of load after three slow seconds in a row', () => {
  [0.2, 0, 0.2, 0.2].forEach(show.reportLoad);
  expect(getSummary().alert).toBeNull();
  show.reportLoad(0.2);
  expect(getSummary().alert).toBe('overloaded');
});

it('ends the load warning after three good seconds in a row', () => {
  [0.2, 0.2, 0.2, 0, 0].forEach(show.reportLoad);
  expect(getSummary().alert).toBe('overloaded');
  show.reportLoad(0);
  expect(getSummary().alert).toBeNull();
});
