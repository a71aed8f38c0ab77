import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs dev/main.ts as a child process on a free loopback port. `environment` needs DATABASE_URL,
 * and may set SMTP_URL, PREVIEW_ORIGIN or any other variable of the server.
 */
export async function spawnDevServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', SMTP_URL: '', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      outputLines.push(line);
      const listeningUrl = line.match(/^Server listening on (\S+)$/)?.[1];
      if (listeningUrl) {
        resolve(listeningUrl);
      }
    });
    exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)), reject);
  });

  return {
    url,
    outputLines,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [code] = await exit;
      return code;
    },
  };
}
