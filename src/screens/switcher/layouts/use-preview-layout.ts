import { findLayout } from '../../../domain/layout/layout-edits';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useShow } from '../../../hooks/use-runtime';

/** Returns the layout on Preview, whose layers the Switcher can change. */
export function usePreviewLayout(): Layout | undefined {
  return useShow((document) => findLayout(document, document.previewSourceId));
}
