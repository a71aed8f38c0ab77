import path from 'node:path';
import { runAction } from '../../src/services/actions/action-table';
import { selectTransitionType } from '../../src/services/actions/select-transition';
import { requestEngine } from '../../src/services/engine/request-engine';
import { controlSelectedClip } from '../../src/services/source/clip-control';
import { createId } from '../../src/utils/create-id';
import { createColorSource } from '../factories';
import { waitUntil } from '../wait-until';
import { createTemporaryDirectory } from './support/cleanup';
import { runFfmpeg } from './support/media';
import { openSystemShow } from './support/system-show';

type Show = Awaited<ReturnType<typeof openSystemShow>>;

const CAPTURE_TIMEOUT_MS = 30_000;
/** By whether red, green and blue are above half. */
const COLOR_NAMES: Record<string, string> = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '111': 'white',
};

/** Returns the colour's name at the middle of each eighth of the feed's width, at half height. */
async function readColors({ platform }: Show, feed: string) {
  const filePath = path.join(createTemporaryDirectory(), 'frame.jpg');
  const command = {
    type: 'captureThumbnail',
    requestId: createId(),
    feed,
    path: filePath,
  } as const;
  await requestEngine(platform.engine, command, 'thumbnailCaptured', CAPTURE_TIMEOUT_MS);
  const options = '-vf format=rgb24,scale=8:1:flags=neighbor -f rawvideo -';
  const bits = [...runFfmpeg(['-i', filePath, ...options.split(' ')])].map((value) =>
    Number(value > 127),
  );
  return Array.from(
    { length: 8 },
    (_, index) => COLOR_NAMES[bits.slice(index * 3, index * 3 + 3).join('')],
  );
}

/** Waits until the feed shows runs of colours, each with its width in eighths. */
async function expectColors(show: Show, feed: string, ...runs: [string, number][]) {
  const expectedColors = runs.flatMap(([name, width]) => Array(width).fill(name));
  await waitUntil(
    async () => (await readColors(show, feed)).join() === expectedColors.join(),
  ).catch(() => undefined);
  expect(await readColors(show, feed)).toEqual(expectedColors);
}

function generateFile(fileName: string, filter: string, options: string) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  runFfmpeg(['-f', 'lavfi', '-i', filter, ...options.split(' '), filePath]);
  return filePath;
}

/** Green on the left quarter and transparent elsewhere. */
const GREEN_BAR_FILTER = 'color=lime:160x360:r=30:d=1,format=rgba,pad=640:360:color=black@0';

async function openColorShow() {
  const show = await openSystemShow();
  show.services.sources.addSource(createColorSource({ colorA: '#FF0000' }));
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
  return show;
}

it('follows the T-bar with a wipe, and finishes it with AUTO', async () => {
  const show = await openColorShow();
  selectTransitionType(show.stores, 'wipe');
  show.stores.switcher.getState().moveTBar(0.25);
  await expectColors(show, 'program', ['blue', 2], ['red', 6]);

  runAction(show, 'auto');
  await waitUntil(() => show.stores.switcher.getState().transition === null);
  await expectColors(show, 'program', ['blue', 8]);
});

it('switches under a video wipe at its midpoint', async () => {
  const show = await openColorShow();
  await show.addClip(generateFile('wipe.mov', GREEN_BAR_FILTER, '-c:v qtrle'));
  selectTransitionType(show.stores, 'videoWipe');
  show.stores.switcher.getState().moveTBar(0.4);
  await expectColors(show, 'program', ['green', 2], ['red', 6]);
  show.stores.switcher.getState().moveTBar(0.6);
  await expectColors(show, 'program', ['green', 2], ['blue', 6]);
});

it('keys a picture with alpha over Program, and not over Clean Program', async () => {
  const show = await openColorShow();
  const uri = generateFile('key.png', GREEN_BAR_FILTER, '-frames:v 1');
  const keySourceId = await show.services.sources.addFileSource('image', { name: 'key.png', uri });
  show.stores.document.getState().editDocument((draft) => (draft.dskSourceId = keySourceId));
  runAction(show, 'toggleKey');
  await expectColors(show, 'program', ['green', 2], ['red', 6]);
  await expectColors(show, 'cleanProgram', ['red', 8]);
});

it('steps the clip on Preview by single frames in both directions', async () => {
  const show = await openColorShow();
  const filter = "color=blue:640x360:r=30:d=6,drawbox=c=white:t=fill:enable='eq(n,136)'";
  show.stores.switcher
    .getState()
    .selectPreview(await show.addClip(generateFile('flash.mp4', filter, '-g 250')));

  controlSelectedClip(show, { action: 'seek', positionUs: Math.round((137.5 / 30) * 1_000_000) });
  runAction(show, 'stepBackward');
  await expectColors(show, 'preview', ['white', 8]);
  runAction(show, 'stepForward');
  await expectColors(show, 'preview', ['blue', 8]);
});
