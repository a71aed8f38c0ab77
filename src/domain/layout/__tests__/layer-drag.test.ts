import fc from 'fast-check';
import { createTestLayer, createTestLayout } from '../../../../test/layout-factories';
import { applyCropDrag, applyMoveDrag, type LayerDrag } from '../layer-drag';
import { scaleLayer } from '../layer-geometry';
import { findLayerHit, HANDLES } from '../layer-hit-test';
import { layoutSchema } from '../layout-schema';
import { buildSnapLines } from '../snapping';

const WIDE = 16 / 9;
const BODY = { x: 0, y: 0 } as const;
const LEFT = { x: -1, y: 0 } as const;
const BOTTOM_RIGHT = { x: 1, y: 1 } as const;

function createDrag(handle: LayerDrag['handle'], x: number, y = 0, fields = {}): LayerDrag {
  return {
    layer: createTestLayer(),
    handle,
    translation: { x, y },
    snapLines: buildSnapLines([]),
    snapDistance: { x: 0.01, y: 0.01 },
    ...fields,
  };
}

describe('moving and resizing', () => {
  it('moves a layer by its body', () => {
    expect(applyMoveDrag(createDrag(BODY, 0.1, -0.1))).toMatchObject({ x: 0.35, y: 0.15, w: 0.5 });
  });

  it('stops a layer at the edge of the frame', () => {
    expect(applyMoveDrag(createDrag(BODY, 2, -2))).toMatchObject({ x: 0.5, y: 0 });
  });

  it('snaps to the edge of another layer', () => {
    const snapLines = buildSnapLines([createTestLayer({ x: 0.33 })]);
    expect(applyMoveDrag(createDrag(BODY, 0.075, 0, { snapLines })).x).toBe(0.33);
  });

  it('moves only the dragged edge', () => {
    expect(applyMoveDrag(createDrag(LEFT, 0.1, 0.1))).toMatchObject({ x: 0.35, w: 0.4, h: 0.5 });
  });

  it('stops an edge before the opposite one', () => {
    expect(applyMoveDrag(createDrag(LEFT, 0.7))).toMatchObject({ x: 0.7, w: 0.05 });
  });

  it('keeps the shape when a corner is dragged', () => {
    const layer = createTestLayer({ h: 0.25 });
    expect(applyMoveDrag(createDrag(BOTTOM_RIGHT, 0.1, 0, { layer }))).toMatchObject({
      x: 0.25,
      y: 0.25,
      w: 0.6,
      h: 0.3,
    });
  });

  it('scales about the centre until a side fills the frame', () => {
    expect(scaleLayer(createTestLayer({ h: 0.25 }), 9)).toMatchObject({ y: 0.125, w: 1, h: 0.5 });
  });
});

describe('cropping', () => {
  it('trims the layer and the source by the same share', () => {
    expect(applyCropDrag(createDrag(LEFT, 0.1), WIDE)).toMatchObject({
      x: 0.35,
      w: 0.4,
      cropL: 0.2,
      cropR: 0,
    });
  });

  it('reveals no more than the source has', () => {
    const layer = createTestLayer({ x: 0.35, w: 0.4, cropL: 0.2 });
    expect(applyCropDrag(createDrag(LEFT, -0.3, 0, { layer }), WIDE)).toMatchObject({
      x: 0.25,
      cropL: 0,
    });
  });

  it('pans a 4:3 source within the part that the layer cuts off', () => {
    expect(applyCropDrag(createDrag(BODY, 0, 1), 4 / 3)).toMatchObject({
      y: 0.25,
      cropT: 0,
      cropB: 0.25,
    });
  });
});

describe('hit testing', () => {
  const radius = { x: 0.03, y: 0.05 };
  const large = createTestLayer();
  const small = createTestLayer({ w: 0.3, h: 0.3 });

  it('hits a handle from just outside the selected layer', () => {
    expect(findLayerHit([large], large, { x: 0.23, y: 0.5 }, radius)?.handle).toEqual(LEFT);
  });

  it('hits a small layer in front of the selected one', () => {
    expect(findLayerHit([large, small], large, { x: 0.35, y: 0.35 }, radius)?.layer).toBe(small);
  });

  it('hits the selected layer through a larger one that hides it', () => {
    expect(findLayerHit([small, large], small, { x: 0.35, y: 0.35 }, radius)?.layer).toBe(small);
  });
});

it('leaves a layer that can be saved after any drags', () => {
  const distance = fc.integer({ min: -150, max: 150 }).map((percent) => percent / 100);
  const step = fc.tuple(fc.boolean(), fc.constantFrom(...HANDLES), distance, distance);
  fc.assert(
    fc.property(fc.array(step), fc.constantFrom(WIDE, 9 / 16), (steps, sourceAspectRatio) => {
      let layer = createTestLayer();
      for (const [isCrop, handle, x, y] of steps) {
        const drag = createDrag(handle, x, y, { layer });
        layer = isCrop ? applyCropDrag(drag, sourceAspectRatio) : applyMoveDrag(drag);
      }
      expect(layoutSchema.safeParse(createTestLayout([layer])).error).toBeUndefined();
      expect(Math.max(layer.cropL + layer.cropR, layer.cropT + layer.cropB)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});
