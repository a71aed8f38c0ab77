import type { AppRuntime } from '../../src/services/create-app-runtime';
import { SWATCHES } from '../../src/theme/colors';
import { createId } from '../../src/utils/create-id';

/** Adds a lower third and puts it on air as the downstream key. */
export function addSampleTitle({ services, stores }: AppRuntime): void {
  const id = createId();
  services.sources.addSource({
    id,
    kind: 'title',
    name: 'Title',
    content: {
      template: 'lowerThird',
      heading: 'Opening talk',
      subheading: 'Main hall',
      color: SWATCHES.blue,
    },
  });
  stores.document
    .getState()
    .editDocument((draft) => Object.assign(draft, { dskSourceId: id, dskOn: true }));
}
