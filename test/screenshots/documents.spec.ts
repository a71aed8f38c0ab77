import type { Page } from '@playwright/test';
import { getDocumentPath } from '../../src/services/library/storage-paths';
import {
  createShow,
  expect,
  getButton,
  leaveShow,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { blockServer, openHomeTab, signIn } from '../e2e/support/sign-in';
import { captureScreen } from './capture-screen';

const FILE_SYSTEM_PATH = '/dev/file-system';
const LONGEST_NAME = 'Winter concert in the town hall, second night, with guests';

async function writeShowFile(page: Page, documentId: string, text: string) {
  const deviceId = await page.evaluate(() => localStorage.getItem('deviceId'));
  await page.request.post(FILE_SYSTEM_PATH, {
    data: {
      deviceId,
      method: 'writeTextAtomically',
      parameters: [getDocumentPath(documentId), text],
    },
  });
}

async function selectMenuItem(page: Page, showName: string, label: string) {
  await getButton(page, `More for ${showName}`).click();
  await getButton(page, label).click();
}

test('no shows', async ({ page }) => {
  await getButton(page, 'New show').waitFor();
  await captureScreen(page, 'documents-empty');
  await getButton(page, 'New show').click();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'documents-new-invalid');
});

test('loading and failing to load', async ({ page }) => {
  await page.route(FILE_SYSTEM_PATH, () => undefined);
  await page.reload();
  await page.getByLabel('Loading your shows').waitFor();
  await captureScreen(page, 'documents-loading');
  await page.route(FILE_SYSTEM_PATH, (route) => route.fulfill({ json: { errorMessage: 'EIO' } }));
  await page.reload();
  await page.getByText('Your shows couldn’t be read').waitFor();
  await captureScreen(page, 'documents-load-failed');
});

test('several shows', async ({ page }) => {
  await createShow(page, LONGEST_NAME);
  await runDevAction(page, 'Load sample show');
  await leaveShow(page);
  await selectMenuItem(page, 'Sunday', 'Duplicate');
  await getButton(page, 'Open Sunday copy').waitFor();
  await captureScreen(page, 'documents');
  await page.getByLabel('Search').fill('winter');
  await getButton(page, `More for ${LONGEST_NAME}`).click();
  await captureScreen(page, 'documents-menu');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'documents-rename');
  await getButton(page, 'Close').click();
  await page.getByLabel('Search').fill('Easter');
  await captureScreen(page, 'documents-no-results');
});

test('unreadable files', async ({ page }) => {
  await createShow(page);
  await leaveShow(page);
  await writeShowFile(page, 'damaged', '{');
  await writeShowFile(page, 'newer', '{"formatVersion":2}');
  await page.reload();
  await page.getByText('One show file is damaged').waitFor();
  await captureScreen(page, 'documents-unreadable');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'documents-delete-damaged');
});

test('backup status', async ({ page }) => {
  await signIn(page);
  const unblockServer = await blockServer(page);
  await page.reload();
  await page.getByText('Your backups can’t be reached').waitFor();
  await captureScreen(page, 'documents-restore-failed');
  await unblockServer();
  await page.reload();
  await openHomeTab(page, 'Documents');
  await runDevAction(page, 'Load sample show');
  await leaveShow(page);
  await expect(getButton(page, 'Sunday: Backed up')).toBeVisible();
  await blockServer(page);
  await createShow(page, LONGEST_NAME);
  await leaveShow(page);
  await getButton(page, `${LONGEST_NAME}: Waiting for backup`).waitFor();
  await captureScreen(page, 'documents-backup-waiting');
  await getButton(page, `${LONGEST_NAME}: Waiting for backup`).click();
  await captureScreen(page, 'documents-backup-details');
  await getButton(page, 'Close').click();
  await selectMenuItem(page, LONGEST_NAME, 'Delete');
  await captureScreen(page, 'documents-delete');
});
