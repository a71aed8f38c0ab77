import { setTimeout as sleep } from 'node:timers/promises';
import type { Drawing } from '../../src/domain/title/drawing';
import type { Source } from '../../src/domain/source/source-schema';
import { createColorSource } from '../factories';
import { createTitleContent, createTitleSource, createWebSource } from '../graphics-factories';
import { waitUntil } from '../wait-until';
import { decodeCenterColors, runFfmpeg } from './support/media';
import { openSystemShow } from './support/system-show';

/** BT.709 limited-range luma of half-transparent red and green over blue. */
const RED_OVER_BLUE = 47.5;
const GREEN_OVER_BLUE = 102.5;
const HOLD_MS = 1000;

/** Stands in for react-native-svg: a half-transparent picture in the card's colour. */
async function writePng({ backgroundColors }: Drawing, filePath: string) {
  const filter = `color=${backgroundColors![0]}@0.5:1920x1080,format=rgba`;
  runFfmpeg(['-f', 'lavfi', '-i', filter, '-frames:v', '1', filePath]);
}

async function openShowWithKey(key: Source) {
  const show = await openSystemShow();
  show.platform.rasterizer.writePng = writePng;
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
  show.services.sources.addSource(key);
  show.stores.document
    .getState()
    .editDocument((draft) => Object.assign(draft, { dskSourceId: key.id, dskOn: true }));
  const getKeyStatus = () => show.stores.sources.getState().statuses[key.id];
  await waitUntil(getKeyStatus);

  /** Records while `direct` runs, and returns the centre's luma each time that it changes. */
  async function recordLumas(direct: () => Promise<unknown>) {
    await show.startOutput(show.recorderId);
    await sleep(HOLD_MS);
    await direct();
    await sleep(HOLD_MS);
    await show.stopOutput(show.recorderId);
    return decodeCenterColors(show.getRecordingPath())
      .map(([luma]) => luma)
      .filter((luma, index, lumas) => index === 0 || Math.abs(luma - lumas[index - 1]) > 4);
  }
  return { ...show, getKeyStatus, recordLumas };
}

it('shows no frame without the title while it is edited on air', async () => {
  const title = createTitleSource({ template: 'card', color: '#FF0000' });
  const show = await openShowWithKey(title);
  const firstStatus = show.getKeyStatus();

  const lumas = await show.recordLumas(() => {
    const content = createTitleContent({ template: 'card', color: '#00FF00' });
    show.services.sources.updateSource(title, { content });
    return waitUntil(() => show.getKeyStatus() !== firstStatus);
  });

  expect(lumas).toEqual([expect.closeTo(RED_OVER_BLUE, -1), expect.closeTo(GREEN_OVER_BLUE, -1)]);
});

it('keys a web page’s last pushed picture with its alpha', async () => {
  const page = createWebSource();
  const show = await openShowWithKey(page);
  const pixels = Buffer.alloc(64 * 36 * 4, Uint8Array.of(128, 0, 0, 128));
  show.host.pushPicture(page.id, { format: 'rgba', width: 64, height: 36, pixels, timestampUs: 0 });
  await waitUntil(() => show.getKeyStatus().status === 'live');

  expect(await show.recordLumas(() => sleep(HOLD_MS))).toEqual([expect.closeTo(RED_OVER_BLUE, -1)]);
});
