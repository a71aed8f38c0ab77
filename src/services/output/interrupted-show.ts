import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { getActiveOutputIds } from '../../stores/output-store';
import { createSerialQueue } from '../../utils/create-serial-queue';
import type { ServiceContext } from '../service-context';

const STORAGE_KEY = 'running-outputs';
const interruptedShowSchema = z.object({ documentId: z.string(), outputIds: z.array(z.string()) });

/**
 * Keeps the ids of the running outputs in storage. What is still there at launch was ended by a
 * crash, and is the store's `interruptedShow` until it is cleared or a show opens.
 */
export function trackRunningOutputs({ platform, stores }: ServiceContext): void {
  const storage = platform.keyValueStorage;
  const enqueue = createSerialQueue();

  async function loadInterruptedShow(): Promise<void> {
    const json = await storage.getItem(STORAGE_KEY);
    if (json !== null && !stores.document.getState().document) {
      stores.outputs.setState({ interruptedShow: interruptedShowSchema.parse(JSON.parse(json)) });
    }
  }

  function saveRunningOutputs(outputIds: string[]): void {
    const documentId = stores.document.getState().document?.id;
    enqueue(() =>
      outputIds.length > 0
        ? storage.setItem(STORAGE_KEY, JSON.stringify({ documentId, outputIds }))
        : storage.removeItem(STORAGE_KEY),
    ).catch(console.warn);
  }

  enqueue(loadInterruptedShow).catch(console.warn);
  stores.outputs.subscribe((state, previous) => {
    const outputIds = getActiveOutputIds(state);
    const wasOfferCleared = previous.interruptedShow && !state.interruptedShow;
    if (wasOfferCleared || !isEqual(outputIds, getActiveOutputIds(previous))) {
      saveRunningOutputs(outputIds);
    }
  });
  stores.document.subscribe(({ document }, previous) => {
    if (document && !previous.document) {
      stores.outputs.setState({ interruptedShow: null });
    }
  });
}
