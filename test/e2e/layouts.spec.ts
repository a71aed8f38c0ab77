import type { Page } from '@playwright/test';
import {
  addColorSource,
  createShow,
  expect,
  expectProgramColor,
  getButton,
  isPhone,
  openShowScreen,
  test,
} from './support/app-page';
import { dragOnFrame, openEditorTab, readPictureColor } from './support/layout-page';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const BLACK = [0, 0, 0];

/** Opens the editor on a new layout, in which layer 1 is red and layer 2 is blue. */
async function startLayout(page: Page, presetName: string) {
  await createShow(page);
  await addColorSource(page, 'Red', '#FF0000');
  await addColorSource(page, 'Blue', '#0000FF');
  await getButton(page, 'New layout').click();
  await page.getByRole('radio', { name: presetName }).click();
}

test('check 5: a full layout takes no further layer, and its button shows a resized one', async ({
  page,
}) => {
  await startLayout(page, 'Quad');
  await openEditorTab(page, 'Layers');
  await expect(getButton(page, 'Add layer')).toBeDisabled();

  await getButton(page, 'Layer 2').click();
  await dragOnFrame(page, [0.5, 0.25], [0.2, 0.25]);
  await getButton(page, 'Save').click();

  const layoutButton = getButton(page, 'Custom');
  await expect.poll(() => readPictureColor(layoutButton, [0.3, 0.25])).toEqual(BLUE);
  expect(await readPictureColor(layoutButton, [0.1, 0.25])).toEqual(RED);
});

test('a layer is moved and cut to another source from the Switcher', async ({ page }) => {
  await startLayout(page, 'Picture in picture');
  await getButton(page, 'Save').click();
  await getButton(page, 'Picture in picture').click();
  if (isPhone(page)) {
    await getButton(page, 'Adjust layers').click();
  }
  await getButton(page, 'Layer 1: Red').click();
  await page.getByRole('radio', { name: 'Black' }).click();
  await dragOnFrame(page, [0.8, 0.8], [0.8, 0.8]);
  await dragOnFrame(page, [0.8, 0.8], [0.25, 0.25]);
  if (isPhone(page)) {
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'CUT').click();

  await expectProgramColor(page, BLUE, 0.25, 0.25);
  await expectProgramColor(page, BLACK, 0.8, 0.8);
});

test('a layout is taken by a double tap, and deleted after a long press', async ({ page }) => {
  await startLayout(page, 'Picture in picture');
  await getButton(page, 'Save').click();
  await getButton(page, 'Picture in picture').dblclick();
  await expectProgramColor(page, BLUE, 0.8, 0.8);

  await getButton(page, 'Picture in picture, on Program').hover();
  await page.mouse.down();
  await getButton(page, 'Delete').waitFor();
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete').click();
  await expectProgramColor(page, BLACK, 0.8, 0.8);
});

test('a layer is dragged behind another in the layer list', async ({ page }) => {
  await startLayout(page, 'Picture in picture');
  await openEditorTab(page, 'Layers');
  const grip = (await page.getByRole('slider', { name: 'Order of layer 2' }).boundingBox())!;
  await page.mouse.move(grip.x + 20, grip.y + 20);
  await page.mouse.down();
  await page.mouse.move(grip.x + 20, grip.y + 80, { steps: 8 });
  await page.mouse.up();

  const canvas = page.getByRole('img', { name: 'Layout canvas' });
  await expect.poll(() => readPictureColor(canvas, [0.8, 0.8])).toEqual(RED);
});

test('a link to another screen asks before it discards changes', async ({ page }) => {
  await startLayout(page, 'Quad');
  await openShowScreen(page, 'Sources');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Sources', exact: true })).toBeVisible();
});
