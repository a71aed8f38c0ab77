import type { Locator, Page } from '@playwright/test';
import { isPhone } from './app-page';

type FramePoint = [x: number, y: number];

/** A tablet shows all of the editor's controls at once. */
export async function openEditorTab(page: Page, name: string) {
  if (isPhone(page)) {
    await page.getByRole('tab', { name }).click();
  }
}

/** Drags between two points, in fractions of the picture under the topmost layer handles. */
export async function dragOnFrame(page: Page, from: FramePoint, to: FramePoint) {
  const overlay = page.getByTestId('layer-overlay').filter({ visible: true }).last();
  // Hovering waits for a sheet's entrance to end.
  await overlay.hover();
  const picture = overlay.locator('xpath=ancestor::*[.//canvas][1]').locator('canvas');
  const box = (await picture.boundingBox())!;
  await page.mouse.move(box.x + from[0] * box.width, box.y + from[1] * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + to[0] * box.width, box.y + to[1] * box.height, { steps: 8 });
  await page.mouse.up();
}

/** Returns the red, green and blue of the live picture in `container`, at a point of the frame. */
export function readPictureColor(container: Locator, [x, y]: FramePoint) {
  return container.locator('canvas').evaluate(
    (canvas: HTMLCanvasElement, point) => {
      const context = canvas.getContext('2d')!;
      const pixel = context.getImageData(canvas.width * point.x, canvas.height * point.y, 1, 1);
      return [...pixel.data.slice(0, 3)];
    },
    { x, y },
  );
}
