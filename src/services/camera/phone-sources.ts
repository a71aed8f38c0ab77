import { LINK_LATENCIES_MS } from '../../domain/camera/camera-link';
import type { SourceOfKind } from '../../domain/source/source-schema';
import type { Stores } from '../../stores/create-stores';

export type PhoneSource = SourceOfKind<'camera'>;

export function getPhoneSources(stores: Stores): PhoneSource[] {
  const sources = stores.document.getState().document?.sources ?? [];
  return sources.filter((source) => source.kind === 'camera');
}

export function getLinkLatencyMs(stores: Stores): number {
  return LINK_LATENCIES_MS[stores.preferences.getState().phoneLatency];
}
