import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.js';

export function buildDocument(overrides = {}) {
  return { id: randomUUID(), name: 'Sunday', formatVersion: 1, ...overrides };
}

/** Returns base64 that starts with the JPEG signature. */
export function buildThumbnail(byteCount = 100) {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');
}

/** Signs a new user in and returns that user's document calls. */
export async function createDocumentClient(server: TestServer) {
  const { token, userId } = await server.signIn();
  return {
    token,
    userId,
    listDocuments: (query = '') => server.request('GET', `/documents${query}`, { token }),
    getDocument: (id: string) => server.request('GET', `/documents/${id}`, { token }),
    saveDocument: (document: { id: string }, baseRevision = 0, thumbnail?: string | null) =>
      server.request('PUT', `/documents/${document.id}`, {
        token,
        body: { document, baseRevision, thumbnail },
      }),
    deleteDocument: (id: string, query = '') =>
      server.request('DELETE', `/documents/${id}${query}`, { token }),
  };
}
