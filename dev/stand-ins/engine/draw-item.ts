import type { DrawItem } from '../../../src/domain/engine/scene-protocol';
import { createCanvasContext } from './stand-in-context';
import type { Picture } from './stand-in-source';

/** A canvas has no perspective, so a rotated item is drawn as a grid of affine cells. */
const GRID_SIZE = 16;
/** The share of a cell by which it overlaps its neighbours, which closes the seams. */
const CELL_OVERLAP = 0.2;

const meshContext = createCanvasContext(1, 1);

/** Draws the part of the item's box from `x`, `y` with sides of `size`, on the box's unit square. */
function drawPart(
  context: CanvasRenderingContext2D,
  item: DrawItem,
  picture: Picture,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { left, right, top, bottom } = item.crop;
  const cropWidth = (1 - left - right) * picture.width;
  const cropHeight = (1 - top - bottom) * picture.height;
  const aspectQuotient = cropWidth / cropHeight / item.boxAspectRatio;
  const chooseScale = item.fit === 'contain' ? Math.min : Math.max;
  const width = chooseScale(1, aspectQuotient);
  const height = chooseScale(1, 1 / aspectQuotient);

  context.save();
  context.beginPath();
  context.rect(x, y, size, size);
  context.clip();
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

function projectPoint(matrix: DOMMatrix, x: number, y: number): [number, number] {
  const point = matrix.transformPoint({ x, y });
  return [point.x / point.w, point.y / point.w];
}

/** Returns a transparent canvas of `width` by `height` with the item in perspective. */
function drawMesh(
  item: DrawItem,
  picture: Picture,
  { width, height }: HTMLCanvasElement,
): CanvasImageSource {
  const matrix = new DOMMatrix().scale(width, height).multiply(new DOMMatrix(item.transform));
  // Setting the size also clears the canvas and its clip.
  Object.assign(meshContext.canvas, { width, height });
  meshContext.moveTo(...projectPoint(matrix, 0, 0));
  meshContext.lineTo(...projectPoint(matrix, 1, 0));
  meshContext.lineTo(...projectPoint(matrix, 1, 1));
  meshContext.lineTo(...projectPoint(matrix, 0, 1));
  meshContext.clip();

  const size = 1 / GRID_SIZE;
  for (let cellIndex = 0; cellIndex < GRID_SIZE ** 2; cellIndex += 1) {
    const x = (cellIndex % GRID_SIZE) * size;
    const y = Math.floor(cellIndex / GRID_SIZE) * size;
    const [originX, originY] = projectPoint(matrix, x, y);
    const [rightX, rightY] = projectPoint(matrix, x + size, y);
    const [downX, downY] = projectPoint(matrix, x, y + size);
    meshContext.setTransform(
      (rightX - originX) / size,
      (rightY - originY) / size,
      (downX - originX) / size,
      (downY - originY) / size,
      originX,
      originY,
    );
    meshContext.translate(-x, -y);
    const margin = size * CELL_OVERLAP;
    drawPart(meshContext, item, picture, { x: x - margin, y: y - margin, size: size + 2 * margin });
  }
  return meshContext.canvas;
}

/** Draws `picture` as `item` describes, on a context whose frame is the unit square. */
export function drawItem(
  context: CanvasRenderingContext2D,
  item: DrawItem,
  picture: Picture,
): void {
  const { a, b, c, d, e, f, m14, m24 } = new DOMMatrix(item.transform);
  context.save();
  context.globalAlpha = item.opacity;
  if (m14 === 0 && m24 === 0) {
    context.transform(a, b, c, d, e, f);
    drawPart(context, item, picture, { x: 0, y: 0, size: 1 });
  } else {
    context.drawImage(drawMesh(item, picture, context.canvas), 0, 0, 1, 1);
  }
  context.restore();
}
