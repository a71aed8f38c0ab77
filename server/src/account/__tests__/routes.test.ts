import { expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../../dev/fake-receipt-verifier.js';
import { buildDocument, createDocumentClient } from '../../../test/documents.js';
import { startTestServer } from '../../../test/test-server.js';

it("deletes all of an account's rows", async () => {
  const server = await startTestServer({ receiptVerifiers: { appStore: fakeReceiptVerifier } });
  const { token, saveDocument } = await createDocumentClient(server);
  await saveDocument(buildDocument());
  const body = { store: 'appStore', receipt: 'pro:1' };
  await server.request('POST', '/entitlement/verify', { token, body });
  await server.requestCode(server.mails[0].recipient);

  await server.request('DELETE', '/account', { token });

  for (const table of ['users', 'account_tokens', 'sign_in_codes', 'documents', 'purchases']) {
    expect(await server.runQuery(`select * from ${table}`), table).toEqual([]);
  }
});

it('leaves other accounts alone', async () => {
  const server = await startTestServer();
  const otherUser = await createDocumentClient(server);
  const user = await createDocumentClient(server);
  const document = buildDocument();
  await Promise.all([user.saveDocument(document), otherUser.saveDocument(document)]);
  await server.request('DELETE', '/account', user);
  expect((await otherUser.listDocuments()).body.documents).toHaveLength(1);
});

it('keeps no document that is saved during the deletion', async () => {
  const server = await startTestServer();
  const { token, saveDocument } = await createDocumentClient(server);
  const responses = await Promise.all([
    server.request('DELETE', '/account', { token }),
    ...Array.from({ length: 20 }, () => saveDocument(buildDocument())),
  ]);
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.runQuery('select * from documents')).toEqual([]);
});
