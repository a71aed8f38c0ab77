import {
  createShow,
  dragTBar,
  expect,
  expectProgramColor,
  getButton,
  leaveShow,
  readProgramColor,
  test,
} from './support/app-page';
import { createTwoColorShow } from './support/switcher-page';

test('check 1: a new show opens with an empty multiview and is listed', async ({ page }) => {
  await createShow(page, 'Sunday');
  await expect(page.getByRole('button', { name: 'Add source' })).toHaveCount(4);
  await leaveShow(page);
  await page.reload();
  await expect(getButton(page, 'Open Sunday')).toBeVisible();
});

test.describe('with two colours', () => {
  test.beforeEach(({ page }) => createTwoColorShow(page));

  test('check 2: CUT swaps the tally borders', async ({ page }) => {
    await getButton(page, /^Blue/).click();
    await getButton(page, 'CUT').click();
    await expect(getButton(page, 'Blue, on Program').getByTestId('tally-border')).toHaveCSS(
      'border-color',
      'rgb(245, 51, 63)',
    );
    await expect(getButton(page, 'Red, on Preview').getByTestId('tally-border')).toHaveCSS(
      'border-color',
      'rgb(34, 197, 94)',
    );
  });

  test('check 4: the T-bar blends at half travel and swaps at the end', async ({ page }) => {
    await dragTBar(page, 0.5);
    await expectProgramColor(page, [128, 0, 128]);
    await dragTBar(page, 0.55);
    await expectProgramColor(page, [0, 0, 255]);
    await expect(getButton(page, 'Red, on Preview')).toBeVisible();
  });

  test('AUTO mixes to Preview', async ({ page }) => {
    await getButton(page, 'AUTO').click();
    await expect(getButton(page, 'Red, on Preview')).toBeVisible();
    await expectProgramColor(page, [0, 0, 255]);
  });
});

test('an imported clip reaches Program', async ({ page }) => {
  await createShow(page);
  await getButton(page, 'Add source').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Video file').click();
  await (await fileChooser).setFiles('dev/sample-show/intro.mp4');
  await expect(getButton(page, 'intro, on Program')).toBeVisible();
  // The clip's top left corner is blue.
  await expect.poll(async () => (await readProgramColor(page, 0.01, 0.01))[2]).toBeGreaterThan(200);
});
