import { beforeEach, describe, expect, it } from 'vitest';
import { buildDocument, buildThumbnail, createDocumentClient } from '../../../test/documents.js';
import { startTestServer, type TestServer } from '../../../test/test-server.js';

const document = buildDocument();
const editedDocument = { ...document, name: 'Monday' };

let server: TestServer;
let user: Awaited<ReturnType<typeof createDocumentClient>>;

beforeEach(async () => {
  server = await startTestServer();
  user = await createDocumentClient(server);
});

async function createDocument(thumbnail?: string): Promise<number> {
  return (await user.saveDocument(document, 0, thumbnail)).body.revision;
}

function insertDocuments(documentCount: number) {
  return server.runQuery(
    `insert into documents (user_id, id, name, content)
     select $1, gen_random_uuid(), 'Show', '{}' from generate_series(1, $2::int)`,
    [user.userId, documentCount],
  );
}

describe('content', () => {
  it('returns a document and its thumbnail as they were saved', async () => {
    const show = buildDocument({ name: '🎥 ../<b>', sources: [{ text: 'a\0b\ud800', x: 0.1 }] });
    await user.saveDocument(show, 0, buildThumbnail());
    const { body } = await user.getDocument(show.id);
    expect([body.document, body.thumbnail]).toEqual([show, buildThumbnail()]);
  });

  it('keeps the thumbnail when a save omits it', async () => {
    await user.saveDocument(editedDocument, await createDocument(buildThumbnail()));
    expect((await user.getDocument(document.id)).body.thumbnail).toBe(buildThumbnail());
  });

  it('removes the thumbnail when a save sets it to null', async () => {
    await user.saveDocument(editedDocument, await createDocument(buildThumbnail()), null);
    expect((await user.getDocument(document.id)).body.thumbnail).toBeNull();
  });
});

