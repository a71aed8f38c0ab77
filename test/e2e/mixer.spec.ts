import type { Page } from '@playwright/test';
import {
  createShow,
  expect,
  getButton,
  openShowScreen,
  runDevAction,
  test,
} from './support/app-page';
import {
  dragMouse,
  getFader,
  getFaderDrag,
  readMeterDb,
  showFaderBank,
} from './support/mixer-page';

/** The level of the simulated interface's tones. */
const TONE_DB = -12.04;

/** The interface's first two inputs take channels 1 and 2 by themselves. */
async function openMixerWithUsb(page: Page) {
  await createShow(page);
  await runDevAction(page, 'Plug in USB audio');
  await openShowScreen(page, 'Mixer');
}

async function addInput(page: Page, index: number, name: string) {
  await getButton(page, `Add an input to channel ${index}`).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

/** A positive `distance` is downwards. */
async function dragKnob(page: Page, name: string, distance: number) {
  const { x, y } = (await page.getByRole('slider', { name, exact: true }).boundingBox())!;
  await dragMouse(page, { x: x + 20, y: y + 20 }, { x: x + 20, y: y + 20 + distance });
}

async function expectMeter(page: Page, index: number, expectedDb: number) {
  await expect.poll(() => readMeterDb(page, index)).toBeCloseTo(expectedDb, 0);
}

test('check 11: lowering a group by 6 dB lowers its three meters by 6 dB', async ({ page }) => {
  await openMixerWithUsb(page);
  await addInput(page, 3, 'USB 3');
  await addInput(page, 4, 'USB 4');
  for (const index of [1, 2, 3, 4]) {
    await expectMeter(page, index, TONE_DB);
  }
  await showFaderBank(page, 'Groups');
  await getButton(page, 'New group').click();
  await page.getByLabel('Name', { exact: true }).fill('Speech');
  for (const index of [1, 2, 3]) {
    await page.getByRole('checkbox', { name: `USB ${index}` }).click();
  }
  await getButton(page, 'Create').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const { start, end } = await getFaderDrag(page, 'Group Speech', -6);
  await dragMouse(page, start, end);

  await showFaderBank(page, 'Channels');
  for (const index of [1, 2, 3]) {
    await expectMeter(page, index, TONE_DB - 6);
  }
  await expectMeter(page, 4, TONE_DB);
});

test('three fingers move three faders at once', async ({ page }) => {
  await openMixerWithUsb(page);
  const moves = [
    { owner: 'Channel 1', levelDb: -10, expectedText: /^−(9\.9|10\.\d) dB$/ },
    { owner: 'Channel 2', levelDb: 5.5, expectedText: /^\+5\.\d dB$/ },
    { owner: 'Master', levelDb: -4.5, expectedText: /^−4\.\d dB$/ },
  ];
  const drags = await Promise.all(
    moves.map(({ owner, levelDb }) => getFaderDrag(page, owner, levelDb)),
  );
  const session = await page.context().newCDPSession(page);
  const touchAt = (type: 'touchStart' | 'touchMove', progress: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: drags.map(({ start, end }, id) => ({
        id,
        x: start.x,
        y: start.y + (end.y - start.y) * progress,
      })),
    });

  await touchAt('touchStart', 0);
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await touchAt('touchMove', progress);
  }

  for (const { owner, expectedText } of moves) {
    await expect(getFader(page, owner)).toHaveAttribute('aria-valuetext', expectedText);
  }
});

test('a touch on a fader’s track does not move it', async ({ page }) => {
  await openMixerWithUsb(page);

  await getFader(page, 'Channel 1').click();

  await expect(getFader(page, 'Channel 1')).toHaveAttribute('aria-valuetext', '0.0 dB');
});

test('a double tap resets an equalizer band', async ({ page }) => {
  await openMixerWithUsb(page);
  const knob = page.getByRole('slider', { name: 'Low', exact: true });
  await dragKnob(page, 'Low', 60);
  await expect(knob).toHaveAttribute('aria-valuetext', '−6.0');

  await knob.dblclick();

  await expect(knob).toHaveAttribute('aria-valuetext', '0.0');
});

test('muting a channel on the Audio panel shows on the mixer', async ({ page }) => {
  await createShow(page);
  await runDevAction(page, 'Plug in USB audio');
  await page.getByRole('tab', { name: 'Audio' }).click();

  await page.getByRole('switch', { name: 'Mute channel 1' }).click();
  await getButton(page, 'Open the mixer').click();

  await expectMeter(page, 2, TONE_DB);
  await expectMeter(page, 1, -48);
});

test('the clip light comes on when a channel exceeds full scale', async ({ page }) => {
  await openMixerWithUsb(page);
  const clipLight = getFader(page, 'Channel 1').getByTestId('clip-light');
  // With the master at unity, the +10 dB cap would keep the tone below full scale.
  const { start, end } = await getFaderDrag(page, 'Master', -10);
  await dragMouse(page, start, end);
  await expect(clipLight).toHaveCSS('opacity', '0');

  await dragKnob(page, 'Gain', -100);

  await expect(clipLight).toHaveCSS('opacity', '1');
});
