import { openOutputShow } from '../../../../test/open-output-show';
import type { NdiCapabilities } from '../../../domain/engine/ndi-protocol';
import { createNdiOutput } from '../../../domain/output/output-schema';

const STANDARD_SDK = { isAvailable: true, canReceiveHx3: false, canSendHx3: false };

async function startNdiOutput(capabilities: Partial<NdiCapabilities> = {}) {
  const show = await openOutputShow();
  const output = createNdiOutput('Stage');
  show.engine.emitEvent({ type: 'ndiCapabilities', ...STANDARD_SDK, ...capabilities });
  show.outputs.saveOutput(output);
  await show.outputs.startOutput(output.id);
  const command = show.engine.getLastCommand('startNdiOutput');
  return { ...show, output, command, runId: command?.runId ?? '' };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [false, 'full'],
  [true, 'hx3'],
])('with canSendHx3 %s, sends in mode %s', async (canSendHx3, mode) => {
  const { command } = await startNdiOutput({ canSendHx3 });
  expect(command).toMatchObject({ name: 'Stage', feed: 'program', mode });
});

it('is refused in a build without NDI', async () => {
  const { output, getStatus } = await startNdiOutput({ isAvailable: false });
  expect(getStatus(output.id)).toEqual({
    state: 'idle',
    validationMessage: 'This version of Takedeck was made without NDI®.',
  });
});

it('names the cause when the sender cannot be created', async () => {
  const { engine, output, runId, getStatus } = await startNdiOutput();
  engine.emitEvent({ type: 'ndiOutputStatus', runId, status: 'failed', errorCode: 'senderFailed' });
  expect(getStatus(output.id)).toEqual({
    state: 'error',
    message: 'NDI® couldn’t start. Give each NDI® output its own name.',
  });
});

it('follows a new matrix source without restarting', async () => {
  const { engine, outputs, output, runId } = await startNdiOutput();
  outputs.saveOutput({ ...output, matrixSource: 'preview' });
  expect(engine.getLastCommand('setNdiOutputFeed')).toMatchObject({ runId, feed: 'preview' });
});

it('stops the sender', async () => {
  const { engine, outputs, output, runId } = await startNdiOutput();
  outputs.stopOutput(output.id);
  expect(engine.getLastCommand('stopNdiOutput')).toMatchObject({ runId });
});

describe('on a phone with two encoders', () => {
  async function startRecorderBesideNdi(canSendHx3: boolean) {
    const { stores, outputs, recorderId, getStatus } = await startNdiOutput({ canSendHx3 });
    stores.account.setState({ deviceClass: 'phone' });
    await outputs.startOutput(recorderId);
    return getStatus(recorderId);
  }

  it('leaves no encoder for a recorder beside HX3', async () => {
    expect(await startRecorderBesideNdi(true)).toEqual({
      state: 'idle',
      validationMessage: expect.stringContaining('2'),
    });
  });

  it('takes no encoder for full bandwidth', async () => {
    expect(await startRecorderBesideNdi(false)).toMatchObject({ state: 'starting' });
  });
});
