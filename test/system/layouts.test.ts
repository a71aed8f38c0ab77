import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { applyCropDrag } from '../../src/domain/layout/layer-drag';
import { createLayout, type PresetName } from '../../src/domain/layout/layout-presets';
import type { Layer, Layout } from '../../src/domain/layout/layout-schema';
import { createColorSource } from '../factories';
import { createTestLayer, createTestLayout } from '../layout-factories';
import { waitUntil } from '../wait-until';
import { createTemporaryDirectory } from './support/cleanup';
import { runFfmpeg } from './support/media';
import { attachProgramMonitor } from './support/program-monitor';
import { openSystemShow } from './support/system-show';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
  pink: [255, 128, 128],
};

/** A point in fractions of the frame, and its colour. */
type Probe = [x: number, y: number, colorName: string];

function nameColor(color: number[]) {
  const match = Object.entries(COLORS).find(([, expected]) =>
    expected.every((value, index) => Math.abs(value - color[index]) <= 6),
  );
  return match?.[0] ?? color.join();
}

/** Opens a show with red, green, blue, yellow and white sources. White is every background. */
async function openColorShow() {
  const show = await openSystemShow();
  const sources = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#FFFFFF'].map((colorA) =>
    createColorSource({ colorA }),
  );
  sources.forEach(show.services.sources.addSource);
  const readPixel = attachProgramMonitor(show.host);

  function takeLayout(layout: Layout) {
    show.services.layouts.saveLayout({ ...layout, backgroundSourceId: sources[4].id });
    show.stores.switcher.getState().takeToProgram(layout.id);
  }

  return {
    ...show,
    redId: sources[0].id,
    takeLayout,
    takeLayer: (layer: Layer) => takeLayout(createTestLayout([layer])),
    /** Adds a 16:9 picture whose left half is red and whose right half is blue. */
    addSplitPicture() {
      const uri = path.join(createTemporaryDirectory(), 'split.png');
      const filter = 'color=red:640x360,format=rgb24,drawbox=x=320:w=320:c=blue:t=fill';
      runFfmpeg(['-f', 'lavfi', '-i', filter, '-frames:v', '1', uri]);
      return show.services.sources.addFileSource('image', { name: 'split.png', uri });
    },
    async expectProgram(probes: Probe[]) {
      const readProbes = () => probes.map(([x, y]) => [x, y, nameColor(readPixel(x, y))]);
      // After a timeout, the assertion reports which probes differ.
      await waitUntil(() => isDeepStrictEqual(readProbes(), probes)).catch(() => undefined);
      expect(readProbes()).toEqual(probes);
    },
  };
}

const PRESET_PROBES: Record<PresetName, Probe[]> = {
  single: [
    [0.01, 0.01, 'red'],
    [0.99, 0.99, 'red'],
  ],
  sideBySide: [
    [0.03, 0.28, 'red'],
    [0.48, 0.72, 'red'],
    [0.5, 0.5, 'white'],
    [0.52, 0.28, 'green'],
    [0.97, 0.72, 'green'],
    [0.25, 0.25, 'white'],
  ],
  pictureInPicture: [
    [0.62, 0.62, 'red'],
    [0.64, 0.64, 'green'],
    [0.94, 0.94, 'green'],
    [0.97, 0.97, 'red'],
  ],
  quad: [
    [0.49, 0.49, 'red'],
    [0.51, 0.49, 'green'],
    [0.49, 0.51, 'blue'],
    [0.51, 0.51, 'yellow'],
  ],
};

it.each(Object.keys(PRESET_PROBES) as PresetName[])('draws the %s preset', async (presetName) => {
  const show = await openColorShow();
  show.stores.switcher.getState().takeToProgram(show.getDocument().sources[2].id);
  show.takeLayout(createLayout(show.getDocument(), presetName, 'Preset'));
  await show.expectProgram(PRESET_PROBES[presetName]);
});

it('draws a layer turned about y taller at its near edge than at its far edge', async () => {
  const show = await openColorShow();
  show.takeLayer(createTestLayer({ sourceId: show.redId, rotY: 60 }));
  await show.expectProgram([
    [0.33, 0.5, 'white'],
    [0.36, 0.22, 'red'],
    [0.59, 0.26, 'white'],
    [0.59, 0.3, 'red'],
    [0.62, 0.5, 'white'],
  ]);
});

it('draws a layer tilted about x wider at its near edge than at its far edge', async () => {
  const show = await openColorShow();
  show.takeLayer(createTestLayer({ sourceId: show.redId, rotX: 60 }));
  await show.expectProgram([
    [0.24, 0.62, 'red'],
    [0.26, 0.4, 'white'],
    [0.29, 0.4, 'red'],
    [0.5, 0.37, 'white'],
  ]);
});

it('keeps the middle of a turned picture at the layer’s centre, as perspective does', async () => {
  const show = await openColorShow();
  show.takeLayer(createTestLayer({ sourceId: await show.addSplitPicture(), rotY: 60 }));
  // The outline's midpoint is at 0.477, where an affine mapping would put the split.
  await show.expectProgram([
    [0.49, 0.5, 'red'],
    [0.51, 0.5, 'blue'],
  ]);
});

it('keeps the picture still when an edge is cropped', async () => {
  const show = await openColorShow();
  const drag = {
    layer: createTestLayer({ sourceId: await show.addSplitPicture() }),
    handle: { x: -1, y: 0 } as const,
    translation: { x: 0.15, y: 0 },
    snapLines: { x: [], y: [] },
    snapDistance: { x: 0, y: 0 },
  };
  show.takeLayer(applyCropDrag(drag, 16 / 9));
  await show.expectProgram([
    [0.39, 0.5, 'white'],
    [0.41, 0.5, 'red'],
    [0.49, 0.5, 'red'],
    [0.51, 0.5, 'blue'],
  ]);
});

it('blends a layer of half opacity with the background', async () => {
  const show = await openColorShow();
  show.takeLayer(createTestLayer({ sourceId: show.redId, opacity: 0.5 }));
  await show.expectProgram([[0.5, 0.5, 'pink']]);
});

it('draws black in a layer whose source was removed', async () => {
  const show = await openColorShow();
  show.takeLayer(createTestLayer({ sourceId: show.redId }));
  show.services.sources.removeSource(show.redId);
  await show.expectProgram([
    [0.1, 0.1, 'white'],
    [0.5, 0.5, 'black'],
  ]);
});
