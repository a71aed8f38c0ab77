import type { Page } from '@playwright/test';
import { createShow, expect, openShowScreen, runDevAction, test } from './support/app-page';
import { dragMouse, getFader, getFaderDrag } from './support/mixer-page';

async function raiseFader(page: Page, name: string, gainDb: number) {
  const { start, end } = await getFaderDrag(page, name, gainDb);
  await dragMouse(page, start, end);
}

test('the limiter light comes on when the mix exceeds -1 dBFS', async ({ page }) => {
  await createShow(page);
  // The interface's two tones take channels 1 and 2, and each is at -15 dBFS after its pan.
  await runDevAction(page, 'Plug in USB audio');
  await openShowScreen(page, 'Mixer');
  const limiterLight = getFader(page, 'Master').getByTestId('clip-light').first();
  await expect(limiterLight).toHaveCSS('opacity', '0');

  await raiseFader(page, 'Master', 10);

  await expect(limiterLight).toHaveCSS('opacity', '1');
});
