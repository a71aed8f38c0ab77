import { createShow, getButton, isPhone, test } from '../e2e/support/app-page';
import { captureScreen } from './capture-screen';

test('a screen that fails on air', async ({ context }) => {
  // The `page` fixture would fail the test for the error that it causes.
  const page = await context.newPage();
  await page.goto('/?device=failing');
  await createShow(page);
  await getButton(page, 'Go live').click();
  await getButton(page, /^Output status/).waitFor();
  if (isPhone(page)) {
    await getButton(page, 'Show menu').click();
    await getButton(page, 'Close').waitFor();
  }
  // Every view with `onLayout` that mounts from here on throws.
  await page.evaluate(() => {
    ResizeObserver.prototype.observe = () => {
      throw new Error('The view failed');
    };
  });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Go back').waitFor();
  await page.clearConsoleMessages();
  await captureScreen(page, 'screen-failed');
});
