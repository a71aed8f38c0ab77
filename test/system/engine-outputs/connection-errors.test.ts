import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findFreePort } from '../../../dev/find-free-port';
import type { Destination } from '../../../src/domain/engine/output-protocol';
import { waitUntil } from '../../wait-until';
import { addCleanup } from '../support/cleanup';
import { startReceiver } from '../support/receiver';
import {
  createRtmpDestination,
  createSrtDestination,
  PASSPHRASE,
  startOutputEngine,
} from './output-engine';

/** The empty label makes the lookup fail without a DNS query. */
const UNKNOWN_HOST = 'unknown..invalid';

/** Returns every status of one attempt, so that a false `live` fails the comparison. */
async function getStatusesOfAttempt(destination: Destination, caFilePath?: string) {
  const engine = await startOutputEngine(caFilePath);
  return engine.startRun('stream', destination).waitForEnd();
}

function createSrtCall(url: string, passphrase: string | null = null): Destination {
  return { kind: 'srt', url, streamId: 'key', passphrase, latencyMs: 120 };
}

it.each([
  ['another scheme', createRtmpDestination('file:///recording.flv')],
  ['no host', createRtmpDestination('rtmp:///live')],
  ['no SRT port', createSrtCall(`srt://${UNKNOWN_HOST}`)],
  ['a short passphrase', createSrtCall(`srt://${UNKNOWN_HOST}:9000`, 'short')],
])('refuses a destination with %s', async (_, destination) => {
  expect(await getStatusesOfAttempt(destination)).toEqual(['invalidDestination']);
});

it.each([
  ['RTMP', createRtmpDestination(`rtmp://${UNKNOWN_HOST}/live`)],
  ['SRT', createSrtCall(`srt://${UNKNOWN_HOST}:9000`)],
])('names an unknown %s host', async (_, destination) => {
  expect(await getStatusesOfAttempt(destination)).toEqual(['hostNotFound']);
});

it('O3: names a closed RTMP port', async () => {
  const destination = createRtmpDestination(`rtmp://127.0.0.1:${await findFreePort()}/live`);
  expect(await getStatusesOfAttempt(destination)).toEqual(['connectionRefused']);
});

it('O3: times out on a closed SRT port', async () => {
  const receiver = await startReceiver();
  await receiver.kill();
  expect(await getStatusesOfAttempt(createSrtDestination(receiver))).toEqual(['timeout']);
});

it('O3: names a wrong SRT passphrase', async () => {
  const receiver = await startReceiver({ srtPassphrase: PASSPHRASE });
  const destination = createSrtDestination(receiver, 'another passphrase');
  expect(await getStatusesOfAttempt(destination)).toEqual(['wrongPassphrase']);
});

it('names a rejected RTMP key, although the server first accepts media', async () => {
  const receiver = await startReceiver({ acceptedStreamKey: 'another' });
  expect(await getStatusesOfAttempt(createRtmpDestination(receiver.rtmpUrl))).toEqual(['rejected']);
});

it('names a rejected SRT stream id', async () => {
  const receiver = await startReceiver({ acceptedStreamKey: 'another' });
  expect(await getStatusesOfAttempt(createSrtDestination(receiver))).toEqual(['rejected']);
});

it('O7: refuses a certificate of an unknown issuer', async () => {
  const destination = createRtmpDestination((await startReceiver()).rtmpsUrl);
  expect(await getStatusesOfAttempt(destination)).toEqual(['untrustedCertificate']);
});

it.each([
  ['127.0.0.1', 'IP:127.0.0.2'],
  ['localhost', 'DNS:another.invalid'],
])('O7: refuses %s with a trusted certificate for %s', async (host, certificateName) => {
  const receiver = await startReceiver({ certificateName });
  const destination = createRtmpDestination(receiver.rtmpsUrl.replace('127.0.0.1', host));
  expect(await getStatusesOfAttempt(destination, receiver.caFilePath)).toEqual([
    'untrustedCertificate',
  ]);
});

it('accepts a trusted certificate for the host name', async () => {
  const receiver = await startReceiver({ certificateName: 'DNS:localhost' });
  const engine = await startOutputEngine(receiver.caFilePath);
  const url = receiver.rtmpsUrl.replace('127.0.0.1', 'localhost');
  const stream = engine.startRun('stream', createRtmpDestination(url));
  await stream.waitForLive();
  expect(await stream.stop()).toEqual(['live', 'stopped']);
});

it('names an RTMPS port that does not speak TLS', async () => {
  const url = (await startReceiver()).rtmpUrl.replace('rtmp:', 'rtmps:');
  expect(await getStatusesOfAttempt(createRtmpDestination(url))).toEqual(['tlsFailed']);
});

it('writes no secret to an event or to stderr', async () => {
  const secret = 'very-secret-value';
  const receiver = await startReceiver({ acceptedStreamKey: 'another', srtPassphrase: PASSPHRASE });
  const destinations = [
    createRtmpDestination(receiver.rtmpUrl, secret),
    createRtmpDestination(receiver.rtmpsUrl, secret),
    createRtmpDestination(`rtmp://user:${secret}@${UNKNOWN_HOST}/${secret}`, secret),
    createRtmpDestination(secret, secret),
    createSrtDestination(receiver, secret, secret),
    createSrtDestination(receiver, secret, 'another'),
    { ...createSrtDestination(receiver, secret, secret), latencyMs: -1 },
  ];
  const host = spawn(path.resolve(__dirname, '../../../engine/build/takedeck-host'), {
    stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
  });
  addCleanup(() => host.kill());
  let output = '';
  host.stdout.on('data', (chunk) => (output += chunk));
  host.stderr.on('data', (chunk) => (output += chunk));

  destinations.forEach((destination, index) => {
    const command = { type: 'startOutput', feed: 'program', videoBitrateKbps: 500, destination };
    host.stdin.write(`${JSON.stringify({ ...command, runId: `run-${index}` })}\n`);
  });
  await waitUntil(() => output.match(/"failed"|"error"/g)?.length === destinations.length);
  host.stdin.end();
  await once(host, 'close');

  expect(output).not.toContain(secret);
});
