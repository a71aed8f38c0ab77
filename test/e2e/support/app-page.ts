import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';

export function isConsoleFault(message: ConsoleMessage) {
  // The browser logs every refused request, such as a wrong sign-in code, by itself.
  const isRefusedRequest = /^(Failed to load resource|WebSocket connection)/.test(message.text());
  const isUnknownClassName = message.text().includes('unknown or invalid utility');
  return (message.type() === 'error' && !isRefusedRequest) || isUnknownClassName;
}

/** `page` starts on a fresh install, and the test fails on an uncaught error or a logged one. */
export const test = baseTest.extend({
  baseURL: ({ browserName: _browserName }, provide) => provide(process.env.PREVIEW_ORIGIN),
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (isConsoleFault(message)) {
        errors.push(message.text());
      }
    });
    await page.goto('/');
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export function isPhone(page: Page) {
  const { width, height } = page.viewportSize()!;
  return Math.min(width, height) < 600;
}

/** Finds the button in the topmost sheet, or on the screen if no sheet is open. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function runDevAction(page: Page, label: string) {
  await page.getByLabel('Dev menu').dispatchEvent('click');
  await page.locator('.dev-menu').getByText(label, { exact: true }).dispatchEvent('click');
  await expect(page.locator('.dev-menu [role=menu]')).toHaveCount(0);
}

export async function createShow(page: Page, name = 'Sunday') {
  await getButton(page, 'New show').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Create').click();
  await expect(getButton(page, 'CUT')).toBeVisible();
}

export async function leaveShow(page: Page) {
  await getButton(page, 'Leave show').click();
  await getButton(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
}

export async function openShowScreen(page: Page, name: string) {
  if (isPhone(page)) {
    await getButton(page, 'Show menu').click();
  }
  await getButton(page, name).click();
}

export async function startAddingSource(page: Page, kind: string) {
  await getButton(page, 'Add source').click();
  await getButton(page, kind).click();
}

export async function addColorSource(page: Page, name: string, color: string) {
  await startAddingSource(page, 'Colour');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Hex colour').fill(color);
  await getButton(page, 'Add').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Returns the red, green and blue of Program at fractions of its size. */
export function readProgramColor(page: Page, x = 0.5, y = 0.5) {
  return page
    .locator('canvas[data-feed=program]:visible')
    .first()
    .evaluate(
      (canvas: HTMLCanvasElement, point) => [
        ...canvas
          .getContext('2d')!
          .getImageData(canvas.width * point.x, canvas.height * point.y, 1, 1)
          .data.slice(0, 3),
      ],
      { x, y },
    );
}

export async function expectProgramColor(page: Page, expectedColor: number[], x = 0.5, y = 0.5) {
  const getLargestError = async () =>
    Math.max(
      ...(await readProgramColor(page, x, y)).map((value, index) =>
        Math.abs(value - expectedColor[index]),
      ),
    );
  await expect.poll(getLargestError).toBeLessThanOrEqual(4);
}

/** Drags the T-bar by a fraction of its travel, and releases it. */
export async function dragTBar(page: Page, fraction: number) {
  const box = (await page.getByRole('slider', { name: 'T-bar' }).boundingBox())!;
  const isVertical = box.height > box.width;
  const distance = ((isVertical ? box.height : box.width) - 56) * fraction;
  await page.mouse.move(box.x + 28, box.y + 28);
  await page.mouse.down();
  await page.mouse.move(
    box.x + 28 + (isVertical ? 0 : distance),
    box.y + 28 + (isVertical ? distance : 0),
    { steps: 8 },
  );
  await page.mouse.up();
}
