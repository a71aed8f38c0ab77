import { z } from 'zod';
import { idSchema, nameSchema } from '../document/fields';
import { MAX_EQUALIZER_GAIN_DB } from './equalizer';

export const CHANNEL_COUNT = 16;
export const MAX_LEVEL_DB = 10;
export const MAX_GAIN_DB = 20;
export const MAX_DELAY_MS = 500;
export const MAX_GROUP_COUNT = 4;

/** Null is minus infinity, which JSON cannot hold. */
const faderSchema = z.number().max(MAX_LEVEL_DB).nullable();
const equalizerBandSchema = z.number().min(-MAX_EQUALIZER_GAIN_DB).max(MAX_EQUALIZER_GAIN_DB);

const channelSchema = z.object({
  index: z.int().min(1).max(CHANNEL_COUNT),
  /** A source's id, or a device's input from `formatInputRef`; null on a free channel. */
  inputRef: z.string().nullable(),
  gainDb: z.number().min(-MAX_GAIN_DB).max(MAX_GAIN_DB),
  faderDb: faderSchema,
  pan: z.number().min(-1).max(1),
  eqLow: equalizerBandSchema,
  eqMid: equalizerBandSchema,
  eqHigh: equalizerBandSchema,
  muted: z.boolean(),
  groupId: idSchema.nullable(),
  followsVideo: z.boolean(),
  delayMs: z.int().min(0).max(MAX_DELAY_MS),
});

const groupSchema = z.object({ id: idSchema, name: nameSchema, faderDb: faderSchema });

export const audioSchema = z.object({
  channels: z.array(channelSchema).length(CHANNEL_COUNT),
  groups: z.array(groupSchema).max(MAX_GROUP_COUNT),
  masterFaderDb: faderSchema,
  /** The USB interfaces that were connected to this show. Only a new one is assigned channels. */
  knownDeviceIds: z.array(z.string()),
});

export type AudioChannel = z.infer<typeof channelSchema>;
export type AudioGroup = z.infer<typeof groupSchema>;
export type AudioSettings = z.infer<typeof audioSchema>;
