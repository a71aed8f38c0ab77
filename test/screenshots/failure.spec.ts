import { createShow, getButton, openShowScreen, test } from '../e2e/support/app-page';
import { captureScreen } from './capture-screen';

test('a screen that fails on air', async ({ context }) => {
  // The `page` fixture would fail the test for the error that it causes.
  const page = await context.newPage();
  await page.goto('/?device=failing');
  await createShow(page);
  await getButton(page, 'Go live').click();
  await getButton(page, /^Output status/).waitFor();
  await page.evaluate(() => {
    ResizeObserver.prototype.observe = () => {
      throw new Error('The view failed');
    };
  });
  await openShowScreen(page, 'Settings');
  await getButton(page, 'Go back').waitFor();
  await page.clearConsoleMessages();
  await captureScreen(page, 'screen-failed');
});
