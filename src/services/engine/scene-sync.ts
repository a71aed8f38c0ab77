import { buildVideoFormat } from '../../domain/document/video-settings';
import { getShowEntitlement, getShowVideoSettings } from '../../domain/entitlement/gates';
import { buildScene } from '../../domain/scene/build-scene';
import type { ServiceContext } from '../service-context';
import { createStateSender } from './create-state-sender';

/** Keeps the engine's format, scene and transition position equal to the stores. */
export function startSceneSync({ platform, stores }: ServiceContext): void {
  const sendState = createStateSender(platform.engine);

  function sendScene(): void {
    const { document } = stores.document.getState();
    const { transition, isFadedToBlack } = stores.switcher.getState();
    const draftLayout = stores.layoutEditor.getState().draft;
    const allowance = stores.account.getState();
    const entitlement = getShowEntitlement(allowance);
    if (document) {
      sendState({
        type: 'setFormat',
        format: buildVideoFormat(getShowVideoSettings(document, allowance)),
      });
      sendState({
        type: 'setScene',
        scene: buildScene({ document, transition, isFadedToBlack, entitlement, draftLayout }),
      });
    }
  }

  stores.document.subscribe(sendScene);
  stores.account.subscribe(sendScene);
  stores.layoutEditor.subscribe(sendScene);
  stores.switcher.subscribe(({ transition, tBarPosition }, previous) => {
    if (
      transition &&
      transition === previous.transition &&
      tBarPosition !== previous.tBarPosition
    ) {
      platform.engine.sendCommand({
        type: 'setTransitionPosition',
        transitionId: transition.id,
        position: tBarPosition,
      });
    } else {
      sendScene();
    }
  });
}
