import { parseConfig } from './config.js';
import { runServer } from './server.js';

runServer(parseConfig(process.env));
