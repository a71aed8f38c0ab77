import { describe, expect, it } from 'vitest';
import { buildDocument, createDocumentClient } from '../../../test/documents.js';
import { openSocket } from '../../../test/socket-client.js';
import { startTestServer } from '../../../test/test-server.js';

describe('errors', () => {
  it.each([
    ['malformed JSON', { rawBody: '{"email":' }, 400],
    ['JSON null', { rawBody: 'null' }, 400],
    ['no body', {}, 400],
    ['a wrong field type', { body: { email: 1 } }, 400],
    ['another media type', { rawBody: '{}', headers: { 'Content-Type': 'text/plain' } }, 415],
    ['an oversized body', { body: { email: 'a'.repeat(40_000) } }, 413],
  ])('answers %s in the error shape', async (_description, options, status) => {
    const server = await startTestServer();
    expect(await server.request('POST', '/auth/request', options)).toMatchObject({
      status,
      body: { error: { code: expect.any(String), message: expect.any(String) } },
    });
  });

  it('refuses an oversized body that has no Content-Length', async () => {
    const server = await startTestServer();
    const response = await fetch(`${server.url}/auth/request`, {
      method: 'POST',
      body: new Blob(['a'.repeat(40_000)]).stream(),
      duplex: 'half',
    });
    expect(response.status).toBe(413);
  });

  it('refuses an oversized upload', async () => {
    const user = await createDocumentClient(await startTestServer());
    const response = await user.saveDocument(buildDocument({ text: 'a'.repeat(2_200_000) }));
    expect(response.body.error.message).toBe('The request body exceeds 2097152 bytes');
  });

  it('answers an unknown route in the error shape', async () => {
    const server = await startTestServer();
    expect((await server.request('GET', '/unknown')).body.error.code).toBe('notFound');
  });
});

describe('client address', () => {
  it.each([
    ['ignores the header without a trusted proxy', '', '192.0.2.1', '192.0.2.2', 429],
    ['ignores the header of another proxy', '10.0.0.0/8', '192.0.2.1', '192.0.2.2', 429],
    ['separates clients behind a trusted proxy', '127.0.0.1', '192.0.2.1', '192.0.2.2', 204],
    ['ignores entries that the client adds', '127.0.0.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['counts an IPv6 /64 as one client', '127.0.0.1', '2001:db8::1', '2001:db8::2', 429],
    ['separates IPv4-mapped clients', '127.0.0.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ])('%s', async (_description, trustedProxies, firstHeader, secondHeader, expectedStatus) => {
    const server = await startTestServer({
      environment: { TRUSTED_PROXIES: trustedProxies },
      rateLimits: { signInCodesPerClient: { maxCount: 1, windowSeconds: 600 } },
    });
    const requestCode = (header: string) =>
      server.request('POST', '/auth/request', {
        body: { email: 'name@example.com' },
        headers: { 'X-Forwarded-For': header },
      });
    await requestCode(firstHeader);
    expect((await requestCode(secondHeader)).status).toBe(expectedStatus);
  });
});

describe('origins', () => {
  const allowedOrigin = 'http://127.0.0.1:5173';

  it('lets the allowed origin read errors', async () => {
    const server = await startTestServer({ allowedOrigin });
    const response = await server.request('GET', '/account', {
      headers: { Origin: allowedOrigin },
    });
    expect(response.headers['access-control-allow-origin']).toBe(allowedOrigin);
  });

  it('rejects a request from another origin', async () => {
    const server = await startTestServer({ allowedOrigin });
    const headers = { Origin: 'http://127.0.0.1:5174' };
    expect((await server.request('POST', '/sessions', { headers })).status).toBe(403);
  });

  it.each(['https://example.com', 'null'])('rejects an upgrade from origin %s', async (origin) => {
    const server = await startTestServer({ allowedOrigin });
    await expect(openSocket(server.url, '', { origin })).rejects.toThrow('403');
  });

  it("accepts an upgrade with the server's own origin, as React Native sends it", async () => {
    const server = await startTestServer();
    const { socket } = await openSocket(server.url, '', { origin: server.url });
    expect(socket.readyState).toBe(socket.OPEN);
  });
});
