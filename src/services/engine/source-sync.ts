import { buildSourceDescriptors } from '../../domain/source/build-source-descriptors';
import type { ServiceContext } from '../service-context';
import { createStateSender } from './create-state-sender';

/** Keeps the engine's sources equal to the open show's, plus those of the descriptor store. */
export function startSourceSync({ platform, stores }: ServiceContext): void {
  const sendState = createStateSender(platform.engine);

  function sendSources(): void {
    const showSources = stores.document.getState().document?.sources ?? [];
    const sources = [
      ...buildSourceDescriptors(showSources, platform.fileSystem.resolvePath),
      ...Object.values(stores.descriptors.getState()).flat(),
    ];
    sendState({ type: 'setSources', sources });
  }

  stores.descriptors.subscribe(sendSources);
  stores.document.subscribe(({ document }, previous) => {
    if (document?.id !== previous.document?.id) {
      stores.sources.setState(stores.sources.getInitialState());
    }
    if (document?.sources !== previous.document?.sources) {
      sendSources();
    }
  });
}
