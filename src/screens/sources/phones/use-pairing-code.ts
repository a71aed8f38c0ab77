import { useEffect, useState } from 'react';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { getUserMessage } from '../../../services/user-error';

/** A code lasts 10 minutes, so the last one shown is still valid for whoever is typing it. */
const RENEWAL_INTERVAL_MS = 8 * 60_000;

export interface PairingCode {
  /** Null while loading and after a failure. */
  code: string | null;
  errorMessage?: string;
  renewCode(): void;
}

/** Keeps a valid code for as long as the caller is mounted. */
export function usePairingCode(): PairingCode {
  const { phones } = useRuntime().services;
  const isLoaded = useAppStore('cameraSession', (state) => state.isLoaded);
  const [requestCount, setRequestCount] = useState(0);
  const [result, setResult] = useState<Omit<PairingCode, 'renewCode'>>({ code: null });

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    phones.requestPairingCode().then(
      (code) => setResult({ code }),
      (error: unknown) => setResult({ code: null, errorMessage: getUserMessage(error) }),
    );
    const timer = setTimeout(() => setRequestCount(requestCount + 1), RENEWAL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [phones, isLoaded, requestCount]);

  function renewCode(): void {
    setResult({ code: null });
    setRequestCount(requestCount + 1);
  }

  return { ...result, renewCode };
}
