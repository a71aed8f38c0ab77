import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findFreePort } from '../../dev/find-free-port';
import { createTemporaryDirectory } from './support/cleanup';
import { probePackets, runFfmpeg } from './support/media';
import { startReceiver } from './support/receiver';

const SCRIPT_PATH = path.resolve(__dirname, '../../dev/scripts/smoke-engine.ts');
const DURATION_SECONDS = 5;
const PASSPHRASE = 'passphrase-0123';

function runSmokeTest(output: string, environment: NodeJS.ProcessEnv = {}) {
  const inputPath = path.join(createTemporaryDirectory(), 'input.mp4');
  runFfmpeg(['-f', 'lavfi', '-i', 'color=red:320x180:d=8', inputPath]);
  const options = ['--input', inputPath, '--output', output];
  return new Promise<{ exitCode: unknown; stderr: string }>((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', SCRIPT_PATH, ...options, '--duration-seconds', `${DURATION_SECONDS}`],
      { env: { ...process.env, ...environment } },
      (error, _stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stderr }),
    ),
  );
}

/** Audio is measured, because a busy encoder skips pictures. */
function expectRequestedDuration(filePath: string) {
  const durationSeconds = (probePackets(filePath, 'audio').length * 1024) / 48_000;
  expect(Math.abs(durationSeconds - DURATION_SECONDS)).toBeLessThan(1.5);
}

it('records a file of the requested duration', async () => {
  const outputPath = path.join(createTemporaryDirectory(), 'output.mp4');
  expect(await runSmokeTest(outputPath)).toMatchObject({ exitCode: 0 });
  expectRequestedDuration(outputPath);
});

it.each(['rtmp', 'rtmps', 'srt'] as const)(
  'streams the requested duration over %s',
  async (scheme) => {
    const receiver = await startReceiver(scheme === 'srt' ? { srtPassphrase: PASSPHRASE } : {});
    const urls = {
      rtmp: `${receiver.rtmpUrl}/key`,
      rtmps: `${receiver.rtmpsUrl}/key`,
      srt: `${receiver.srtUrl}?streamid=${receiver.getSrtStreamId('key')}&passphrase=${PASSPHRASE}`,
    };
    const result = await runSmokeTest(urls[scheme], { SSL_CERT_FILE: receiver.caFilePath });
    expect(result).toMatchObject({ exitCode: 0 });
    expectRequestedDuration(await receiver.getReceivedFile('key'));
  },
);

it('refuses an existing output file and leaves it as it is', async () => {
  const outputPath = path.join(createTemporaryDirectory(), 'output.mp4');
  writeFileSync(outputPath, 'earlier content');
  expect(await runSmokeTest(outputPath)).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('already exists. Choose another --output'),
  });
  expect(readFileSync(outputPath, 'utf8')).toBe('earlier content');
});

it('fails with the operator’s message when nothing listens', async () => {
  expect(await runSmokeTest(`rtmp://127.0.0.1:${await findFreePort()}/live/key`)).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('The server isn’t accepting connections.'),
  });
});

it('writes neither the stream id nor the passphrase to its log when they are refused', async () => {
  const receiver = await startReceiver({ srtPassphrase: PASSPHRASE });
  const streamId = receiver.getSrtStreamId('SECRET-key');
  const { stderr } = await runSmokeTest(
    `${receiver.srtUrl}?streamid=${streamId}&passphrase=SECRET-passphrase`,
  );
  expect(stderr).toContain('The server refused the passphrase or the stream ID.');
  expect(stderr).not.toContain('SECRET');
});

it('does not write a refused RTMP key to its log', async () => {
  const receiver = await startReceiver({ acceptedStreamKey: 'key' });
  const { stderr } = await runSmokeTest(`${receiver.rtmpUrl}/SECRET-key`);
  expect(stderr).toContain('The server refused the stream.');
  expect(stderr).not.toContain('SECRET');
});
