import { buildSourceDescriptors } from '../../domain/source/build-source-descriptors';
import type { ServiceContext } from '../service-context';
import { createStateSender } from './create-state-sender';

/** Keeps the engine's sources equal to the open show's. */
export function startSourceSync({ platform, stores }: ServiceContext): void {
  const sendState = createStateSender(platform.engine);

  stores.document.subscribe(({ document }, previous) => {
    if (document?.id !== previous.document?.id) {
      stores.sources.setState(stores.sources.getInitialState());
    }
    if (document?.sources !== previous.document?.sources) {
      const sources = buildSourceDescriptors(
        document?.sources ?? [],
        platform.fileSystem.resolvePath,
      );
      sendState({ type: 'setSources', sources });
    }
  });
}
