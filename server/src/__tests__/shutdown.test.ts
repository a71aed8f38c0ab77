import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fake-receipt-verifier.js';
import { startSession } from '../../test/socket-client.js';
import { startTestServer } from '../../test/test-server.js';
import { CLOSE_CODES } from '../sessions/protocol.js';

it('finishes a request in progress', async () => {
  const store = new EventEmitter();
  async function verifyReceipt(receipt: string) {
    store.emit('request');
    await once(store, 'response');
    return fakeReceiptVerifier.verifyReceipt(receipt);
  }
  const server = await startTestServer({ receiptVerifiers: { appStore: { verifyReceipt } } });
  const response = server.request('POST', '/entitlement/verify', {
    ...(await server.signIn()),
    body: { store: 'appStore', receipt: 'pro:1' },
  });
  await once(store, 'request');

  const closing = server.close();
  store.emit('response');
  await closing;

  expect((await response).body.entitlement).toBe('pro');
});

it('tells sockets to reconnect and releases their leases', async () => {
  const server = await startTestServer();
  const { operator } = await startSession(server.url);
  await server.close();
  expect(await operator.closeCode).toBe(CLOSE_CODES.restarting);
  expect(await server.runQuery('select * from connection_leases')).toEqual([]);
});
