import { z } from 'zod';
import { fractionSchema, idSchema, nameSchema } from '../document/fields';

export const MAX_LAYER_COUNT = 4;
export const MAX_LAYOUT_COUNT = 32;
export const MAX_ROTATION_DEGREES = 89;
/** The smallest side of a layer, and of what a crop leaves of its source, as a fraction. */
export const MIN_SIDE = 0.05;

const rotationSchema = z.int().min(-MAX_ROTATION_DEGREES).max(MAX_ROTATION_DEGREES);

/** Position and size are fractions of the frame; crops are fractions of the source. */
const layerSchema = z.object({
  id: idSchema,
  sourceId: idSchema,
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
  cropL: fractionSchema,
  cropR: fractionSchema,
  cropT: fractionSchema,
  cropB: fractionSchema,
  opacity: fractionSchema,
  rotX: rotationSchema,
  rotY: rotationSchema,
});

export const layoutSchema = z.object({
  id: idSchema,
  name: nameSchema,
  backgroundSourceId: idSchema,
  /** Whether any layer is rotated. */
  is3d: z.boolean(),
  /** Back to front. */
  layers: z.array(layerSchema).max(MAX_LAYER_COUNT),
});

export type Layer = z.infer<typeof layerSchema>;
export type Layout = z.infer<typeof layoutSchema>;
