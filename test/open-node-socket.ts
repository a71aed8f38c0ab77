import { WebSocket } from 'ws';
import type { OpenSocket } from '../src/platform/socket';

/** Node 20 has no global `WebSocket`. */
export const openNodeSocket: OpenSocket = (url, { onOpen, onText, onClose }) =>
  new WebSocket(url)
    .on('open', onOpen)
    .on('message', (data) => onText(data.toString()))
    // A `close` event follows every error.
    .on('error', () => undefined)
    .on('close', onClose);
