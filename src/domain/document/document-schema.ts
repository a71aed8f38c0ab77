import { z } from 'zod';
import { audioSchema } from '../audio/audio-schema';
import { layoutSchema, MAX_LAYOUT_COUNT } from '../layout/layout-schema';
import { MAX_OUTPUT_COUNT, outputSchema } from '../output/output-schema';
import { MAX_SOURCE_COUNT, ptzPresetSchema, sourceSchema } from '../source/source-schema';
import { multiviewSchema, transitionSettingsSchema } from '../switcher/switcher-schema';
import { idSchema, nameSchema } from './fields';
import { videoSettingsSchema } from './video-settings';

export const FORMAT_VERSION = 1;

/** A saved show. It holds settings only: no status, T-bar position, running output or secret. */
export const documentSchema = videoSettingsSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  name: nameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Each bus holds a source, a layout or black. */
  programSourceId: idSchema,
  previewSourceId: idSchema,
  dskSourceId: idSchema.nullable(),
  dskOn: z.boolean(),
  locked: z.boolean(),
  sources: z.array(sourceSchema).max(MAX_SOURCE_COUNT),
  /** In the order of the layout buttons. */
  layouts: z.array(layoutSchema).max(MAX_LAYOUT_COUNT),
  transition: transitionSettingsSchema,
  multiview: multiviewSchema,
  audio: audioSchema,
  ptzPresets: z.array(ptzPresetSchema),
  outputs: z.array(outputSchema).max(MAX_OUTPUT_COUNT),
});

export type ShowDocument = z.infer<typeof documentSchema>;
