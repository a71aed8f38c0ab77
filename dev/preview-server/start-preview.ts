import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import {
  build,
  createServer,
  preview,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { addEngineRelay } from './engine-relay';
import { addFileRoutes } from './file-routes';

/** Libraries ship their browser code in `.web` files. The app itself has none. */
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' } as const;

export interface PreviewOptions {
  port: number;
  dataDirectory: string;
  apiUrl: string;
  /** The default; `?engine=real` in the address selects the real engine too. */
  usesRealEngine: boolean;
}

export function getPreviewOrigin(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function createViteConfig({
  port,
  dataDirectory,
  apiUrl,
  usesRealEngine,
}: PreviewOptions): InlineConfig {
  const origin = getPreviewOrigin(port);

  function addRoutes({ middlewares, httpServer }: ViteDevServer | PreviewServer): void {
    middlewares.use((request, response, next) =>
      (request.headers.origin ?? origin) === origin ? next() : response.writeHead(403).end(),
    );
    addFileRoutes(middlewares, dataDirectory);
    if (httpServer) {
      addEngineRelay(httpServer, origin);
    }
  }

  const address = { host: '127.0.0.1', port, strictPort: true, cors: false };
  return {
    configFile: false,
    root: path.resolve(__dirname, '..'),
    logLevel: 'warn',
    plugins: [
      react(),
      {
        name: 'takedeck-dev-routes',
        configureServer: addRoutes,
        configurePreviewServer: addRoutes,
      },
    ],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      PREVIEW_SETTINGS: JSON.stringify({ dataDirectory, apiUrl, usesRealEngine }),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: {
      outDir: path.join(dataDirectory, 'bundle'),
      emptyOutDir: true,
      minify: false,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: address,
    preview: address,
  };
}

/** Serves the preview and reloads it when a file changes. */
export async function startWatchingPreview(options: PreviewOptions): Promise<ViteDevServer> {
  await mkdir(options.dataDirectory, { recursive: true });
  return (await createServer(createViteConfig(options))).listen();
}

/** Serves the preview as one bundle, which loads faster in a test's fresh browser context. */
export async function startBundledPreview(options: PreviewOptions): Promise<PreviewServer> {
  await build(createViteConfig(options));
  return preview(createViteConfig(options));
}
