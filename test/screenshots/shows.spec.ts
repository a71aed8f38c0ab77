import { createShow, getButton, openShowScreen, runDevAction, test } from '../e2e/support/app-page';
import { captureScreen } from './capture-screen';

test('a first show', async ({ page }) => {
  await createShow(page);
  await captureScreen(page, 'switcher-empty');
  await getButton(page, 'Add source').click();
  await captureScreen(page, 'add-source');
  await getButton(page, 'Colour').click();
  await page.getByRole('radio', { name: 'Gradient' }).click();
  await captureScreen(page, 'add-colour');
});

test('the sample show', async ({ page }) => {
  await createShow(page, 'Winter concert in the town hall, second night, with guests');
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await captureScreen(page, 'switcher');
  await openShowScreen(page, 'Sources');
  await captureScreen(page, 'sources');
  await getButton(page, 'More for Intro').click();
  await captureScreen(page, 'source-menu');
});
