import { convertDbToGain } from '../../domain/audio/decibels';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

const SILENCE_TIMEOUT_MS = 10_000;
const SILENCE_PEAK = convertDbToGain(-60);

function getOutputs(stores: Stores): Output[] {
  return stores.document.getState().document?.outputs ?? [];
}

/** Fade to black is silent on purpose, and HDMI carries no sound. */
function isSoundExpected(stores: Stores): boolean {
  return (
    !stores.switcher.getState().isFadedToBlack &&
    getOutputs(stores).some(
      ({ id, kind }) =>
        kind !== 'hdmi' && getOutputStatus(stores.outputs.getState(), id).state === 'live',
    )
  );
}

/** Warns when a live output has been silent for ten seconds. */
export function startSilenceWatch({ stores }: ServiceContext): void {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function reportSilence(): void {
    stores.audio.setState({ isOutputSilent: true });
    stores.toasts.getState().showToast({ tone: 'warning', message: i18n.t('mixer.silence.toast') });
  }

  function checkSilence(): void {
    const { left, right } = stores.levels.getState().master;
    if (Math.max(left, right) < SILENCE_PEAK && isSoundExpected(stores)) {
      timer ??= setTimeout(reportSilence, SILENCE_TIMEOUT_MS);
    } else if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      stores.audio.setState({ isOutputSilent: false });
    }
  }

  // The engine reports levels in silence too.
  stores.levels.subscribe(checkSilence);
  stores.outputs.subscribe(() => timer !== null && checkSilence());
}

/** Restarts the loudness measurement with the first stream, but not with a reconnection. */
export function startLoudnessReset({ platform, stores }: ServiceContext): void {
  const isStreaming = (state: OutputState): boolean =>
    getOutputs(stores).some(
      (output) => isStreamOutput(output) && isOutputActive(getOutputStatus(state, output.id)),
    );
  stores.outputs.subscribe((state, previous) => {
    if (isStreaming(state) && !isStreaming(previous)) {
      platform.engine.sendCommand({ type: 'resetLoudness' });
    }
  });
}
