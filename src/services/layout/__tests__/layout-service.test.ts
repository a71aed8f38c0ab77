import { createColorSource, createShow } from '../../../../test/factories';
import { createTestLayer, createTestLayout } from '../../../../test/layout-factories';
import { openTestShow } from '../../../../test/test-runtime';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { replaceLayer } from '../../../domain/layout/layout-edits';
import type { Layout } from '../../../domain/layout/layout-schema';
import { DRAFT_FEED_ID } from '../../../domain/scene/build-compositions';
import { hasDraftChanges } from '../../../stores/layout-editor-store';

const sources = [createColorSource(), createColorSource()];
const layer = createTestLayer({ sourceId: sources[0].id });
const layout = createTestLayout([layer]);

function setWidth(w: number) {
  return (draft: Layout) => replaceLayer(draft, { ...layer, w });
}

/** Opens a show whose only layout is on Program and in the editor. */
async function openEditedShow(layouts = [layout]) {
  const runtime = await openTestShow(createShow(sources, { layouts, programSourceId: layout.id }));
  const { layoutEditor } = runtime.stores;
  layoutEditor.getState().openEditor(layout);
  return {
    ...runtime,
    ...runtime.services.layouts,
    ...layoutEditor.getState(),
    getDraft: () => layoutEditor.getState().draft,
    getDrawnWidth: (feed: string) =>
      runtime.platform.engine.getLastCommand('setScene')!.scene.compositions[feed][1].transform[0],
  };
}

beforeEach(() => jest.useFakeTimers());

it('draws the draft without changing the layout on air', async () => {
  const { editDraft, getDrawnWidth } = await openEditedShow();
  editDraft(setWidth(0.25));
  expect([getDrawnWidth(DRAFT_FEED_ID), getDrawnWidth(layout.id)]).toEqual([0.25, 0.5]);
});

it('changes the layout on air on Save', async () => {
  const { editDraft, saveDraft, getDrawnWidth } = await openEditedShow();
  editDraft(setWidth(0.25));
  saveDraft();
  expect(getDrawnWidth(layout.id)).toBe(0.25);
});

it('undoes all steps of a gesture at once', async () => {
  const { editDraft, undoEdit, getDraft } = await openEditedShow();
  editDraft(setWidth(0.4), 'first');
  editDraft(setWidth(0.3), 'second');
  editDraft(setWidth(0.2), 'second');
  undoEdit();
  expect(getDraft()?.layers[0].w).toBe(0.4);
});

it('redoes an undone edit', async () => {
  const { editDraft, undoEdit, redoEdit, getDraft } = await openEditedShow();
  editDraft(setWidth(0.4));
  undoEdit();
  redoEdit();
  expect(getDraft()?.layers[0].w).toBe(0.4);
});

it('has no changes once an edit is reverted by hand', async () => {
  const { editDraft, stores } = await openEditedShow();
  editDraft(setWidth(0.4));
  editDraft(setWidth(0.5));
  expect(hasDraftChanges(stores.layoutEditor.getState())).toBe(false);
});

it('keeps the draft when Save is refused by the lock', async () => {
  const { editDraft, saveDraft, getDraft, stores } = await openEditedShow();
  editDraft(setWidth(0.4));
  stores.document.getState().editDocument((document) => (document.locked = true));
  saveDraft();
  expect(getDraft()?.layers[0].w).toBe(0.4);
});

it('saves black for a source that was removed while the editor was open', async () => {
  const { saveDraft, services, getDocument } = await openEditedShow();
  services.sources.removeSource(sources[0].id);
  saveDraft();
  expect(getDocument().layouts[0].layers[0].sourceId).toBe(BLACK_SOURCE_ID);
});

it('names new layouts after their preset', async () => {
  const { startNewLayout, saveDraft, getDocument } = await openEditedShow([]);
  startNewLayout();
  saveDraft();
  startNewLayout();
  saveDraft();
  expect(getDocument().layouts.map(({ name }) => name)).toEqual(['Side by side', 'Side by side 2']);
});

it('puts black on Program when its layout is deleted', async () => {
  const { removeLayout, getDocument } = await openEditedShow();
  removeLayout(layout.id);
  expect(getDocument()).toMatchObject({ layouts: [], programSourceId: BLACK_SOURCE_ID });
});

it('reorders the layouts', async () => {
  const otherLayout = createTestLayout();
  const { moveLayout, getDocument } = await openEditedShow([layout, otherLayout]);
  moveLayout(layout.id, 1);
  expect(getDocument().layouts).toEqual([otherLayout, layout]);
});

describe('with 32 layouts', () => {
  const layouts = [layout, ...Array.from({ length: 31 }, () => createTestLayout())];

  it('refuses a new one', async () => {
    const { startNewLayout } = await openEditedShow(layouts);
    expect(startNewLayout).toThrow('A show holds up to 32 layouts. Delete one first.');
  });

  it('refuses a duplicate', async () => {
    const { duplicateLayout } = await openEditedShow(layouts);
    expect(() => duplicateLayout(layout)).toThrow('A show holds up to 32 layouts.');
  });

  it('saves an existing one', async () => {
    const { editDraft, saveDraft, getDocument } = await openEditedShow(layouts);
    editDraft(setWidth(0.4));
    saveDraft();
    expect(getDocument().layouts[0].layers[0].w).toBe(0.4);
  });
});
