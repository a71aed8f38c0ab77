import type { KeepAwake } from '../../src/platform/keep-awake';

export const browserKeepAwake: KeepAwake = {
  acquire() {
    // A hidden tab and a headless browser refuse the wake lock.
    const wakeLock = navigator.wakeLock.request().catch(() => null);
    return () => void wakeLock.then((sentinel) => sentinel?.release());
  },
};
