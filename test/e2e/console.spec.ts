import type { Page } from '@playwright/test';
import {
  createShow,
  dragTBar,
  expect,
  expectProgramColor,
  getButton,
  isPhone,
  runDevAction,
  test,
} from './support/app-page';
import {
  createTwoColorShow,
  openPanel,
  selectTransition,
  setTileCount,
} from './support/switcher-page';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const WIPE_CLIP_COLOR = [16, 27, 51];

test.describe('with two colours', () => {
  test.beforeEach(({ page }) => createTwoColorShow(page));

  test('a wipe at half travel splits the picture', async ({ page }) => {
    await selectTransition(page, 'Wipe');
    await dragTBar(page, 0.5);
    await expectProgramColor(page, BLUE, 0.45);
    await expectProgramColor(page, RED, 0.55);
  });

  test('a circle at half travel is round and centred', async ({ page }) => {
    await selectTransition(page, 'Circle');
    await dragTBar(page, 0.5);
    // The radius is 0.287 of the width, which is 0.51 of the height.
    await expectProgramColor(page, BLUE, 0.25, 0.5);
    await expectProgramColor(page, RED, 0.18, 0.5);
    await expectProgramColor(page, BLUE, 0.5, 0.02);
    await expectProgramColor(page, RED, 0.25, 0.1);
  });

  test('a video wipe covers the picture from the left', async ({ page }) => {
    await runDevAction(page, 'Add wipe clip');
    await selectTransition(page, 'Video');
    await dragTBar(page, 0.2);
    await expectProgramColor(page, WIPE_CLIP_COLOR, 0.05);
    await expectProgramColor(page, RED, 0.9);
  });

  test('DSK asks for a source, and then keys it', async ({ page }) => {
    await getButton(page, 'DSK OFF').click();
    await page.getByRole('radio', { name: 'Blue' }).click();
    await getButton(page, 'DSK OFF').click();
    await expectProgramColor(page, BLUE);
  });

  test('turning the device keeps a part-moved T-bar', async ({ page }) => {
    await dragTBar(page, 0.5);
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
    await expect(page.getByRole('slider', { name: 'T-bar' })).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
    await expectProgramColor(page, [128, 0, 128]);
  });

  test('fade to black ends on black', async ({ page }) => {
    await getButton(page, 'Fade to black').click();
    await expectProgramColor(page, [0, 0, 0]);
  });
});

/** Circles clockwise around the jog wheel from its top, at less than 60 degrees a second. */
async function turnJogWheelSlowly(page: Page, totalDegrees: number) {
  const box = (await page.getByRole('slider', { name: 'Jog wheel' }).boundingBox())!;
  for (let degrees = 0; degrees <= totalDegrees; degrees += 3) {
    const radians = (degrees * Math.PI) / 180;
    await page.mouse.move(
      box.x + box.width * (0.5 + 0.4 * Math.sin(radians)),
      box.y + box.height * (0.5 - 0.4 * Math.cos(radians)),
    );
    if (degrees === 0) {
      await page.mouse.down();
    }
    await page.waitForTimeout(50);
  }
  await page.mouse.up();
}

test('a slow turn of the jog wheel moves one frame a tick', async ({ page }) => {
  await runDevAction(page, 'Load sample show');
  await getButton(page, /^Intro/).click();
  await openPanel(page, 'Media');
  await turnJogWheelSlowly(page, 33);
  await expect(page.getByRole('slider', { name: 'Jog wheel' })).toContainText('00:00:00:05');
});

test('the live controls stay in view with nine tiles on a small screen', async ({ page }) => {
  await page.setViewportSize(
    isPhone(page) ? { width: 375, height: 667 } : { width: 1024, height: 768 },
  );
  await createShow(page);
  await setTileCount(page, 9);
  await openPanel(page, 'Media');
  for (const control of [
    ...['CUT', 'AUTO', 'DSK OFF'].map((name) => getButton(page, name)),
    page.getByRole('slider', { name: 'T-bar' }),
    page.getByRole('tablist'),
    page.getByRole('img', { name: /^Program monitor/ }),
  ]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
});
