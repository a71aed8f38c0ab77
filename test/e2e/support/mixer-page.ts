import type { Page } from '@playwright/test';
import { getFaderPosition } from '../../../src/domain/audio/fader-taper';
import { METER_MARKS_DB } from '../../../src/domain/audio/meter-scale';
import { interpolate } from '../../../src/utils/interpolate';
import { isPhone } from './app-page';

const FADER_CAP_LENGTH = 40;

type Point = { x: number; y: number };

/** A tablet shows both banks at once. */
export async function showFaderBank(page: Page, name: 'Channels' | 'Groups') {
  if (isPhone(page)) {
    await page.getByRole('radio', { name }).click();
  }
}

export function getFader(page: Page, owner: string) {
  return page.getByRole('slider', { name: `${owner} fader`, exact: true });
}

/** Returns the start and end of a drag that takes a vertical fader from unity to `levelDb`. */
export async function getFaderDrag(page: Page, owner: string, levelDb: number) {
  const { x, y, width, height } = (await getFader(page, owner).boundingBox())!;
  const distance = (getFaderPosition(0) - getFaderPosition(levelDb)) * (height - FADER_CAP_LENGTH);
  const start = { x: x + width / 2, y: y + height / 3 };
  return { start, end: { x: start.x, y: start.y + distance } };
}

/** Reads a channel's level from the drawn length of its meter's bar. */
export async function readMeterDb(page: Page, index: number) {
  const emptyFraction = await getFader(page, `Channel ${index}`)
    .getByTestId('meter-cover')
    .evaluate((cover) => {
      const track = cover.parentElement!.getBoundingClientRect();
      return (cover.getBoundingClientRect().bottom - 1 - track.top) / track.height;
    });
  const markFractions = METER_MARKS_DB.map((_, mark) => mark / (METER_MARKS_DB.length - 1));
  return interpolate(emptyFraction, markFractions, METER_MARKS_DB);
}

export async function dragMouse(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
}
