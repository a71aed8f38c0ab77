import { createObservableValue } from '../../src/utils/observable-value';

/** The dev menu sets it. With null, the real disk's free space is reported. */
export const simulatedFreeByteCount = createObservableValue<number | null>(null);
