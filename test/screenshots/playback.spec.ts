import {
  addColorSource,
  createShow,
  getButton,
  startAddingSource,
  test,
} from '../e2e/support/app-page';
import { startSlideServer } from '../e2e/support/slide-server';
import { openFullScreenProgram, openPanel, openSampleShow } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

test('slides and layout presets', async ({ page }) => {
  await createShow(page);
  await addColorSource(page, 'Blue', '#1677D2');
  await startAddingSource(page, 'Web page');
  await page.getByLabel('Web address').fill((await startSlideServer()).url);
  await getButton(page, 'Add').click();
  await captureScreen(page, 'console-layout-presets');

  await openPanel(page, 'Media');
  await getButton(page, 'Next slide').waitFor();
  await captureScreen(page, 'console-slides');
  await getButton(page, 'CUT').click();
  await captureScreen(page, 'console-slides-taken');
  await page.getByRole('radio', { name: 'Program' }).click();
  await captureScreen(page, 'console-slides-on-air');
});

test('the countdown of a clip', async ({ page }) => {
  await openSampleShow(page);
  await getButton(page, /^Intro/).click();
  await getButton(page, 'CUT').click();
  await page.getByText(/^−\d\d:\d\d$/).waitFor();
  await captureScreen(page, 'console-countdown');
});

test('the countdown on full-screen Program', async ({ page }) => {
  await openSampleShow(page);
  await getButton(page, /^Intro/).click();
  await getButton(page, 'CUT').click();
  await openFullScreenProgram(page);
  await captureScreen(page, 'console-countdown-full-screen');
});
