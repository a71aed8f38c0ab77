import { createObservableValue } from '../../src/utils/observable-value';

export function createFakeNetwork() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  const localAddress = createObservableValue<string | null>('127.0.0.1');
  return {
    isOnline: getValue,
    subscribeToOnline: subscribe,
    setOnline: setValue,
    getLocalAddress: localAddress.getValue,
    subscribeToLocalAddress: localAddress.subscribe,
    setLocalAddress: localAddress.setValue,
  };
}
