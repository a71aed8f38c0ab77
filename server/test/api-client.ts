export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged. */
  rawBody?: string;
  headers?: Record<string, string>;
}

export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  { token, body, rawBody = JSON.stringify(body), headers }: RequestOptions = {},
) {
  const response = await fetch(serverUrl + path, {
    method,
    body: rawBody,
    headers: {
      ...(rawBody !== undefined && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}
