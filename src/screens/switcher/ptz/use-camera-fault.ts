import { isProOnlyInput } from '../../../domain/entitlement/gates';
import { useAppStore, useShow } from '../../../hooks/use-runtime';

/** Returns why the camera cannot be controlled now, or null if it can. */
export function useCameraFault(sourceId: string): 'needsPro' | 'noSignal' | 'waiting' | null {
  const sources = useShow((document) => document.sources);
  const needsPro = useAppStore('account', (account) => isProOnlyInput(sources, sourceId, account));
  const isLive = useAppStore('sources', ({ statuses }) => statuses[sourceId]?.status === 'live');
  const isSupported = useAppStore('ndi', ({ ptzSupport }) => ptzSupport[sourceId]);
  if (needsPro) {
    return 'needsPro';
  }
  if (!isLive) {
    return 'noSignal';
  }
  return isSupported ? null : 'waiting';
}
