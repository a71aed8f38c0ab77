import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';

type GoLiveWarning = 'nothingEnabled' | 'noStream' | 'noEnabledStream';

/** Returns why no stream will be running after "Go live", or null if one will. */
export function findGoLiveWarning(
  outputs: readonly Output[],
  state: OutputState,
): GoLiveWarning | null {
  const streams = outputs.filter(isStreamOutput);
  if (!outputs.some(({ isEnabled }) => isEnabled)) {
    return 'nothingEnabled';
  }
  if (streams.length === 0) {
    return 'noStream';
  }
  const willStream = streams.some(
    ({ id, isEnabled }) => isEnabled || isOutputActive(getOutputStatus(state, id)),
  );
  return willStream ? null : 'noEnabledStream';
}
