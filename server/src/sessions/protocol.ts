import { z } from '@hono/zod-openapi';

export const MAX_CAMERAS_PER_SESSION = 4;

/** Also keeps a participant below PostgreSQL's limit of 8,000 bytes for a NOTIFY payload. */
export const MAX_MESSAGE_BYTES = 4096;

/** The key is sent as the close reason. */
export const CLOSE_CODES = {
  left: 1000,
  restarting: 1012,
  unavailable: 1013,
  invalidMessage: 4400,
  invalidToken: 4401,
  removed: 4403,
  invalidCode: 4404,
  timeout: 4408,
  sessionFull: 4409,
  sessionEnded: 4410,
  replaced: 4423,
  rateLimited: 4429,
} as const;

export type CloseReason = keyof typeof CLOSE_CODES;

/** Closes the socket whose message is being handled. */
export class CloseError extends Error {
  constructor(readonly reason: CloseReason) {
    super(`Socket closed: ${reason}`);
  }
}

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate in jsonb. */
const labelSchema = z
  .string()
  .trim()
  .min(1)
  .refine((label) => !/[\0\p{Cs}]/u.test(label), 'must be valid text');

const cameraId = z.uuid();

const tallyStateSchema = z.enum(['program', 'preview', 'idle']).openapi('TallyState');

const cameraSettingsSchema = z
  .object({
    cameraName: labelSchema,
    showName: labelSchema,
    resolution: z.enum(['720p', '1080p']),
    fps: z.int().min(1).max(60),
    srt: z.object({
      host: z.union([z.ipv4(), z.ipv6()]),
      port: z.int().min(1).max(65_535),
      passphrase: z.string().regex(/^[ -~]{10,79}$/, 'must be 10 to 79 ASCII characters'),
      latencyMs: z.int().min(20).max(8000),
    }),
  })
  .openapi('CameraSettings');

const cameraStatusSchema = z
  .object({
    batteryPercent: z.number().min(0).max(100).nullable(),
    linkQuality: z.enum(['connecting', 'good', 'fair', 'poor', 'unreachable']),
  })
  .openapi('CameraStatus');

const sessionCameraSchema = z
  .object({
    cameraId,
    name: z.string(),
    isAccepted: z.boolean(),
    isConnected: z.boolean(),
    tally: tallyStateSchema,
    status: cameraStatusSchema.optional(),
  })
  .openapi('SessionCamera');

export const handshakeMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('join'), name: labelSchema.max(256) }),
    z.object({ type: z.literal('resume'), token: z.string().min(1) }),
  ])
  .openapi('HandshakeMessage', { description: 'The first message of every client' });

export const cameraMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('status'), status: cameraStatusSchema }),
    z.object({ type: z.literal('leave') }),
  ])
  .openapi('CameraMessage', { description: 'From a phone to the server' });

export const operatorMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('accept'), cameraId, settings: cameraSettingsSchema }),
    z.object({ type: z.literal('remove'), cameraId }),
    z.object({ type: z.literal('tally'), cameraId, state: tallyStateSchema }),
  ])
  .openapi('OperatorMessage', { description: 'From the operator to the server' });

const heartbeatSchema = z.object({ type: z.literal('heartbeat') });

export const cameraEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('pending'), cameraId }),
    z.object({
      type: z.literal('accept'),
      cameraId,
      token: z.string(),
      settings: cameraSettingsSchema,
    }),
    z.object({ type: z.literal('tally'), state: tallyStateSchema }),
    z.object({ type: z.literal('join') }).openapi({ description: 'The operator is connected' }),
    z.object({ type: z.literal('lost') }).openapi({ description: 'The operator is disconnected' }),
    heartbeatSchema,
  ])
  .openapi('CameraEvent', { description: 'From the server to a phone' });

export const operatorEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready'), cameras: z.array(sessionCameraSchema) }),
    z.object({ type: z.literal('join'), camera: sessionCameraSchema }),
    z.object({ type: z.literal('accept'), camera: sessionCameraSchema }),
    z.object({ type: z.literal('status'), cameraId, status: cameraStatusSchema }),
    z.object({ type: z.literal('lost'), cameraId }),
    z.object({ type: z.literal('leave'), cameraId }),
    heartbeatSchema,
  ])
  .openapi('OperatorEvent', { description: 'From the server to the operator' });

export type TallyState = z.infer<typeof tallyStateSchema>;
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;
export type CameraStatus = z.infer<typeof cameraStatusSchema>;
export type SessionCamera = z.infer<typeof sessionCameraSchema>;
export type HandshakeMessage = z.infer<typeof handshakeMessageSchema>;
export type CameraMessage = z.infer<typeof cameraMessageSchema>;
export type OperatorMessage = z.infer<typeof operatorMessageSchema>;
export type CameraEvent = z.infer<typeof cameraEventSchema>;
export type OperatorEvent = z.infer<typeof operatorEventSchema>;
