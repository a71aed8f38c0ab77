import type { Page } from '@playwright/test';
import {
  createShow,
  expect,
  expectProgramColor,
  getButton,
  openShowScreen,
  readProgramColor,
  runDevAction,
  startAddingSource,
  test,
} from './support/app-page';
import {
  addNdiSource,
  holdControl,
  LECTERN_SENDER,
  revealPresets,
  storePreset,
  WIDE_SENDER,
} from './support/ndi-page';
import { openPanel } from './support/switcher-page';

/** Both scenes have a reddish backdrop there, and the wide shot has a dark floor below it. */
async function readBackdropRed(page: Page) {
  return (await readProgramColor(page, 0.03, 0.79))[0];
}

test('check 3: a fifth NDI source is refused with "Input limit reached (4)"', async ({ page }) => {
  await runDevAction(page, 'Pro');
  await createShow(page);
  await openShowScreen(page, 'Sources');
  for (const name of [WIDE_SENDER, LECTERN_SENDER, 'STUDIO-PC (Band)', 'STUDIO-PC (Guests)']) {
    await addNdiSource(page, name);
  }

  await startAddingSource(page, 'NDI®');

  await expect(page.getByText('Input limit reached (4)')).toBeVisible();
  await expect(page.getByText('4 of 64 sources · NDI® 4 of 4')).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Add NDI® source' })).toHaveCount(0);
});

test('check 10: a stopped sender on Program gives black and "Signal lost"', async ({ page }) => {
  await createShow(page);
  await addNdiSource(page, LECTERN_SENDER);
  await expect.poll(() => readBackdropRed(page)).toBeGreaterThan(50);

  const stopTimeMs = Date.now();
  await runDevAction(page, 'Stop sender Lectern');

  await expectProgramColor(page, [0, 0, 0], 0.03, 0.79);
  expect(Date.now() - stopTimeMs).toBeGreaterThan(1500);
  await expect(getButton(page, /^Lectern/).getByText('Signal lost')).toBeVisible();
});

test('a preset returns the camera to its shot after the pad has moved it', async ({ page }) => {
  await createShow(page);
  await addNdiSource(page, WIDE_SENDER);
  await openPanel(page, 'PTZ');
  await page.getByRole('radio', { name: 'Program' }).click();
  const pad = page.getByLabel('Pan and tilt');
  await pad.waitFor();
  await revealPresets(page);
  await storePreset(page, 1);
  expect(await readBackdropRed(page)).toBeGreaterThan(50);

  await holdControl(pad, 0.5, 0.97);
  await expect.poll(() => readBackdropRed(page)).toBeLessThan(30);
  await page.mouse.up();
  await getButton(page, 'Preset 1').click();

  await expect.poll(() => readBackdropRed(page)).toBeGreaterThan(50);
});
