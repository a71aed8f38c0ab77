import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from '../../wait-until';

const outputLines: string[] = [];
let server: ChildProcess;

function findOutput(prefix: string) {
  return outputLines.find((line) => line.startsWith(prefix));
}

/** The real server runs for the duration of each test file that imports this module. */
beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'test/serve-temporary-database.ts'], {
    cwd: path.resolve(__dirname, '../../../server'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', SMTP_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(server.stdout!).on('line', (line) => outputLines.push(line));
  await waitUntil(() => server.exitCode !== null || getServerUrl(), 100_000);
  if (server.exitCode !== null) {
    throw new Error(`The server exited with code ${server.exitCode}`);
  }
}, 120_000);

afterAll(async () => {
  if (server.kill()) {
    await once(server, 'exit');
  }
}, 60_000);

export function getServerUrl() {
  return findOutput('Server listening on ')?.split(' ').at(-1);
}

/** Waits for the next code that the server's SMTP receiver gets for `email`. */
export async function receiveSignInCode(email: string) {
  const line = await waitUntil(() => findOutput(`Sign-in code for ${email}:`));
  outputLines.splice(outputLines.indexOf(line), 1);
  return line.slice(-6);
}
