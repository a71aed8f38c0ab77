import type { SignalLossPolicy } from '../engine/live-protocol';

/** Applies to phones and NDI senders. */
export const SIGNAL_LOSS_POLICY: SignalLossPolicy = { lostAfterMs: 500, holdMs: 2000 };
