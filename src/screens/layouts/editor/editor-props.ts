import type { ReactElement } from 'react';
import type { Layer, Layout } from '../../../domain/layout/layout-schema';

/** What every part of the editor shows. They change the draft through the editor's store. */
export interface EditorProps {
  draft: Layout;
  selectedLayer: Layer | undefined;
  onSelectLayer(layerId: string | null): void;
}

export interface ArrangementProps extends EditorProps {
  toolbar: ReactElement;
}
