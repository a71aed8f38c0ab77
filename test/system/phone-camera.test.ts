import { randomFillSync } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../wait-until';
import { createGrayPicture, startPhone, startTablet, TONE_PEAK } from './support/camera-link';
import { addCleanup, createTemporaryDirectory } from './support/cleanup';
import type { LiveHost } from './support/live-host';
import { startLossyProxy } from './support/lossy-proxy';
import { runFfmpeg } from './support/media';

const FORMAT = { width: 320, height: 180, frameRate: 30 };
const DARK_LEVEL = 80;
const BRIGHT_LEVEL = 200;

function stopAfterTest<Host extends LiveHost>(host: Host) {
  addCleanup(() => host.engine.stop());
  return host;
}

async function startListeningTablet() {
  const tablet = stopAfterTest(startTablet(FORMAT));
  const { port } = await waitUntil(() => tablet.getEvents('srtListening')[0]);
  return { tablet, port };
}

function startGrayPhone(level: number, format = FORMAT) {
  return stopAfterTest(startPhone(format, () => createGrayPicture(format, level)));
}

async function connectPhone() {
  const { tablet, port } = await startListeningTablet();
  const phone = startGrayPhone(BRIGHT_LEVEL);
  phone.callTablet(port);
  await tablet.waitForProgramLevel(BRIGHT_LEVEL);
  return { tablet, phone, port };
}

/** Records `frameCount` Program frames or more, and returns each as 16x9 gray levels. */
async function recordProgram(tablet: LiveHost, frameCount: number) {
  const filePath = path.join(createTemporaryDirectory(), 'program.mp4');
  tablet.engine.sendCommand({
    type: 'startOutput',
    runId: 'recording',
    feed: 'program',
    videoBitrateKbps: 3000,
    destination: { kind: 'file', path: filePath },
  });
  const secondCount = tablet.getEvents('engineStats').length + frameCount / FORMAT.frameRate + 2;
  await waitUntil(() => tablet.getEvents('engineStats').length >= secondCount, 60_000);
  await tablet.engine.stop();
  const bytes = runFfmpeg([
    '-i',
    filePath,
    '-vf',
    'scale=16:9:flags=area,format=gray',
    '-an',
    '-f',
    'rawvideo',
    '-',
  ]);
  return Array.from({ length: bytes.length / 144 }, (_, index) => [
    ...bytes.subarray(index * 144, (index + 1) * 144),
  ]);
}

/** Noise makes a picture span many packets, and the changing level makes a lost one visible. */
function createNoisyPicture(frameIndex: number) {
  const pixels = createGrayPicture(FORMAT, 0);
  const luma = randomFillSync(pixels.subarray(0, FORMAT.width * FORMAT.height));
  luma.set(luma.map((noise) => 50 + (frameIndex % 4) * 40 + (noise % 32)));
  return pixels;
}

it('is connecting until a phone calls, and then live', async () => {
  const { tablet } = await connectPhone();
  expect(tablet.getEvents('liveStatus').slice(0, 2)).toMatchObject([
    { status: 'connecting' },
    { status: 'live' },
  ]);
});

it("plays the phone's sound", async () => {
  const { tablet } = await connectPhone();
  await expect(tablet.waitForMasterPeak(TONE_PEAK)).resolves.toBe(true);
});

it('reports the bitrate of the link', async () => {
  const { tablet } = await connectPhone();
  const stats = await waitUntil(() =>
    tablet.getEvents('linkStats').find((event) => event.bitrateKbps > 1000),
  );
  expect(stats.bitrateKbps).toBeLessThan(10_000);
});

it('refuses a phone with another passphrase', async () => {
  const { tablet, port } = await startListeningTablet();
  const phone = startGrayPhone(BRIGHT_LEVEL);
  phone.callTablet(port, { passphrase: 'another-passphrase' });
  const status = await waitUntil(() => phone.getEvents('outputStatus')[0]);
  expect(status).toMatchObject({ status: 'failed', errorCode: 'wrongPassphrase' });
  expect(tablet.getEvents('liveStatus')).toMatchObject([{ status: 'connecting' }]);
});

it('reports a port that is in use, and listens once it is free', async () => {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { port } = socket.address();
  const tablet = stopAfterTest(startTablet(FORMAT, { port }));
  await tablet.waitForStatus('error').finally(() => socket.close());
  await tablet.waitForStatus('connecting');
  expect(tablet.getEvents('liveStatus')[1]).toMatchObject({ errorCode: 'listenFailed' });
});

it('reports a phone that stops as lost, and then shows black', async () => {
  const { tablet, phone } = await connectPhone();
  phone.engine.process.kill('SIGKILL');
  await tablet.waitForProgramLevel(0);
  expect(tablet.getEvents('liveStatus').at(-1)).toMatchObject({ status: 'lost' });
});

it('I2: shows no old picture when a phone returns with timestamps from 0', async () => {
  const { tablet, phone, port } = await connectPhone();
  phone.engine.process.kill('SIGKILL');
  await tablet.waitForProgramLevel(0);
  const levels: number[] = [];
  tablet.subscribeToProgramLevels((level) => levels.push(level));
  startGrayPhone(DARK_LEVEL).callTablet(port);
  await tablet.waitForProgramLevel(DARK_LEVEL);
  await tablet.waitForMasterPeak(TONE_PEAK);
  expect(Math.max(...levels)).toBeLessThan(DARK_LEVEL + 10);
});

it('I3: fits a phone that calls again in portrait while its old connection is open', async () => {
  const { tablet, port } = await connectPhone();
  startGrayPhone(DARK_LEVEL, { width: 180, height: 320, frameRate: 30 }).callTablet(port);
  await tablet.waitForProgramLevel(DARK_LEVEL);
  const levels = (await recordProgram(tablet, 0))[0] ?? [];
  expect(levels[0]).toBeLessThan(5);
  expect(levels[8]).toBeGreaterThan(DARK_LEVEL - 5);
});

it('I5: takes the phone back after a suspension of 20 s', async () => {
  const { tablet, port } = await startListeningTablet();
  let level = BRIGHT_LEVEL;
  const phone = stopAfterTest(startPhone(FORMAT, () => createGrayPicture(FORMAT, level)));
  phone.callTablet(port);
  await tablet.waitForProgramLevel(BRIGHT_LEVEL);

  tablet.engine.process.kill('SIGSTOP');
  await sleep(20_000);
  level = DARK_LEVEL;
  tablet.engine.process.kill('SIGCONT');
  const listening = await waitUntil(() => tablet.getEvents('srtListening')[1]);
  phone.callTablet(port);

  await tablet.waitForProgramLevel(DARK_LEVEL);
  await tablet.waitForMasterPeak(TONE_PEAK);
  expect(listening.port).toBe(port);
});

it('keeps a clean picture through 2% packet loss at a latency of 120 ms', async () => {
  const { tablet, port } = await startListeningTablet();
  const phone = stopAfterTest(startPhone(FORMAT, createNoisyPicture));
  await phone.waitForStatus('live');
  phone.callTablet(await startLossyProxy(port, 0.02));
  await tablet.waitForStatus('live');

  const frames = await recordProgram(tablet, 150);
  const damagedFrames = frames.filter((levels) => Math.max(...levels) - Math.min(...levels) > 15);
  const lossPercents = tablet.getEvents('linkStats').map((stats) => stats.lossPercent);
  expect(frames.length).toBeGreaterThanOrEqual(150);
  expect(Math.max(...lossPercents)).toBeGreaterThan(1);
  expect(damagedFrames).toHaveLength(0);
});
