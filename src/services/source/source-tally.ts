import type { ShowDocument } from '../../domain/document/document-schema';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import { getTally, getVisibleSourceIds, type Tally } from '../../domain/switcher/tally';
import type { Stores } from '../../stores/create-stores';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';

type OutputStatuses = Pick<OutputState, 'statuses'>;

/** Returns the running outputs that have the source itself, not a bus, as their matrix source. */
export function getRoutedOutputs(
  document: ShowDocument,
  outputState: OutputStatuses,
  sourceId: string,
): Output[] {
  return document.outputs.filter(
    ({ id, matrixSource }) =>
      isOutputActive(getOutputStatus(outputState, id)) &&
      getVisibleSourceIds(document, matrixSource).includes(sourceId),
  );
}

export function isRoutedToStream(
  document: ShowDocument,
  outputState: OutputStatuses,
  sourceId: string,
): boolean {
  return getRoutedOutputs(document, outputState, sourceId).some(isStreamOutput);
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
