import type { Destination } from '../../../src/domain/engine/output-protocol';
import { waitUntil } from '../../wait-until';
import { getDecodeErrors, getPacketIntervals, probePackets, probeStreams } from '../support/media';
import { startReceiver, type Receiver } from '../support/receiver';
import { startTcpProxy } from '../support/tcp-proxy';
import {
  createRtmpDestination,
  createSrtDestination,
  decodeFeeds,
  PASSPHRASE,
  startOutputEngine,
  VIDEO_BITRATE_KBPS,
} from './output-engine';

it.each<[string, (receiver: Receiver) => Destination]>([
  ['RTMP', (receiver) => createRtmpDestination(receiver.rtmpUrl)],
  ['RTMPS', (receiver) => createRtmpDestination(receiver.rtmpsUrl)],
  ['encrypted SRT', (receiver) => createSrtDestination(receiver, PASSPHRASE)],
])('delivers Program over %s with the configured encoding', async (_, createDestination) => {
  const receiver = await startReceiver({ srtPassphrase: PASSPHRASE });
  const engine = await startOutputEngine(receiver.caFilePath);
  const stream = engine.startRun('stream', createDestination(receiver));
  await waitUntil(() => stream.getStats().some((stats) => stats.writtenByteCount > 1_500_000));
  expect(await stream.stop()).toEqual(['live', 'stopped']);

  const filePath = await receiver.getReceivedFile('key');
  expect(getDecodeErrors(filePath)).toBe('');
  expect(new Set(decodeFeeds(filePath))).toEqual(new Set(['program']));
  expect(probeStreams(filePath)).toMatchObject({
    video: { codec_name: 'h264', width: 640, height: 360 },
    audio: { codec_name: 'aac', sample_rate: '48000', channels: 2 },
  });

  const packets = probePackets(filePath, 'video');
  const keyframeIntervals = getPacketIntervals(packets.filter((packet) => packet.isKeyframe));
  expect(new Set(keyframeIntervals.map((seconds) => seconds.toFixed(1)))).toEqual(new Set(['2.0']));

  const byteCount = packets.reduce((sum, packet) => sum + packet.byteCount, 0);
  const durationSeconds = packets[packets.length - 1].timeSeconds - packets[0].timeSeconds;
  const bitrateKbps = (byteCount * 8) / 1000 / durationSeconds;
  expect(Math.abs(bitrateKbps / VIDEO_BITRATE_KBPS - 1)).toBeLessThan(0.15);
});

it('reports the bitrate that it sends', async () => {
  const receiver = await startReceiver();
  const stream = (await startOutputEngine()).startRun(
    'stream',
    createRtmpDestination(receiver.rtmpUrl),
  );
  await stream.waitForStats(6);

  const stats = stream.getStats();
  const meanKbps = stats.reduce((sum, { bitrateKbps }) => sum + bitrateKbps, 0) / stats.length;
  expect(Math.abs(meanKbps / VIDEO_BITRATE_KBPS - 1)).toBeLessThan(0.25);
});

it('changes the feed of a live stream without reconnecting', async () => {
  const receiver = await startReceiver();
  const engine = await startOutputEngine();
  const stream = engine.startRun('stream', createRtmpDestination(receiver.rtmpUrl));
  await stream.waitForLive();
  stream.setFeed('preview');
  await stream.waitForStats(2);
  await stream.stop();

  const filePath = await receiver.getReceivedFile('key');
  expect(getDecodeErrors(filePath)).toBe('');
  expect(decodeFeeds(filePath).join(' ')).toMatch(/^(program )+(preview ?)+$/);
});

it.each(['abc?token=1&b=2', 'a/b/c', 'a+b%20c%', 'clip.mp4'])(
  'O4: delivers the RTMP key %s intact',
  async (streamKey) => {
    const proxy = await startTcpProxy((await startReceiver()).rtmpPort);
    const engine = await startOutputEngine();
    engine.startRun(
      'stream',
      createRtmpDestination(`RTMP://127.0.0.1:${proxy.port}/live/`, streamKey),
    );
    await waitUntil(() => proxy.getSentBytes().includes('publish'));

    const encodeAmfString = (text: string) => `\x02\0${String.fromCharCode(text.length)}${text}`;
    const [connectText, publishText] = proxy.getSentBytes().toString('latin1').split('publish');
    expect(connectText).toContain(`app${encodeAmfString('live')}`);
    expect(publishText).toContain(encodeAmfString(streamKey));
  },
);

it('O4: delivers an SRT stream id in access control syntax intact', async () => {
  const receiver = await startReceiver({ acceptedStreamKey: 'a' });
  const stream = (await startOutputEngine()).startRun('stream', {
    kind: 'srt',
    url: `${receiver.srtUrl}?streamid=ignored&mode=listener`,
    streamId: '#!::r=live/a,m=publish',
    passphrase: null,
    latencyMs: 120,
  });
  await stream.waitForStats(2);
  await stream.stop();

  expect(decodeFeeds(await receiver.getReceivedFile('a'))).toContain('program');
});
