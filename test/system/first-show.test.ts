import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createColorSource } from '../factories';
import { waitUntil } from '../wait-until';
import { createTemporaryDirectory } from './support/cleanup';
import {
  decodeCenterColors,
  decodeLeftChannel,
  probeFrameTimes,
  probeStreams,
  runFfmpeg,
} from './support/media';
import { startReceiver } from './support/receiver';
import { openSystemShow } from './support/system-show';

/** BT.709 limited-range code values. */
const COLORS = {
  red: [63, 102, 240],
  blend: [47.5, 171, 179],
  blue: [32, 240, 118],
  white: [235, 128, 128],
};
const HOLD_MS = 1000;

function nameColor(color: number[]) {
  const match = Object.entries(COLORS).find(([, expected]) =>
    expected.every((value, index) => Math.abs(value - color[index]) <= 2),
  );
  return match?.[0] ?? color.join();
}

function listScenes(filePath: string) {
  return decodeCenterColors(filePath)
    .map(nameColor)
    .filter((name, index, names) => name !== names[index - 1]);
}

/** A red clip that turns white after 1 s, when its tone starts. */
function generateFlashClip() {
  const filePath = path.join(createTemporaryDirectory(), 'flash.mp4');
  runFfmpeg([
    ...[
      '-f',
      'lavfi',
      '-i',
      "color=red:640x360:r=30:d=4,drawbox=c=white:t=fill:enable='gte(n,30)'",
    ],
    ...['-f', 'lavfi', '-i', "aevalsrc='0.5*sin(2*PI*1000*t)*gte(t,1)':s=48000:d=4"],
    filePath,
  ]);
  return filePath;
}

/** Streams and records while `direct` runs, and returns both files. */
async function broadcast(
  show: Awaited<ReturnType<typeof openSystemShow>>,
  direct: () => Promise<unknown>,
) {
  const receiver = await startReceiver();
  const streamId = await show.addStream(receiver.rtmpUrl, 'key');
  await Promise.all([show.startOutput(streamId), show.startOutput(show.recorderId)]);
  await sleep(HOLD_MS);
  await direct();
  await sleep(HOLD_MS);
  await Promise.all([show.stopOutput(streamId), show.stopOutput(show.recorderId)]);
  return [await receiver.getReceivedFile('key'), show.getRecordingPath()];
}

async function openColorShow() {
  const show = await openSystemShow();
  show.services.sources.addSource(createColorSource({ colorA: '#FF0000' }));
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
  return show;
}

it('streams and records a clip, a 50/50 blend and then a colour', async () => {
  const clipPath = path.join(createTemporaryDirectory(), 'red.mp4');
  runFfmpeg(['-f', 'lavfi', '-i', 'color=red:640x360:d=1', clipPath]);
  const show = await openSystemShow();
  await show.addClip(clipPath);
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));

  const filePaths = await broadcast(show, async () => {
    show.stores.switcher.getState().moveTBar(0.5);
    await sleep(HOLD_MS);
    show.stores.switcher.getState().moveTBar(1);
  });

  expect(filePaths.map(listScenes)).toEqual([
    ['red', 'blend', 'blue'],
    ['red', 'blend', 'blue'],
  ]);
});

it('keeps audio within one frame of video', async () => {
  const show = await openSystemShow();
  show.services.sources.addSource(createColorSource());
  await show.addClip(generateFlashClip());

  const filePaths = await broadcast(show, async () => {
    show.stores.switcher.getState().cut();
    await sleep(2 * HOLD_MS);
  });

  for (const filePath of filePaths) {
    const flashIndex = decodeCenterColors(filePath).map(nameColor).indexOf('white');
    const flashSeconds = probeFrameTimes(filePath)[flashIndex];
    const toneSeconds =
      decodeLeftChannel(filePath).findIndex((sample) => Math.abs(sample) > 0.1) / 48_000;
    expect(Math.abs(toneSeconds - flashSeconds)).toBeLessThan(1 / 30);
  }
});

it('S2: shows what the state says after 50 alternating presses of AUTO and CUT', async () => {
  const show = await openColorShow();
  const { startAuto, cut } = show.stores.switcher.getState();
  show.stores.document.getState().editDocument((draft) => (draft.transition.durationMs = 5000));
  await show.startOutput(show.recorderId);
  for (let pressIndex = 0; pressIndex < 50; pressIndex += 1) {
    (pressIndex % 2 === 0 ? startAuto : cut)();
    await sleep(40);
  }
  await sleep(HOLD_MS);
  await show.stopOutput(show.recorderId);

  expect(show.getDocument().programSourceId).toBe(show.getDocument().sources[1].id);
  expect(listScenes(show.getRecordingPath()).at(-1)).toBe('blue');
});

it('O5: leaves a playable recording that misses at most 1 s when the engine is killed', async () => {
  const show = await openColorShow();
  await show.startOutput(show.recorderId);
  await sleep(10_000);
  show.host.process.kill('SIGKILL');
  await once(show.host.process, 'exit');

  expect(Number(probeStreams(show.getRecordingPath()).video.nb_read_frames)).toBeGreaterThanOrEqual(
    9 * 30,
  );
});

it('O6: streams a silent audio track from a show without sound', async () => {
  const [streamPath] = await broadcast(await openColorShow(), async () => undefined);
  const samples = decodeLeftChannel(streamPath);
  expect(samples.length).toBeGreaterThan(48_000);
  expect(samples.every((sample) => sample === 0)).toBe(true);
});

it('completes AUTO on the engine’s clock', async () => {
  const show = await openColorShow();
  show.stores.switcher.getState().startAuto();
  await waitUntil(() => show.stores.switcher.getState().transition === null);
  expect(show.getDocument().programSourceId).toBe(show.getDocument().sources[1].id);
});
