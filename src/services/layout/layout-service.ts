import { createUniqueName } from '../../domain/document/fields';
import { findLayout, removeLayout, saveLayout } from '../../domain/layout/layout-edits';
import { createLayout, findPreset, type PresetName } from '../../domain/layout/layout-presets';
import { MAX_LAYOUT_COUNT, type Layout } from '../../domain/layout/layout-schema';
import { i18n } from '../../i18n';
import { createId } from '../../utils/create-id';
import { moveItem } from '../../utils/move-item';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';

/** Refusals are thrown as `UserError`. The lock makes every method do nothing. */
export interface LayoutService {
  /** Opens the editor on a layout that is not in the show yet. */
  startNewLayout(): void;
  /** Adds a layout of the show's sources and puts it on Preview. */
  addPresetLayout(presetName: PresetName): void;
  /** Saves the editor's draft, which is on air at once if its layout is, and closes the editor. */
  saveDraft(): void;
  /** Adds the layout or replaces the one with its id. Makes the name unique within the show. */
  saveLayout(layout: Layout): void;
  /** Changes a saved layout at once, also on air. */
  updateLayout(layoutId: string, edit: (layout: Layout) => Layout): void;
  duplicateLayout(layout: Layout): void;
  /** Moves the layout's button by `offset` positions. */
  moveLayout(layoutId: string, offset: number): void;
  removeLayout(layoutId: string): void;
}

/** A draft that the operator has not named takes the name of its preset. */
export function getLayoutName(layout: Layout): string {
  return layout.name || i18n.t(`layouts.presets.${findPreset(layout) ?? 'custom'}`);
}

function checkLayoutLimit(layouts: readonly Layout[]): void {
  if (layouts.length >= MAX_LAYOUT_COUNT) {
    throw new UserError(i18n.t('layouts.limit', { limit: MAX_LAYOUT_COUNT }));
  }
}

export function createLayoutService({ stores }: ServiceContext): LayoutService {
  const { editDocument, getEditableDocument } = stores.document.getState();

  const service: LayoutService = {
    startNewLayout() {
      const document = getEditableDocument();
      if (document) {
        checkLayoutLimit(document.layouts);
        stores.layoutEditor.getState().openEditor(createLayout(document, 'sideBySide', ''));
      }
    },
    addPresetLayout(presetName) {
      const document = getEditableDocument();
      if (document) {
        const layout = createLayout(document, presetName, '');
        service.saveLayout(layout);
        stores.switcher.getState().selectPreview(layout.id);
      }
    },
    saveDraft() {
      const { draft, closeEditor } = stores.layoutEditor.getState();
      if (draft && getEditableDocument()) {
        service.saveLayout(draft);
        closeEditor();
      }
    },
    saveLayout(layout) {
      editDocument((document) => {
        if (!findLayout(document, layout.id)) {
          checkLayoutLimit(document.layouts);
        }
        const otherLayouts = document.layouts.filter(({ id }) => id !== layout.id);
        const name = createUniqueName(getLayoutName(layout), otherLayouts);
        saveLayout(document, { ...layout, name });
      });
    },
    updateLayout(layoutId, edit) {
      const layout = getEditableDocument()?.layouts.find(({ id }) => id === layoutId);
      if (layout) {
        editDocument((document) => saveLayout(document, edit(layout)));
      }
    },
    duplicateLayout(layout) {
      const layers = layout.layers.map((layer) => ({ ...layer, id: createId() }));
      service.saveLayout({ ...layout, id: createId(), layers });
    },
    moveLayout(layoutId, offset) {
      editDocument((document) => {
        document.layouts = moveItem(document.layouts, layoutId, offset);
      });
    },
    removeLayout: (layoutId) => editDocument((document) => removeLayout(document, layoutId)),
  };
  return service;
}
