import { createShow, getButton, openShowScreen, test } from '../e2e/support/app-page';
import { dragOnFrame, openEditorTab } from '../e2e/support/layout-page';
import { openSampleShow } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

test('layouts of an empty show', async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Layouts');
  await captureScreen(page, 'layouts-empty');
  await getButton(page, 'New layout').click();
  await captureScreen(page, 'layout-editor-new');
  await openEditorTab(page, 'Layers');
  await getButton(page, 'Remove layer 2').click();
  await getButton(page, 'Remove layer 1').click();
  await captureScreen(page, 'layout-editor-empty');
});

test('layouts of the sample show', async ({ page }) => {
  await openSampleShow(page);
  await getButton(page, 'Picture in picture').click();
  await captureScreen(page, 'layout-buttons');
  const hasSmallPreview = await getButton(page, 'Adjust layers').isVisible();
  if (hasSmallPreview) {
    await getButton(page, 'Adjust layers').click();
  }
  await dragOnFrame(page, [0.8, 0.8], [0.8, 0.8]);
  await captureScreen(page, 'layout-on-preview');
  if (hasSmallPreview) {
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'CUT').click();

  await openShowScreen(page, 'Layouts');
  await captureScreen(page, 'layouts');
  await getButton(page, 'More for Picture in picture').click();
  await captureScreen(page, 'layout-menu');
  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Crop' }).last().click();
  await openEditorTab(page, 'Position');
  await dragOnFrame(page, [0.63, 0.79], [0.7, 0.79]);
  await page.getByLabel('Width', { exact: true }).fill('140');
  await captureScreen(page, 'layout-editor-crop');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'layout-editor-discard');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Edit Interview').click();
  await openEditorTab(page, 'Style');
  await captureScreen(page, 'layout-editor-3d');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit Quad').click();
  await captureScreen(page, 'layout-editor');
});
