import { buildAudioMix } from '../../domain/audio/build-audio-mix';
import type { ServiceContext } from '../service-context';
import { createStateSender } from './create-state-sender';

/** Keeps the engine's mix equal to the stores, and the meters equal to the engine's levels. */
export function startAudioSync({ platform, stores }: ServiceContext): void {
  const sendState = createStateSender(platform.engine);

  function sendMix(): void {
    const { document } = stores.document.getState();
    if (document) {
      sendState({
        type: 'setAudioMix',
        mix: buildAudioMix(document, stores.switcher.getState().transition),
      });
    }
  }

  stores.document.subscribe(sendMix);
  stores.switcher.subscribe(
    ({ transition }, previous) => transition !== previous.transition && sendMix(),
  );
  platform.engine.subscribeToEvents(
    (event) => event.type === 'audioLevels' && stores.levels.setState(event),
  );
}
