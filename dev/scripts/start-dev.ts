import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPreviewOrigin, startWatchingPreview } from '../preview-server/start-preview';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const OFFLINE_HINT =
  'The preview runs offline: everything works except sign-in, backup and phone cameras.';

function startServerIfPossible(apiPort: string, previewOrigin: string): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.log(`The server's packages are missing. Run: npm ci --prefix server\n${OFFLINE_HINT}`);
    return;
  }
  if (!process.env.DATABASE_URL) {
    console.log(
      `To start the server, set DATABASE_URL, such as postgres://localhost/takedeck\n${OFFLINE_HINT}`,
    );
    return;
  }
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: apiPort, PREVIEW_ORIGIN: previewOrigin },
    stdio: 'inherit',
  });
  server.on(
    'exit',
    (exitCode) =>
      exitCode && console.log(`The server stopped. Check DATABASE_URL and PORT.\n${OFFLINE_HINT}`),
  );
  process.on('exit', () => server.kill());
}

async function startDev(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      engine: { type: 'boolean', default: false },
      port: { type: 'string', default: '5173' },
    },
  });
  const port = Number(options.port);
  const apiPort = process.env.PORT ?? '8787';

  await startWatchingPreview({
    port,
    dataDirectory: path.resolve(__dirname, '../../.dev-data'),
    apiUrl: `http://127.0.0.1:${apiPort}`,
    usesRealEngine: options.engine,
  });
  console.log(
    `Takedeck preview with the ${options.engine ? 'real' : 'stand-in'} engine: ${getPreviewOrigin(port)}`,
  );
  startServerIfPossible(apiPort, getPreviewOrigin(port));
}

startDev().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
