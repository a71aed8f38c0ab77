import { expect, it, onTestFinished } from 'vitest';
import { startSmtpReceiver } from '../../../dev/smtp-receiver.js';
import { startInstance, startTestServer, type TestServer } from '../../../test/test-server.js';

const EMAIL = 'name@example.com';

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function submitWrongCodes(server: TestServer, code: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => server.verifyCode(EMAIL, getWrongCode(code))),
  );
}

it('exchanges the mailed code for a token', async () => {
  const server = await startTestServer();
  const { token, userId } = await server.signIn(EMAIL);
  expect((await server.request('GET', '/account', { token })).body).toEqual({
    userId,
    email: EMAIL,
    entitlement: 'free',
    expiresAt: null,
  });
});

it('T1: accepts an address and a code as people type them', async () => {
  const server = await startTestServer();
  const code = await server.requestCode(' Name@Example.COM ');
  const response = await server.verifyCode('NAME@example.com', code.replace(/^.../, '$& '));
  expect(server.mails[0].recipient).toBe(EMAIL);
  expect(response.status).toBe(200);
});

it('returns to the same account on a later sign-in', async () => {
  const server = await startTestServer();
  expect((await server.signIn(EMAIL)).userId).toBe((await server.signIn(EMAIL)).userId);
});

it('answers a wrong code with 401', async () => {
  const server = await startTestServer();
  const response = await server.verifyCode(EMAIL, getWrongCode(await server.requestCode(EMAIL)));
  expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalidCode' } } });
});

it("rejects another address's code", async () => {
  const server = await startTestServer();
  const code = await server.requestCode('other@example.com');
  expect((await server.verifyCode(EMAIL, code)).status).toBe(401);
});

it.each([
  ['9 minutes', 200],
  ['10 minutes', 401],
])('answers a code that is %s old with %i', async (age, expectedStatus) => {
  const server = await startTestServer();
  const code = await server.requestCode(EMAIL);
  await server.ageColumn('sign_in_codes', 'expires_at', age);
  expect((await server.verifyCode(EMAIL, code)).status).toBe(expectedStatus);
});

it('lets one of 20 concurrent verifications on two instances win', async () => {
  const server = await startTestServer();
  const instances = [server, await startInstance(server)];
  const code = await server.requestCode(EMAIL);
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => instances[index % 2].verifyCode(EMAIL, code)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(401)]);
});

it('invalidates a code when the next one is requested', async () => {
  const server = await startTestServer();
  const firstCode = await server.requestCode(EMAIL);
  await server.requestCode(EMAIL);
  expect((await server.verifyCode(EMAIL, firstCode)).status).toBe(401);
});

it.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts answers the right code with %i', async (count, expectedStatus) => {
  const server = await startTestServer();
  const code = await server.requestCode(EMAIL);
  await submitWrongCodes(server, code, count);
  expect((await server.verifyCode(EMAIL, code)).status).toBe(expectedStatus);
});

it('blocks an address for a day after 10 failures', async () => {
  const server = await startTestServer();
  await submitWrongCodes(server, await server.requestCode(EMAIL), 5);
  await submitWrongCodes(server, await server.requestCode(EMAIL), 4);
  const code = await server.requestCode(EMAIL);
  await submitWrongCodes(server, code, 1);

  const response = await server.verifyCode(EMAIL, code);

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(23 * 3600);
});

it('limits the codes mailed to one address until the window ends', async () => {
  const server = await startTestServer();
  const requestCode = () => server.request('POST', '/auth/request', { body: { email: EMAIL } });
  await Promise.all(Array.from({ length: 8 }, requestCode));
  expect(server.mails).toHaveLength(5);

  await server.ageColumn('rate_limit_windows', 'expires_at', '15 minutes');
  expect((await requestCode()).status).toBe(204);
});

it('limits the attempts of one client across addresses', async () => {
  const server = await startTestServer({
    rateLimits: { signInAttemptsPerClient: { maxCount: 1, windowSeconds: 600 } },
  });
  await server.verifyCode('first@example.com', '123456');
  expect((await server.verifyCode('second@example.com', '123456')).status).toBe(429);
});

it('answers alike whether or not an account exists', async () => {
  const server = await startTestServer();
  await server.signIn(EMAIL);
  const failSignIn = async (email: string) => {
    const response = await server.verifyCode(email, getWrongCode(await server.requestCode(email)));
    return [response.status, response.body];
  };
  expect(await failSignIn(EMAIL)).toEqual(await failSignIn('unknown@example.com'));
});

it.each(['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'answers the address %j with 400',
  async (email) => {
    const server = await startTestServer();
    expect((await server.request('POST', '/auth/request', { body: { email } })).status).toBe(400);
  },
);

it('reports an address that the mail server rejects', async () => {
  const smtpReceiver = await startSmtpReceiver(() => {}, {
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });
  onTestFinished(smtpReceiver.close);
  const server = await startTestServer({ environment: { SMTP_URL: smtpReceiver.url } });
  const response = await server.request('POST', '/auth/request', { body: { email: EMAIL } });
  expect(response).toMatchObject({ status: 422, body: { error: { code: 'emailRejected' } } });
});
