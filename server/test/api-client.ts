import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged. */
  rawBody?: string;
  headers?: Record<string, string>;
}

/** Uses node:http, because in a benchmark `fetch` takes about as much CPU as the server. */
export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  { token, body, rawBody = JSON.stringify(body), headers }: RequestOptions = {},
) {
  const outgoing = request(serverUrl + path, {
    method,
    headers: {
      ...(rawBody !== undefined && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const [response] = (await once(outgoing.end(rawBody), 'response')) as [IncomingMessage];
  const responseText = await text(response);
  return {
    status: response.statusCode ?? 0,
    headers: response.headers,
    body: responseText && JSON.parse(responseText),
  };
}
