import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { createSrtOutput, type StreamOutput } from '../../../domain/output/output-schema';
import { readStreamAddress } from '../stream-secrets';

const LOG_METHODS = ['log', 'info', 'warn', 'error', 'debug'] as const;
const PASTED_URLS = [
  'rtmp://host.test/live/SECRET',
  ' RTMPS://HOST.test:443/live/SECRET/ ',
  'rtmp://host.test/SECRET',
  'rtmp://host.test/live/instance/SECRET',
  'rtmp://host.test/live?token=SECRET',
  'rtmp://host.test?token=SECRET',
  'rtmp://host.test/live#SECRET',
  'rtmp://host.test/live SECRET',
  'rtmp://host.test;SECRET/live',
  'rtmp://SECRET:SECRET@host.test/live',
  'rtmp://user:SECRET@SECRET@host.test/live/key',
  'rtmp://user:SECRET/SECRET@host.test/live',
  'srt://host.test:9000?streamid=SECRET&passphrase=SECRET-SECRET',
  'Srt://user:SECRET@host.test:9000/SECRET?StreamID=#!::r=SECRET,m=publish',
  'srt://host.test:9000&passphrase=SECRET',
  'https://host.test/live/SECRET?key=SECRET',
  'rtmpt://host.test/live/SECRET',
  'host.test/live/SECRET',
  'SECRET',
];

let show: OutputShow;
let logs: jest.SpyInstance[];

beforeEach(async () => {
  jest.useFakeTimers();
  logs = LOG_METHODS.map((method) => jest.spyOn(console, method).mockImplementation());
  show = await openOutputShow();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts and fails an output, and returns all text that is saved, logged or shown as an error. */
async function collectVisibleText(outputId: string) {
  await show.outputs.startOutput(outputId);
  if (show.getRunCount() > 0) {
    show.reportFailure('rejected');
  }
  const errorTexts = [show.getStatus(outputId), show.getToast()];
  await show.services.show.closeShow();
  return JSON.stringify([
    [...show.platform.fileSystem.files],
    [...show.platform.keyValueStorage.values],
    logs.map(({ mock }) => mock.calls.flat().map(String)),
    errorTexts,
  ]);
}

function readAddress(documentId: string, output: StreamOutput) {
  return readStreamAddress(show.platform.secureStorage, documentId, output);
}

describe.each(['', 'SECRET-typed'])('with the typed key "%s"', (typedKey) => {
  it.each(PASTED_URLS)('keeps the secret of %s out of files, logs and errors', async (url) => {
    const outputId = await show.addStream({ url }, typedKey);
    const text = await collectVisibleText(outputId);
    expect(text).toContain(outputId);
    expect(text).not.toMatch(/secret/i);
  });
});

it('keeps an SRT stream id and passphrase out of files, logs and errors', async () => {
  const output = { ...createSrtOutput('Stream'), url: 'srt://host.test:9000' };
  await show.outputs.saveStreamOutput(output, 'SECRET-id', 'SECRET-passphrase');
  expect(await collectVisibleText(output.id)).not.toMatch(/secret/i);
});

it('O4: gives the engine the parts of a pasted SRT address', async () => {
  const url =
    'srt://host.test:9000?streamid=#!::r=live/a,m=publish&passphrase=0123456789&latency=500';
  const output = { ...createSrtOutput('Stream'), url };
  await show.outputs.saveStreamOutput(output, '');
  await show.outputs.startOutput(output.id);
  expect(show.engine.getLastCommand('startOutput')?.destination).toEqual({
    kind: 'srt',
    url: 'srt://host.test:9000',
    streamId: '#!::r=live/a,m=publish',
    passphrase: '0123456789',
    latencyMs: 500,
  });
});

it('gives the engine the credentials and query that the document does not hold', async () => {
  const url = 'rtmp://user:password@host.test/ingest?token=1';
  await show.outputs.startOutput(await show.addStream({ url }));
  expect(show.engine.getLastCommand('startOutput')?.destination).toEqual({
    kind: 'rtmp',
    url,
    streamKey: 'key',
  });
});

it('has no key for a host that was changed in the document', async () => {
  await show.addStream();
  const { id, outputs } = show.getDocument();
  const output = { ...(outputs[1] as StreamOutput), url: 'rtmp://other.test/live' };
  expect((await readAddress(id, output)).streamKey).toBe('');
});

it('gives a duplicated show its own copy of the key', async () => {
  await show.addStream();
  const original = show.getDocument();
  await show.services.library.duplicateShow(original);
  await show.outputs.removeOutput(original.outputs[1].id);
  const documents = Object.values(show.stores.library.getState().documents);
  const copy = documents.find(({ id }) => id !== original.id)!;
  expect((await readAddress(copy.id, copy.outputs[1] as StreamOutput)).streamKey).toBe('key');
});

it('deletes the key with its output', async () => {
  await show.outputs.removeOutput(await show.addStream());
  expect(await show.platform.secureStorage.getAllKeys()).toEqual([]);
});
