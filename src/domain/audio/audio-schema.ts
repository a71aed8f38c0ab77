import { z } from 'zod';
import { idSchema, nameSchema } from '../document/fields';

export const CHANNEL_COUNT = 16;
export const MAX_LEVEL_DB = 10;

/** Null is minus infinity, which JSON cannot hold. */
const faderSchema = z.number().max(MAX_LEVEL_DB).nullable();
const equalizerBandSchema = z.number().min(-12).max(12);

const channelSchema = z.object({
  index: z.int().min(1).max(CHANNEL_COUNT),
  /** The id of a source or of a capture device's input; null on a free channel. */
  inputRef: z.string().nullable(),
  gainDb: z.number().min(-20).max(20),
  faderDb: faderSchema,
  pan: z.number().min(-1).max(1),
  eqLow: equalizerBandSchema,
  eqMid: equalizerBandSchema,
  eqHigh: equalizerBandSchema,
  muted: z.boolean(),
  groupId: idSchema.nullable(),
  followsVideo: z.boolean(),
  delayMs: z.int().min(0).max(500),
});

const groupSchema = z.object({ id: idSchema, name: nameSchema, faderDb: faderSchema });

export const audioSchema = z.object({
  channels: z.array(channelSchema).length(CHANNEL_COUNT),
  groups: z.array(groupSchema),
  masterFaderDb: faderSchema,
});

export type AudioChannel = z.infer<typeof channelSchema>;
export type AudioGroup = z.infer<typeof groupSchema>;
export type AudioSettings = z.infer<typeof audioSchema>;
