import type { Page } from '@playwright/test';
import {
  addColorSource,
  createShow,
  getButton,
  leaveShow,
  openShowScreen,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { addNdiSource } from '../e2e/support/ndi-page';
import { captureScreen } from './capture-screen';

const LONGEST_NAME = 'Wide shot from the back of the hall, above the mixing desk 2';

async function importFile(
  page: Page,
  kind: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  await getButton(page, 'Add source').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, kind).click();
  await (await fileChooser).setFiles(file);
}

test('sources with faults', async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Sources');
  await captureScreen(page, 'sources-empty');
  await importFile(page, 'Picture file', {
    name: 'Logo.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(0),
  });
  await page.getByText(/is empty/).waitFor();
  await captureScreen(page, 'sources-import-refused');
  await getButton(page, 'Close').click();
  await addColorSource(page, LONGEST_NAME, '#1677D2');
  await importFile(page, 'Video file', 'dev/sample-show/intro.mp4');
  await getButton(page, 'More for intro').waitFor();
  await getButton(page, 'Back to Switcher').click();
  await leaveShow(page);

  await page.route('**/media/*.mp4', (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await page.getByText('Sunday').click();
  await openShowScreen(page, 'Sources');
  await page.getByText('File missing').last().waitFor();
  await captureScreen(page, 'sources-file-missing');
  await getButton(page, 'More for intro').click();
  await captureScreen(page, 'sources-file-missing-menu');
  await getButton(page, 'Close').click();
  await getButton(page, `More for ${LONGEST_NAME}`).click();
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'sources-remove');
});

test('the sample show’s sources', async ({ page }) => {
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await openShowScreen(page, 'Sources');
  await page.getByText(/ fps$/).first().waitFor();
  await captureScreen(page, 'sources-live');
  await addNdiSource(page, 'STUDIO-PC (Band)');
  await runDevAction(page, 'Free');
  await runDevAction(page, 'Stop sender Lectern');
  await page.getByText('Signal lost').last().waitFor();
  await captureScreen(page, 'sources-lost-and-pro');
});

test('the most sources', async ({ page }) => {
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await runDevAction(page, 'Fill show to its limits');
  await openShowScreen(page, 'Sources');
  await captureScreen(page, 'sources-limit');
  await getButton(page, 'Add source').click();
  await page.getByText(/up to 64 sources/).waitFor();
  await captureScreen(page, 'sources-limit-add');
});
