import { z } from 'zod';
import { createId } from '../../utils/create-id';
import { idSchema, nameSchema } from '../document/fields';

export const MAX_OUTPUT_COUNT = 16;
export const MATRIX_FEEDS = ['program', 'cleanProgram', 'preview'] as const;

const baseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  matrixSource: z.union([z.enum(MATRIX_FEEDS), idSchema]),
  /** Whether "Go live" starts it. */
  isEnabled: z.boolean(),
  /** Null follows the show's format. */
  videoBitrateKbps: z.int().min(100).max(100_000).nullable(),
});

/** The key is in secure storage, under a name derived from the show, the output and the host. */
const streamOutputSchema = baseSchema.extend({ kind: z.enum(['rtmp', 'srt']), url: z.string() });
const recordOutputSchema = baseSchema.extend({
  kind: z.literal('record'),
  fileNamePattern: z.string(),
});

export const outputSchema = z.discriminatedUnion('kind', [
  streamOutputSchema,
  recordOutputSchema,
  baseSchema.extend({ kind: z.literal('ndi') }),
  baseSchema.extend({ kind: z.literal('hdmi') }),
]);

export type Output = z.infer<typeof outputSchema>;
export type StreamOutput = z.infer<typeof streamOutputSchema>;
export type RecordOutput = z.infer<typeof recordOutputSchema>;

function createOutputBase(name: string): z.infer<typeof baseSchema> {
  return { id: createId(), name, matrixSource: 'program', isEnabled: true, videoBitrateKbps: null };
}

export function createRecordOutput(name: string): RecordOutput {
  return { ...createOutputBase(name), kind: 'record', fileNamePattern: '{show} {date} {time}' };
}

export function createRtmpOutput(name: string): StreamOutput {
  return { ...createOutputBase(name), kind: 'rtmp', url: '' };
}
