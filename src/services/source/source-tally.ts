import type { ShowDocument } from '../../domain/document/document-schema';
import { getTally, getVisibleSourceIds, type Tally } from '../../domain/switcher/tally';
import type { Stores } from '../../stores/create-stores';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';

/** Returns whether a running stream has the source itself, not a bus, as its matrix source. */
export function isRoutedToStream(
  document: ShowDocument,
  outputState: Pick<OutputState, 'statuses'>,
  sourceId: string,
): boolean {
  return document.outputs.some(
    ({ id, kind, matrixSource }) =>
      (kind === 'rtmp' || kind === 'srt') &&
      isOutputActive(getOutputStatus(outputState, id)) &&
      getVisibleSourceIds(document, matrixSource).includes(sourceId),
  );
}

/** Returns the tally to send to a phone or an NDI sender. */
export function getSourceTally(stores: Stores, sourceId: string): Tally {
  const { document } = stores.document.getState();
  if (!document) {
    return 'idle';
  }
  return isRoutedToStream(document, stores.outputs.getState(), sourceId)
    ? 'program'
    : getTally(document, stores.switcher.getState().transition, sourceId);
}

/** Calls `listener` whenever a result of `getSourceTally` may have changed. */
export function subscribeToTally(stores: Stores, listener: () => void): void {
  stores.document.subscribe(listener);
  stores.outputs.subscribe(listener);
  stores.switcher.subscribe(
    ({ transition }, previous) => transition !== previous.transition && listener(),
  );
}
