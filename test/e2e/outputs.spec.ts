import { createShow, expect, getButton, openShowScreen, test } from './support/app-page';

test('check 6: a stream without a key stays idle', async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Outputs');
  await getButton(page, 'Add output').click();
  await getButton(page, 'RTMP stream').click();
  await page.getByLabel('Server address').fill('rtmp://127.0.0.1/live');
  await getButton(page, 'Save').click();
  await getButton(page, 'Start RTMP stream').click();

  const card = page.getByRole('group', { name: 'RTMP stream' });
  await expect(card.getByRole('alert')).toHaveText('Add the stream key first.');
  await expect(card.getByText('Idle')).toBeVisible();
});
