import { getOnAirSourceIds } from '../../domain/switcher/tally';
import type { ServiceContext } from '../service-context';

/** Starts a clip when it reaches Program and pauses it when it leaves. Opening a show starts none. */
export function startPlayWhenTaken({ platform, stores }: ServiceContext): void {
  let previousDocumentId: string | undefined;
  let previousSourceIds: string[] = [];

  function controlClips(): void {
    const { document } = stores.document.getState();
    const onAirSourceIds = document
      ? getOnAirSourceIds(document, stores.switcher.getState().transition)
      : [];
    if (document && document.id === previousDocumentId) {
      for (const source of document.sources) {
        const isOnAir = onAirSourceIds.includes(source.id);
        if (
          source.kind === 'media' &&
          source.playsWhenTaken &&
          isOnAir !== previousSourceIds.includes(source.id)
        ) {
          platform.engine.sendCommand({
            type: 'controlMedia',
            sourceId: source.id,
            action: isOnAir ? 'play' : 'pause',
          });
        }
      }
    }
    previousDocumentId = document?.id;
    previousSourceIds = onAirSourceIds;
  }

  stores.document.subscribe(controlClips);
  stores.switcher.subscribe(
    ({ transition }, previous) => transition !== previous.transition && controlClips(),
  );
}
