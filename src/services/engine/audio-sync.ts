import { buildAudioMix } from '../../domain/audio/build-audio-mix';
import { isMonitorAudible } from '../../stores/audio-store';
import { getLinkLatencyMs } from '../camera/phone-sources';
import type { ServiceContext } from '../service-context';
import { createStateSender } from './create-state-sender';

/** Keeps the engine's mix equal to the stores, and the meters equal to the engine's levels. */
export function startAudioSync({ platform, stores }: ServiceContext): void {
  const sendState = createStateSender(platform.engine);

  function sendMix(): void {
    const { document } = stores.document.getState();
    const audioState = stores.audio.getState();
    if (document) {
      const mix = buildAudioMix({
        document,
        transition: stores.switcher.getState().transition,
        soloIndices: audioState.soloIndices,
        isMonitorEnabled: isMonitorAudible(audioState),
        phoneLatencyMs: getLinkLatencyMs(stores),
      });
      sendState({ type: 'setAudioMix', mix });
    }
  }

  stores.audio.subscribe(sendMix);
  stores.document.subscribe(sendMix);
  stores.preferences.subscribe(sendMix);
  stores.switcher.subscribe(
    ({ transition }, previous) => transition !== previous.transition && sendMix(),
  );
  platform.engine.subscribeToEvents(
    (event) => event.type === 'audioLevels' && stores.levels.setState(event),
  );
}
