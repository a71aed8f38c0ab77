import type { Network } from '../../src/platform/network';
import { createObservableValue } from '../../src/utils/observable-value';

/** The dev menu sets it. */
export const simulatedOnline = createObservableValue(true);

export const browserNetwork: Network = {
  isOnline: simulatedOnline.getValue,
  subscribeToOnline: simulatedOnline.subscribe,
  getLocalAddress: () => '127.0.0.1',
  subscribeToLocalAddress: () => () => undefined,
};
