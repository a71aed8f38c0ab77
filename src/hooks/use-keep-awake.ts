import { useEffect } from 'react';
import { useRuntime } from './use-runtime';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useRuntime().platform;
  useEffect(() => keepAwake.acquire(), [keepAwake]);
}
