import { z } from 'zod';
import { idSchema } from '../document/fields';

export const TRANSITION_TYPES = ['cut', 'mix', 'wipe', 'circle', 'videoWipe'] as const;
export const MIN_TRANSITION_DURATION_MS = 100;
export const MAX_TRANSITION_DURATION_MS = 5000;
export const TILE_COUNTS = [4, 6, 9] as const;

export const transitionSettingsSchema = z.object({
  type: z.enum(TRANSITION_TYPES),
  durationMs: z.int().min(MIN_TRANSITION_DURATION_MS).max(MAX_TRANSITION_DURATION_MS),
  wipeSourceId: idSchema.nullable(),
});

export const multiviewSchema = z.object({
  tiles: z.array(idSchema).refine((tiles) => TILE_COUNTS.some((count) => count === tiles.length)),
});

export type TransitionSettings = z.infer<typeof transitionSettingsSchema>;
export type TransitionType = TransitionSettings['type'];
