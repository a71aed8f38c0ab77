import { z } from 'zod';
import { createId } from '../../utils/create-id';
import { idSchema, nameSchema } from '../document/fields';

export const MAX_OUTPUT_COUNT = 16;
export const MATRIX_FEEDS = ['program', 'cleanProgram', 'preview'] as const;
export const VIDEO_BITRATE_RANGE_KBPS = { min: 100, max: 100_000 };
export const SRT_LATENCY_RANGE_MS = { min: 20, max: 8000 };
export const DEFAULT_SRT_LATENCY_MS = 200;

const baseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  matrixSource: z.union([z.enum(MATRIX_FEEDS), idSchema]),
  /** Whether "Go live" starts it. */
  isEnabled: z.boolean(),
  /** Null follows the show's format. */
  videoBitrateKbps: z
    .int()
    .min(VIDEO_BITRATE_RANGE_KBPS.min)
    .max(VIDEO_BITRATE_RANGE_KBPS.max)
    .nullable(),
});

/** `url` is the result of `getPublicUrl`. Everything that may be a secret is in secure storage. */
const streamSchema = baseSchema.extend({ url: z.string() });

export const outputSchema = z.discriminatedUnion('kind', [
  streamSchema.extend({ kind: z.literal('rtmp') }),
  streamSchema.extend({
    kind: z.literal('srt'),
    latencyMs: z.int().min(SRT_LATENCY_RANGE_MS.min).max(SRT_LATENCY_RANGE_MS.max),
  }),
  baseSchema.extend({ kind: z.literal('record'), fileNamePattern: z.string() }),
  baseSchema.extend({ kind: z.literal('ndi') }),
  baseSchema.extend({ kind: z.literal('hdmi') }),
]);

export type Output = z.infer<typeof outputSchema>;
export type OutputKind = Output['kind'];
export type OutputOfKind<Kind extends OutputKind> = Extract<Output, { kind: Kind }>;
export type StreamOutput = OutputOfKind<'rtmp' | 'srt'>;
export type RecordOutput = OutputOfKind<'record'>;

export function isStreamOutput(output: Output): output is StreamOutput {
  return output.kind === 'rtmp' || output.kind === 'srt';
}

/** Returns whether the output has a bitrate of its own and reports statistics. */
export function isEncodedOutput(output: Output): output is StreamOutput | RecordOutput {
  return isStreamOutput(output) || output.kind === 'record';
}

function createOutputBase(name: string): z.infer<typeof baseSchema> {
  return { id: createId(), name, matrixSource: 'program', isEnabled: true, videoBitrateKbps: null };
}

export function createRecordOutput(name: string): RecordOutput {
  return { ...createOutputBase(name), kind: 'record', fileNamePattern: '{show} {date} {time}' };
}

export function createRtmpOutput(name: string): OutputOfKind<'rtmp'> {
  return { ...createOutputBase(name), kind: 'rtmp', url: '' };
}

export function createSrtOutput(name: string): OutputOfKind<'srt'> {
  return { ...createOutputBase(name), kind: 'srt', url: '', latencyMs: DEFAULT_SRT_LATENCY_MS };
}

export function createNdiOutput(name: string): OutputOfKind<'ndi'> {
  return { ...createOutputBase(name), kind: 'ndi' };
}

export function createHdmiOutput(name: string): OutputOfKind<'hdmi'> {
  return { ...createOutputBase(name), kind: 'hdmi', isEnabled: false };
}