describe('listing', () => {
  it('lists a summary without the content', async () => {
    const revision = await createDocument();
    const savedAt = expect.stringMatching(/^\d{4}-.*Z$/);
    expect((await user.listDocuments()).body).toEqual({
      documents: [{ id: document.id, name: 'Sunday', revision, savedAt, deleted: false }],
      nextCursor: null,
    });
  });

  it('lists each document on exactly one page', async () => {
    await insertDocuments(4);
    const firstPage = (await user.listDocuments('?limit=2')).body;
    const lastPage = (await user.listDocuments(`?limit=2&cursor=${firstPage.nextCursor}`)).body;
    const { documents } = (await user.listDocuments()).body;
    expect([...firstPage.documents, ...lastPage.documents]).toEqual(documents);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('revisions', () => {
  it('increases the revision on each save', async () => {
    const revision = await createDocument();
    const response = await user.saveDocument(editedDocument, revision);
    expect(response.body.revision).toBeGreaterThan(revision);
  });

  it('refuses a save over a revision that the device has not seen', async () => {
    const revision = await createDocument();
    await user.saveDocument(editedDocument, revision);
    const response = await user.saveDocument({ ...document, name: 'Tuesday' }, revision);
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'revisionConflict' } } });
    expect((await user.getDocument(document.id)).body.document).toEqual(editedDocument);
  });

  it.each(['new', 'stored'])('lets one of 10 concurrent saves of a %s show win', async (kind) => {
    const revision = kind === 'new' ? 0 : await createDocument();
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        user.saveDocument({ ...document, name: `Show ${index}` }, revision),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  it('answers a repeated save like the first', async () => {
    const revision = await createDocument();
    const { body } = await user.saveDocument(editedDocument, revision);
    expect((await user.saveDocument(editedDocument, revision)).body).toEqual(body);
  });

  it('accepts any baseRevision for a document that it does not have', async () => {
    expect((await user.saveDocument(document, 42)).status).toBe(200);
  });
});

describe('deletion', () => {
  it('lists a deleted document as deleted, and keeps none of its content', async () => {
    await createDocument(buildThumbnail());
    await user.deleteDocument(document.id);
    expect((await user.listDocuments()).body.documents).toMatchObject([{ deleted: true }]);
    expect(await server.runQuery('select name, content, thumbnail from documents')).toEqual([
      { name: '', content: null, thumbnail: null },
    ]);
  });

  it('answers a read of a deleted document with 404', async () => {
    await createDocument();
    await user.deleteDocument(document.id);
    expect((await user.getDocument(document.id)).status).toBe(404);
  });

  it('answers a repeated deletion like the first', async () => {
    const query = `?baseRevision=${await createDocument()}`;
    const { body } = await user.deleteDocument(document.id, query);
    expect((await user.deleteDocument(document.id, query)).body).toEqual(body);
  });

  it("refuses to delete another device's newer save", async () => {
    const revision = await createDocument();
    await user.saveDocument(editedDocument, revision);
    expect((await user.deleteDocument(document.id, `?baseRevision=${revision}`)).status).toBe(409);
  });

  it('does not let a stale save undo a deletion', async () => {
    const revision = await createDocument();
    await user.deleteDocument(document.id);
    expect((await user.saveDocument(editedDocument, revision)).status).toBe(409);
  });

  it("restores a document when the save names the deletion's revision", async () => {
    await createDocument();
    const { revision } = (await user.deleteDocument(document.id)).body;
    expect((await user.saveDocument(document, revision)).body.deleted).toBe(false);
  });
});

describe('another user', () => {
  let otherUser: typeof user;
  let revision: number;

  beforeEach(async () => {
    otherUser = await createDocumentClient(server);
    revision = await createDocument();
  });

  it('cannot list the document', async () => {
    expect((await otherUser.listDocuments()).body.documents).toEqual([]);
  });

  it('cannot read it', async () => {
    expect((await otherUser.getDocument(document.id)).status).toBe(404);
  });

  it('cannot overwrite it', async () => {
    await otherUser.saveDocument(editedDocument, revision);
    expect((await user.getDocument(document.id)).body).toMatchObject({ document, revision });
  });

  it('cannot delete it', async () => {
    expect((await otherUser.deleteDocument(document.id)).status).toBe(404);
    expect((await user.getDocument(document.id)).status).toBe(200);
  });
});

describe('limits', () => {
  const MAX_TEXT_LENGTH = 1024 * 1024 - JSON.stringify({ ...document, text: '' }).length;

  it('accepts a 1 MiB document with a 512 KiB thumbnail', async () => {
    const show = { ...document, text: 'a'.repeat(MAX_TEXT_LENGTH) };
    expect((await user.saveDocument(show, 0, buildThumbnail(512 * 1024))).status).toBe(200);
  });

  it('refuses a larger document', async () => {
    const show = { ...document, text: 'a'.repeat(MAX_TEXT_LENGTH + 1) };
    expect((await user.saveDocument(show)).status).toBe(413);
  });

  it('refuses a larger thumbnail', async () => {
    expect((await user.saveDocument(document, 0, buildThumbnail(512 * 1024 + 1))).status).toBe(413);
  });

  it('stops at 1,000 documents under concurrent saves', async () => {
    await insertDocuments(999);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.saveDocument(buildDocument())),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403, 403]);
  });

  it('still saves an existing document in a full account', async () => {
    const revision = await createDocument();
    await insertDocuments(999);
    expect((await user.saveDocument(editedDocument, revision)).status).toBe(200);
  });

  it.each([
    ['a thumbnail that is not a JPEG', { thumbnail: btoa('<svg/>') }],
    ['a thumbnail that is not base64', { thumbnail: '/9j/%%%%' }],
    ['an id that differs from the path', { document: buildDocument() }],
    ['a name with U+0000', { document: { ...document, name: 'a\0' } }],
    ['an array as the document', { document: [] }],
    ['a revision beyond the safe integers', { baseRevision: 1e30 }],
  ])('answers %s with 400', async (_description, overrides) => {
    const body = { document, baseRevision: 0, ...overrides };
    const response = await server.request('PUT', `/documents/${document.id}`, { ...user, body });
    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalidRequest' } } });
  });

  it('answers JSON nested 100,000 deep with 400', async () => {
    const rawBody = JSON.stringify({ baseRevision: 0, document: { ...document, x: 'X' } }).replace(
      '"X"',
      '['.repeat(100_000) + ']'.repeat(100_000),
    );
    const response = await server.request('PUT', `/documents/${document.id}`, { ...user, rawBody });
    expect(response.status).toBe(400);
  });
});
