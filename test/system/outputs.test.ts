import { setTimeout as sleep } from 'node:timers/promises';
import { createSrtOutput } from '../../src/domain/output/output-schema';
import { createColorSource } from '../factories';
import { waitUntil } from '../wait-until';
import {
  decodeCenterColors,
  getDecodeErrors,
  getPacketIntervals,
  probePackets,
} from './support/media';
import { startReceiver } from './support/receiver';
import { openSystemShow } from './support/system-show';

const HOLD_MS = 1500;

async function openColorShow() {
  const show = await openSystemShow();
  show.services.sources.addSource(createColorSource({ colorA: '#FF0000' }));
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
  return show;
}

it('check 7: a stream returns after its receiver restarts, and a recording beside it loses no frame', async () => {
  const receiver = await startReceiver();
  const show = await openColorShow();
  const streamId = await show.addStream(receiver.rtmpUrl, 'key');
  await show.startOutput(show.recorderId);
  const recordingStartMs = Date.now();
  await show.startOutput(streamId);

  await receiver.kill();
  await waitUntil(() => show.getStatus(streamId).state === 'reconnecting');
  await waitUntil(() =>
    show.events.some((event) => 'errorCode' in event && event.errorCode === 'connectionRefused'),
  );
  await receiver.restart();
  await waitUntil(() => show.getStatus(streamId).state === 'live', 60_000);
  await show.stopOutput(streamId);
  const recordedSeconds = (Date.now() - recordingStartMs) / 1000;
  await show.stopOutput(show.recorderId);

  expect(getDecodeErrors(await receiver.getReceivedFile('key'))).toBe('');
  const packets = probePackets(show.getRecordingPath(), 'video');
  expect(Math.max(...getPacketIntervals(packets))).toBeCloseTo(1 / 30, 2);
  expect(packets.length / 30).toBeGreaterThan(recordedSeconds - 1);
});

it('O4: delivers a pasted address and a key with spaces around them', async () => {
  const receiver = await startReceiver({ acceptedStreamKey: 'abc' });
  const show = await openColorShow();
  const streamId = await show.addStream(` ${receiver.rtmpUrl.replace('rtmp', 'RTMP')}/ `, 'abc\n');
  await show.startOutput(streamId);
  await show.stopOutput(streamId);
  expect(decodeCenterColors(await receiver.getReceivedFile('abc')).length).toBeGreaterThan(30);
});

it('changes the matrix source of a running SRT stream', async () => {
  const receiver = await startReceiver();
  const show = await openColorShow();
  const output = { ...createSrtOutput('Stream'), url: receiver.srtUrl };
  await show.services.outputs.saveStreamOutput(output, receiver.getSrtStreamId('key'));
  await show.startOutput(output.id);
  await sleep(HOLD_MS);
  show.services.outputs.setMatrixSource(output.id, 'preview');
  await sleep(2 * HOLD_MS);
  await show.stopOutput(output.id);

  const colorNames = decodeCenterColors(await receiver.getReceivedFile('key')).map(
    ([, blueDifference, redDifference]) => (redDifference > blueDifference ? 'red' : 'blue'),
  );
  expect([colorNames[0], colorNames.at(-1)]).toEqual(['red', 'blue']);
});
