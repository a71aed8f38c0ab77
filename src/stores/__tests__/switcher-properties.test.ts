import fc from 'fast-check';
import { createColorSource, createMediaSource, createShow } from '../../../test/factories';
import { createTestLayer, createTestLayout } from '../../../test/layout-factories';
import { openTestShow } from '../../../test/test-runtime';
import { documentSchema } from '../../domain/document/document-schema';
import { BLACK_SOURCE_ID } from '../../domain/document/fields';
import type { Scene } from '../../domain/engine/scene-protocol';
import { addLayer, setLayers, setLayerSource } from '../../domain/layout/layout-edits';
import { getTally } from '../../domain/switcher/tally';
import { runAction } from '../../services/actions/action-table';

type Runtime = Awaited<ReturnType<typeof openTestShow>>;

/** `number` is random, and selects among whatever the show has at that moment. */
type Operation = (runtime: Runtime, number: number) => void;

const SEED = 20270111;
const RUN_COUNT = 100;

function pickId(items: { id: string }[], number: number) {
  return items[number % (items.length + 1)]?.id ?? BLACK_SOURCE_ID;
}

function listCompositions({ getDocument }: Runtime) {
  return [...getDocument().sources, ...getDocument().layouts];
}

const OPERATIONS: Record<string, Operation> = {
  selectPreview: (runtime, number) =>
    runtime.stores.switcher.getState().selectPreview(pickId(listCompositions(runtime), number)),
  takeToProgram: (runtime, number) =>
    runtime.stores.switcher.getState().takeToProgram(pickId(listCompositions(runtime), number)),
  cut: (runtime) => runAction(runtime, 'cut'),
  auto: (runtime) => runAction(runtime, 'auto'),
  nextTransition: (runtime) => runAction(runtime, 'nextTransition'),
  toggleKey: (runtime) => runAction(runtime, 'toggleKey'),
  toggleFadeToBlack: (runtime) => runAction(runtime, 'toggleFadeToBlack'),
  moveTBar: ({ stores }, number) => stores.switcher.getState().moveTBar((number % 5) / 4),
  addSource: ({ services }) => services.sources.addSource(createColorSource()),
  removeSource: ({ services, getDocument }, number) =>
    services.sources.removeSource(pickId(getDocument().sources, number)),
  startNewLayout: ({ services }) => services.layouts.startNewLayout(),
  addDraftLayer: ({ stores, getDocument }) =>
    stores.layoutEditor.getState().editDraft((draft) => addLayer(getDocument(), draft)),
  saveDraft: ({ services }) => services.layouts.saveDraft(),
  removeLayout: ({ services, getDocument }, number) =>
    services.layouts.removeLayout(pickId(getDocument().layouts, number)),
  cutLayer: ({ services, getDocument }, number) =>
    services.layouts.updateLayout(getDocument().previewSourceId, (layout) =>
      setLayerSource(
        layout,
        layout.layers[number % 3]?.id ?? null,
        pickId(getDocument().sources, number),
      ),
    ),
  setLayerOpacity: ({ services, getDocument }, number) =>
    services.layouts.updateLayout(getDocument().programSourceId, (layout) =>
      setLayers(
        layout,
        layout.layers.map((layer) => ({ ...layer, opacity: number % 2 })),
      ),
    ),
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(99)), {
  maxLength: 40,
  size: 'max',
});

function openBusyShow() {
  const wipeClip = createMediaSource({ hasAlpha: true });
  const sources = [createColorSource(), createColorSource(), createColorSource(), wipeClip];
  const layouts = [0, 1].map((index) =>
    createTestLayout([createTestLayer({ sourceId: sources[index].id })], {
      backgroundSourceId: sources[index + 1].id,
    }),
  );
  const transition = { type: 'videoWipe', durationMs: 1000, wipeSourceId: wipeClip.id } as const;
  return openTestShow(createShow(sources, { layouts, transition, dskSourceId: sources[2].id }));
}

function getScene({ platform }: Runtime) {
  return platform.engine.getLastCommand('setScene')!.scene;
}

/** Runs random operations, and calls `check` after each. */
function assertAfterEachStep(check: (runtime: Runtime) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const runtime = await openBusyShow();
    for (const [name, number] of steps) {
      OPERATIONS[name](runtime, number);
      check(runtime);
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

/** Derives tally from what the engine was told to draw, without the app's tally rules. */
function getDrawnTally(scene: Scene, sourceId: string) {
  const isDrawnIn = (compositionId: string) =>
    scene.compositions[compositionId]?.some(
      (item) => item.sourceId === sourceId && item.opacity > 0,
    );
  const { transition, programId, previewId, downstreamKey } = scene;
  const programIds = transition ? [transition.fromId, transition.toId] : [programId];
  if (programIds.some(isDrawnIn) || downstreamKey?.sourceId === sourceId) {
    return 'program';
  }
  return isDrawnIn(previewId) ? 'preview' : 'idle';
}

beforeEach(() => jest.useFakeTimers());

it('leaves no dangling id in the show or the transition', () =>
  assertAfterEachStep((runtime) => {
    const document = runtime.getDocument();
    const { transition } = runtime.stores.switcher.getState();
    const knownIds = [null, BLACK_SOURCE_ID, ...listCompositions(runtime).map(({ id }) => id)];
    const referencedIds = [
      document.programSourceId,
      document.previewSourceId,
      document.dskSourceId,
      document.transition.wipeSourceId,
      ...document.multiview.tiles,
      ...document.audio.channels.map(({ inputRef }) => inputRef),
      ...document.layouts.map(({ backgroundSourceId }) => backgroundSourceId),
      ...document.layouts.flatMap(({ layers }) => layers.map(({ sourceId }) => sourceId)),
      ...(transition ? [transition.fromId, transition.toId, transition.wipeSourceId] : []),
    ];
    expect(referencedIds.filter((id) => !knownIds.includes(id))).toEqual([]);
  }));

it('keeps the show valid for saving', () =>
  assertAfterEachStep(({ getDocument }) => {
    expect(documentSchema.safeParse(getDocument()).error).toBeUndefined();
  }));

it('keeps tally equal to what the engine draws', () =>
  assertAfterEachStep((runtime) => {
    const document = runtime.getDocument();
    const { transition } = runtime.stores.switcher.getState();
    expect(document.sources.map(({ id }) => getTally(document, transition, id))).toEqual(
      document.sources.map(({ id }) => getDrawnTally(getScene(runtime), id)),
    );
  }));

it('changes nothing while locked', () => {
  const property = fc.asyncProperty(stepsArbitrary, stepsArbitrary, async (steps, lockedSteps) => {
    const runtime = await openBusyShow();
    const { stores, platform, getDocument } = runtime;
    const takeSnapshot = () => [
      getDocument(),
      stores.switcher.getState(),
      stores.layoutEditor.getState(),
      platform.engine.commands.length,
    ];
    steps.forEach(([name, number]) => OPERATIONS[name](runtime, number));
    runAction(runtime, 'toggleLock');
    const snapshot = takeSnapshot();
    lockedSteps.forEach(([name, number]) => OPERATIONS[name](runtime, number));
    expect(takeSnapshot()).toEqual(snapshot);
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
