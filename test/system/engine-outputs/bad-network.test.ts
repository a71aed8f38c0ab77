import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../../wait-until';
import { getDecodeErrors, getPacketIntervals, probePackets } from '../support/media';
import { FRAME_RATE } from '../support/output-scene';
import { startReceiver } from '../support/receiver';
import { startTcpProxy } from '../support/tcp-proxy';
import {
  createRtmpDestination,
  createSrtDestination,
  decodeFeeds,
  startOutputEngine,
} from './output-engine';

/** More than the handshake and the commands before the first picture. */
const RTMP_SETUP_BYTE_COUNT = 10_000;
const AAC_FRAME_SECONDS = 1024 / 48_000;

async function startEngineBehindProxy() {
  const receiver = await startReceiver();
  const proxy = await startTcpProxy(receiver.rtmpPort);
  const engine = await startOutputEngine();
  const startStream = (runId = 'stream', streamKey = 'key') =>
    engine.startRun(runId, createRtmpDestination(`rtmp://127.0.0.1:${proxy.port}/live`, streamKey));
  return { receiver, proxy, engine, startStream };
}

function getLongestInterval(filePath: string, streamType: 'video' | 'audio') {
  return Math.max(...getPacketIntervals(probePackets(filePath, streamType)));
}

it('O1: starts a new connection with codec headers and a keyframe', async () => {
  const { receiver, proxy, engine, startStream } = await startEngineBehindProxy();
  // The recording keeps the shared encoder running in the middle of a group of pictures.
  engine.startRecording();
  const first = startStream('first');
  await first.waitForLive();
  proxy.dropConnections();
  expect(await first.waitForEnd()).toEqual(['live', 'connectionLost']);

  const previousByteCount = proxy.getSentBytes().length;
  const second = startStream('second', 'second');
  await second.waitForLive();
  await second.stop();

  // An FLV video tag begins with 0x17 for a keyframe or 0x27, then 0 for headers or 1 for a picture.
  const sentBytes = proxy.getSentBytes().subarray(previousByteCount);
  const mediaBytes = sentBytes.subarray(sentBytes.indexOf('onMetaData'));
  const findTag = (prefix: string) => mediaBytes.indexOf(`${prefix}000000`, 0, 'hex');
  expect(findTag('1700')).toBeGreaterThan(0);
  expect(findTag('1701')).toBeGreaterThan(findTag('1700'));
  expect(findTag('2701')).toBeGreaterThan(findTag('1701'));
  expect(getDecodeErrors(await receiver.getReceivedFile('second'))).toBe('');
});

it('records every frame while the receiver is killed and restarted', async () => {
  const receiver = await startReceiver();
  const engine = await startOutputEngine();
  const recording = engine.startRecording();
  const first = engine.startRun('first', createRtmpDestination(receiver.rtmpUrl));
  await first.waitForLive();
  await receiver.kill();
  await first.waitForEnd();
  await receiver.restart();
  await engine.startRun('second', createRtmpDestination(receiver.rtmpUrl)).waitForLive();
  await recording.stop();

  expect(getLongestInterval(recording.filePath, 'video')).toBeCloseTo(1 / FRAME_RATE);
});

it('reports congestion and then fails when an SRT receiver disappears', async () => {
  const receiver = await startReceiver();
  const stream = (await startOutputEngine()).startRun('stream', createSrtDestination(receiver));
  await stream.waitForLive();
  await receiver.kill();

  expect((await stream.waitForEnd()).join()).toMatch(/^live,(connectionLost|timeout)$/);
  expect(stream.getStats().map((stats) => stats.congestion)).toContain(1);
});

it('O3: times out when the receiver accepts and never answers', async () => {
  const { proxy, startStream } = await startEngineBehindProxy();
  proxy.stallAfter(0);
  expect(await startStream().waitForEnd()).toEqual(['timeout']);
});

it('O3: is never live when the receiver reads no media, and a recording loses no frame', async () => {
  const { proxy, engine, startStream } = await startEngineBehindProxy();
  proxy.stallAfter(RTMP_SETUP_BYTE_COUNT);
  const recording = engine.startRecording();
  expect(await startStream().waitForEnd()).toEqual(['timeout']);
  await recording.stop();

  expect(getLongestInterval(recording.filePath, 'video')).toBeCloseTo(1 / FRAME_RATE);
});

it('O3: stops while connecting, without waiting for the timeout', async () => {
  const { proxy, startStream } = await startEngineBehindProxy();
  proxy.stallAfter(0);
  const stream = startStream();
  await waitUntil(() => proxy.getSentBytes().length > 0);
  const stopTimeMs = Date.now();

  expect(await stream.stop()).toEqual(['stopped']);
  expect(Date.now() - stopTimeMs).toBeLessThan(5000);
});

it('O3: stops during a blocked write, without waiting for the timeout', async () => {
  const { proxy, startStream } = await startEngineBehindProxy();
  const stream = startStream();
  await stream.waitForLive();
  proxy.stallAfter(0);
  await waitUntil(() => stream.getStats().some((stats) => stats.congestion > 0.3));
  const statsCount = stream.getStats().length;

  expect(await stream.stop()).toEqual(['live', 'stopped']);
  expect(stream.getStats().length - statsCount).toBeLessThan(3);
});

it('drops video up to a keyframe and keeps all audio on a congested link', async () => {
  const { receiver, proxy, startStream } = await startEngineBehindProxy();
  const stream = startStream();
  await stream.waitForLive();
  proxy.stallAfter(0);
  await waitUntil(() => stream.getStats().some((stats) => stats.droppedFrameCount > 0));
  proxy.resume();
  await stream.waitForStats(4);
  expect(await stream.stop()).toEqual(['live', 'stopped']);

  const filePath = await receiver.getReceivedFile('key');
  const packets = probePackets(filePath, 'video');
  const gapIndex = getPacketIntervals(packets).findIndex((seconds) => seconds > 1);
  expect(gapIndex).toBeGreaterThan(0);
  expect(packets[gapIndex + 1].isKeyframe).toBe(true);
  expect(getDecodeErrors(filePath)).toBe('');
  expect(getLongestInterval(filePath, 'audio')).toBeLessThan(1.5 * AAC_FRAME_SECONDS);
});

it('sends no backlog after a slow connection setup', async () => {
  const { receiver, proxy, startStream } = await startEngineBehindProxy();
  proxy.stallAfter(0);
  const stream = startStream();
  await sleep(2000);
  // The frames from before this change would be the backlog.
  stream.setFeed('preview');
  await sleep(1000);
  proxy.resume();
  await stream.waitForLive();
  await stream.stop();

  expect(new Set(decodeFeeds(await receiver.getReceivedFile('key')))).toEqual(new Set(['preview']));
});
