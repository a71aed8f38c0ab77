import { parseConfig } from './config.js';
import { createStoreVerifiers } from './entitlement/store-verifiers.js';
import { startServer, waitForShutdownSignal } from './server.js';

const config = parseConfig(process.env);
const server = await startServer(config, { receiptVerifiers: createStoreVerifiers(config) });
await waitForShutdownSignal();
await server.close();
