import { createObservableValue } from '../../src/utils/observable-value';

export function createFakeNetwork() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isOnline: getValue, subscribeToOnline: subscribe, setOnline: setValue };
}
