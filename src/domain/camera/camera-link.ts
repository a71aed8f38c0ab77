import { z } from 'zod';
import type { LinkStats, SrtSourceDescriptor } from '../engine/live-protocol';
import type { OutputStats } from '../engine/output-protocol';
import { SIGNAL_LOSS_POLICY } from '../source/signal-loss';
import type { LinkQuality } from './camera-session';

/** SRT's time for retransmissions. 120 ms hides 2% packet loss; 60 ms needs a clean network. */
export const LINK_LATENCIES_MS = { standard: 120, low: 60 } as const;

/** Less than a frame, which no viewer notices. */
const MAX_AUDIO_LAG_MS = 20;

/** Below the ports that systems give to outgoing connections. */
const MIN_PORT = 20_000;
const PORT_COUNT = 10_000;

/** How one phone reaches its listener. It outlives a restart, so the phone needs no server to return. */
export const cameraLinkSchema = z.object({ passphrase: z.string(), port: z.int() });

export type CameraLink = z.infer<typeof cameraLinkSchema>;

export function choosePort(): number {
  return MIN_PORT + Math.floor(Math.random() * PORT_COUNT);
}

export function buildListenerDescriptor(
  sourceId: string,
  link: CameraLink,
  bindAddress: string,
  latencyMs: number,
): SrtSourceDescriptor {
  return {
    id: sourceId,
    kind: 'srt',
    bindAddress,
    ...link,
    latencyMs,
    maxAudioLagMs: MAX_AUDIO_LAG_MS,
    signalLoss: SIGNAL_LOSS_POLICY,
  };
}

/** Returns whether `host` is an IPv4 address in a private, link-local or loopback range. */
export function isPrivateAddress(host: string): boolean {
  return (
    z.ipv4().safeParse(host).success &&
    /^(10|127|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)\./.test(host)
  );
}

/** Rates a link from the switcher's side. */
export function rateReceivedLink({ droppedPacketCount, lossPercent }: LinkStats): LinkQuality {
  if (droppedPacketCount > 0) {
    return 'poor';
  }
  return lossPercent >= 1 ? 'fair' : 'good';
}

/** Rates a link from the phone's side. */
export function rateSentLink({ congestion }: OutputStats): LinkQuality {
  if (congestion >= 0.6) {
    return 'poor';
  }
  return congestion >= 0.2 ? 'fair' : 'good';
}
