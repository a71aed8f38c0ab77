import { createEmitter } from './emitter';

export interface ObservableValue<Value> {
  getValue(): Value;
  /** Notifies the listeners only if `value` differs from the current one. */
  setValue(value: Value): void;
  /** Returns a function that ends the subscription. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}
