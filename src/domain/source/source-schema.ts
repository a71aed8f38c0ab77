import { z } from 'zod';
import { hexColorSchema, idSchema, nameSchema } from '../document/fields';
import { titleContentSchema } from '../title/title-schema';
import { isHttpUrl, parseWebAddress } from './web-address';

export const MAX_SOURCE_COUNT = 64;
export const MEDIA_DIRECTORY = 'media';

const baseSchema = z.object({ id: idSchema, name: nameSchema });

/** Relative to the app's storage, whose absolute path can change between launches. */
const fileUriSchema = z.string().regex(/^media\/[\w-]+(\.\w+)?$/);

const colorSourceSchema = baseSchema.extend({
  kind: z.literal('color'),
  colorA: hexColorSchema,
  colorB: hexColorSchema.nullable(),
  gradientAngle: z.int().min(0).max(359),
});

const imageSourceSchema = baseSchema.extend({ kind: z.literal('image'), fileUri: fileUriSchema });

const mediaSourceSchema = baseSchema.extend({
  kind: z.literal('media'),
  fileUri: fileUriSchema,
  loop: z.boolean(),
  playsWhenTaken: z.boolean(),
  hasAudio: z.boolean(),
  hasAlpha: z.boolean(),
});

const webSourceSchema = baseSchema.extend({
  kind: z.literal('web'),
  url: z.string().refine((url) => isHttpUrl(url) && 'url' in parseWebAddress(url)),
});

const titleSourceSchema = baseSchema.extend({
  kind: z.literal('title'),
  content: titleContentSchema,
});

const ndiSourceSchema = baseSchema.extend({
  kind: z.literal('ndi'),
  ndiName: z.string().min(1),
  ndiMode: z.enum(['full', 'hx3']),
  ptzCapable: z.boolean(),
});

const cameraSourceSchema = baseSchema.extend({
  kind: z.literal('camera'),
  cameraDeviceId: z.string().min(1),
});

export const sourceSchema = z.discriminatedUnion('kind', [
  colorSourceSchema,
  imageSourceSchema,
  mediaSourceSchema,
  webSourceSchema,
  titleSourceSchema,
  ndiSourceSchema,
  cameraSourceSchema,
]);

/** NDI cannot read a camera's position, so the values are null unless known. */
export const ptzPresetSchema = z.object({
  sourceId: idSchema,
  slot: z.int().min(1).max(6),
  pan: z.number().nullable(),
  tilt: z.number().nullable(),
  zoom: z.number().nullable(),
});

export type Source = z.infer<typeof sourceSchema>;
export type SourceKind = Source['kind'];
export type SourceOfKind<Kind extends SourceKind> = Extract<Source, { kind: Kind }>;
export type FileSource = SourceOfKind<'image' | 'media'>;

export function isFileSource(source: Source): source is FileSource {
  return source.kind === 'image' || source.kind === 'media';
}
