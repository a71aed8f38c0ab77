import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  createRtmpOutput,
  createSrtOutput,
  type Output,
} from '../../src/domain/output/output-schema';
import type { OutputStatus } from '../../src/domain/output/output-status';
import { createAppRuntime, type AppRuntime } from '../../src/services/create-app-runtime';
import { RECORDING_DIRECTORY } from '../../src/services/library/storage-paths';
import { getOutputStatus } from '../../src/stores/output-store';
import { createFakePlatform } from '../../test/fakes/fake-platform';
import { openNewShow } from '../../test/open-new-show';
import { waitUntil } from '../../test/wait-until';
import { startHostEngine } from '../engine/host-engine';
import { createNodeFileSystem } from '../node-file-system';

const USAGE =
  'Usage: npm run smoke:engine -- --input FILE --output PATH_OR_URL --duration-seconds N';
/** An RTMP run has already sent this much when it reports `live`. */
const RTMP_ACCEPTANCE_MS = 3000;

interface SmokeOptions {
  inputPath: string;
  output: string;
  isStream: boolean;
  durationMs: number;
}

function parseOptions(): SmokeOptions {
  const { values } = parseArgs({
    options: {
      input: { type: 'string' },
      output: { type: 'string' },
      'duration-seconds': { type: 'string' },
    },
  });
  const durationMs = Number(values['duration-seconds']) * 1000;
  if (!values.input || !values.output || !(durationMs > 0)) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
  const resolvePath = (filePath: string): string =>
    path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const isStream = /^\s*\w+:\/\//.test(values.output);
  return {
    inputPath: resolvePath(values.input),
    output: isStream ? values.output : resolvePath(values.output),
    isStream,
    durationMs,
  };
}

async function assertNewFilePath(filePath: string): Promise<void> {
  if (existsSync(filePath)) {
    throw new Error(`${filePath} already exists. Choose another --output, or delete the file.`);
  }
  const directory = path.dirname(filePath);
  await fs.access(directory, fs.constants.W_OK).catch(() => {
    throw new Error(`The directory ${directory} does not exist or is not writable.`);
  });
}

/** Returns a new stream to the URL, or the show's own recorder. */
async function prepareOutput(
  { stores, services }: AppRuntime,
  { output, isStream }: SmokeOptions,
): Promise<Output> {
  if (isStream) {
    const createOutput = /^\s*srt:/i.test(output) ? createSrtOutput : createRtmpOutput;
    await services.outputs.saveStreamOutput({ ...createOutput('Stream'), url: output }, '');
  }
  return stores.document.getState().document?.outputs.at(-1) as Output;
}

function throwIfFailed(status: OutputStatus): void {
  if ('message' in status) {
    throw new Error(status.message);
  }
  if (status.state === 'idle') {
    throw new Error(status.validationMessage);
  }
}

async function playShow(runtime: AppRuntime, options: SmokeOptions): Promise<void> {
  const { stores, services, platform } = runtime;
  await openNewShow(runtime);
  const sourceId = await services.sources.addFileSource('media', {
    name: path.basename(options.inputPath),
    uri: options.inputPath,
  });
  // The clip waits at its first frame until the output starts.
  platform.engine.sendCommand({ type: 'controlMedia', sourceId, action: 'pause' });
  await waitUntil(() => stores.sources.getState().mediaPositions[sourceId]);

  const output = await prepareOutput(runtime, options);
  const getStatus = (): OutputStatus => getOutputStatus(stores.outputs.getState(), output.id);
  await services.outputs.startOutput(output.id);
  platform.engine.sendCommand({ type: 'controlMedia', sourceId, action: 'play' });
  await waitUntil(() => getStatus().state !== 'starting');
  const remainingMs = options.durationMs - (output.kind === 'rtmp' ? RTMP_ACCEPTANCE_MS : 0);
  if (remainingMs < 0 && getStatus().state === 'live') {
    console.warn(
      `Sent ${RTMP_ACCEPTANCE_MS / 1000} s, the least that shows an RTMP key is accepted.`,
    );
  }
  const endMs = Date.now() + remainingMs;
  await waitUntil(() => getStatus().state !== 'live' || Date.now() >= endMs, Infinity);
  throwIfFailed(getStatus());
  services.outputs.stopOutput(output.id);
  await services.show.closeShow();
}

async function runSmokeTest(): Promise<void> {
  const options = parseOptions();
  if (!options.isStream) {
    await assertNewFilePath(options.output);
  }
  const directory = await fs.mkdtemp(path.join(tmpdir(), 'takedeck-smoke-'));
  const fileSystem = createNodeFileSystem(directory);
  const engine = startHostEngine();
  try {
    await playShow(
      createAppRuntime({ ...createFakePlatform(), engine, fileSystem }),
      options,
    ).finally(engine.stop);
    if (!options.isStream) {
      const [recording] = await fileSystem.listFiles(RECORDING_DIRECTORY);
      await fs.copyFile(
        fileSystem.resolvePath(`${RECORDING_DIRECTORY}/${recording?.name}`),
        options.output,
        fs.constants.COPYFILE_EXCL,
      );
    }
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}

runSmokeTest().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
