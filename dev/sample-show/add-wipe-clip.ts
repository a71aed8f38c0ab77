import type { AppRuntime } from '../../src/services/create-app-runtime';
import sweepUrl from './sweep.webm';

/** Adds a one-second clip with alpha that covers the frame at its midpoint. */
export async function addWipeClip({ services }: AppRuntime): Promise<void> {
  await services.sources.addFileSource('media', { name: 'Sweep.webm', uri: sweepUrl });
}
