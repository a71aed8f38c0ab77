import { createObservableValue } from '../../src/utils/observable-value';

/** The dev menu sets these, and the stand-ins report them. */
export const simulatedCongestion = createObservableValue(0);
export const simulatedOverload = createObservableValue(false);
export const simulatedOverheating = createObservableValue(false);
