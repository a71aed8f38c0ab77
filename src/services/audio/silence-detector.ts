import { convertDbToGain } from '../../domain/audio/decibels';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import { getOutputStatus } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

const SILENCE_TIMEOUT_MS = 10_000;
const SILENCE_PEAK = convertDbToGain(-60);

/** Fade to black is silent on purpose, and HDMI carries no sound. */
function isSoundExpected(stores: Stores): boolean {
  const outputs = stores.document.getState().document?.outputs ?? [];
  return (
    !stores.switcher.getState().isFadedToBlack &&
    outputs.some(
      ({ id, kind }) =>
        kind !== 'hdmi' && getOutputStatus(stores.outputs.getState(), id).state === 'live',
    )
  );
}

/** Warns when a live output has been silent for ten seconds. */
export function startSilenceDetector({ stores }: ServiceContext): void {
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
