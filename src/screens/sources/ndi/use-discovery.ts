import { useEffect, useState } from 'react';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { isNdiUnavailable } from '../../../stores/ndi-store';

const SEARCH_TIMEOUT_MS = 5000;

/** Discovery continues in `noneFound`. */
export type DiscoveryStatus = 'searching' | 'noneFound' | 'found' | 'denied' | 'unavailable';

/** Discovers senders while the caller is mounted, and starts over when access is granted. */
export function useDiscovery(): DiscoveryStatus {
  const { ndi, localNetwork } = useRuntime().services;
  const isUnavailable = useAppStore('ndi', isNdiUnavailable);
  const isDenied = useAppStore('localNetwork', (state) => state.isDenied);
  const hasSenders = useAppStore('ndi', ({ senderNames }) => senderNames.length > 0);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isUnavailable || isDenied) {
      return undefined;
    }
    void localNetwork.requestAccess();
    ndi.setDiscovery(true);
    const timer = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
      ndi.setDiscovery(false);
    };
  }, [ndi, localNetwork, isUnavailable, isDenied]);

  if (isUnavailable) {
    return 'unavailable';
  }
  if (isDenied) {
    return 'denied';
  }
  if (hasSenders) {
    return 'found';
  }
  return hasTimedOut ? 'noneFound' : 'searching';
}
