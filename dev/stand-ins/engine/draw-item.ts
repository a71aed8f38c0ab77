import type { DrawItem } from '../../../src/domain/engine/scene-protocol';
import type { Picture } from './stand-in-source';

/** Draws `picture` as `item` describes, on a context whose frame is the unit square. */
export function drawItem(
  context: CanvasRenderingContext2D,
  item: DrawItem,
  picture: Picture,
): void {
  const { left, right, top, bottom } = item.crop;
  const cropWidth = (1 - left - right) * picture.width;
  const cropHeight = (1 - top - bottom) * picture.height;
  const aspectQuotient = cropWidth / cropHeight / item.boxAspectRatio;
  const chooseScale = item.fit === 'contain' ? Math.min : Math.max;
  const width = chooseScale(1, aspectQuotient);
  const height = chooseScale(1, 1 / aspectQuotient);

  context.save();
  const { a, b, c, d, e, f } = new DOMMatrix(item.transform);
  context.transform(a, b, c, d, e, f);
  context.beginPath();
  context.rect(0, 0, 1, 1);
  context.clip();
  context.globalAlpha = item.opacity;
  context.drawImage(
    picture.image,
    left * picture.width,
    top * picture.height,
    cropWidth,
    cropHeight,
    (1 - width) / 2,
    (1 - height) / 2,
    width,
    height,
  );
  context.restore();
}
