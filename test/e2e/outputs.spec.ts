import {
  createShow,
  expect,
  getButton,
  openShowScreen,
  runDevAction,
  test,
} from './support/app-page';
import {
  addStream,
  getOutputCard,
  getOutputSummary,
  startAddingOutput,
} from './support/output-steps';

const SERVER_ADDRESS = { 'Server address': 'rtmp://127.0.0.1/live' };

test.beforeEach(async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Outputs');
});

test('check 6: a stream without a key stays idle', async ({ page }) => {
  await addStream(page, 'RTMP stream', SERVER_ADDRESS);
  await getButton(page, 'Start RTMP stream').click();

  const card = getOutputCard(page, 'RTMP stream');
  await expect(card.getByRole('alert')).toHaveText('Add the stream key first.');
  await expect(card.getByText('Idle')).toBeVisible();
});

test('check 7: a stream reconnects when the network returns', async ({ page }) => {
  await addStream(page, 'RTMP stream', { ...SERVER_ADDRESS, 'Stream key': 'key' });
  await getButton(page, 'Start RTMP stream').click();
  const card = getOutputCard(page, 'RTMP stream');
  await expect(card.getByText('Live', { exact: true })).toBeVisible();

  await runDevAction(page, 'Cut network');
  await expect(card.getByText('Reconnecting')).toBeVisible();
  await expect(getOutputSummary(page)).toHaveText(/RETRYING/);

  await runDevAction(page, 'Restore network');
  await expect(card.getByText('Live', { exact: true })).toBeVisible();
  await expect(getOutputSummary(page)).toHaveText(/LIVE/);
});

test('a recording warns on low disk, then stops and is kept', async ({ page }) => {
  await getButton(page, 'Go live').click();
  await runDevAction(page, '800 MB free');
  await expect(getOutputSummary(page)).toHaveAccessibleName(/REC, Low storage/);

  await runDevAction(page, '150 MB free');
  await expect(getOutputCard(page, 'Recording').getByRole('alert')).toHaveText(/has been kept/);
  await expect(getButton(page, /^Share Sunday .*\.mp4$/)).toBeVisible();
});

test('HDMI needs a display, and resumes when it is plugged in again', async ({ page }) => {
  await startAddingOutput(page, 'HDMI');
  const card = getOutputCard(page, 'HDMI');
  const picture = page.getByRole('img', { name: 'External display' }).locator('canvas');
  await expect(card.getByText('Not available')).toBeVisible();
  await expect(getButton(page, 'Start HDMI')).toBeDisabled();

  await runDevAction(page, 'Plug in display');
  await getButton(page, 'Start HDMI').click();
  await expect(picture).toHaveAttribute('data-feed', 'output:program');

  await runDevAction(page, 'Unplug display');
  await expect(card.getByText('Not available')).toBeVisible();
  await runDevAction(page, 'Plug in display');
  await expect(picture).toHaveAttribute('data-feed', 'output:program');
});

test('"Resume show" restarts what ran before a crash', async ({ page }) => {
  await getButton(page, 'Go live').click();
  await expect(getOutputSummary(page)).toHaveText(/REC/);
  await page.reload();
  await getButton(page, 'Resume show').click();
  await expect(getOutputSummary(page)).toHaveText(/REC/);
});
