import { useEffect } from 'react';
import { useRuntime } from './use-runtime';

/** Turns off every shortcut but the lock's while the calling component is mounted. */
export function useSuspendedShortcuts(): void {
  const { shortcuts } = useRuntime().stores;
  useEffect(() => {
    const addToCount = (delta: number): void =>
      shortcuts.setState(({ suspensionCount }) => ({ suspensionCount: suspensionCount + delta }));
    addToCount(1);
    return () => addToCount(-1);
  }, [shortcuts]);
}
