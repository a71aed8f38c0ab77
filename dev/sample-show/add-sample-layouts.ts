import type { ShowDocument } from '../../src/domain/document/document-schema';
import { BLACK_SOURCE_ID } from '../../src/domain/document/fields';
import { createLayer, setLayers } from '../../src/domain/layout/layout-edits';
import { createLayout, PRESETS, type PresetName } from '../../src/domain/layout/layout-presets';
import type { AppRuntime } from '../../src/services/create-app-runtime';

/** Adds three presets and a custom 3D layout, from the sample show's sources. */
export function addSampleLayouts({ services, stores }: AppRuntime): void {
  const document = stores.document.getState().document as ShowDocument;
  const findSourceId = (sourceName = ''): string =>
    document.sources.find(({ name }) => name === sourceName)?.id ?? BLACK_SOURCE_ID;

  function addPreset(presetName: PresetName, sourceNames: string[]): void {
    const layers = PRESETS[presetName].map((rectangle, index) =>
      createLayer(findSourceId(sourceNames[index]), rectangle),
    );
    services.layouts.saveLayout(setLayers(createLayout(document, presetName, ''), layers));
  }

  addPreset('sideBySide', ['Lectern', 'Guests']);
  addPreset('pictureInPicture', ['Wide', 'Lectern']);
  addPreset('quad', ['Wide', 'Lectern', 'Guests', 'Audience']);
  services.layouts.saveLayout({
    ...setLayers(createLayout(document, 'single', 'Interview'), [
      { ...createLayer(findSourceId('Guests'), { x: 0.07, y: 0.2, w: 0.6, h: 0.6 }), rotY: 24 },
      { ...createLayer(findSourceId('Lectern'), { x: 0.65, y: 0.2, w: 0.28, h: 0.6 }), rotY: -24 },
    ]),
    backgroundSourceId: findSourceId('Backdrop'),
  });
}
