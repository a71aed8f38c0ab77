import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { addCleanup } from '../../system/support/cleanup';
import { getServerUrl } from './api-server';

/** `losesSaveResponses` delivers each PUT to the server and drops its answer. */
export type LinkState = 'online' | 'offline' | 'losesSaveResponses' | 'captivePortal';

/** One device's path to the server. Tests set `state` directly. */
export async function startServerLink(state: LinkState) {
  const link = { state, url: '' };
  const proxy = createServer((request, response) => {
    const { method, headers } = request;
    if (link.state === 'offline') {
      response.destroy();
    } else if (link.state === 'captivePortal') {
      response.end('<h1>Accept the terms of this Wi-Fi</h1>');
    } else {
      const upstream = sendRequest(getServerUrl()! + request.url, { method, headers }, (answer) => {
        if (link.state === 'losesSaveResponses' && method === 'PUT') {
          answer.resume();
          response.destroy();
        } else {
          answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
        }
      });
      request.pipe(upstream.on('error', () => response.destroy()));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  addCleanup(() => proxy.close().closeAllConnections());
  return link;
}
