import { useEffect, useState, type ReactElement } from 'react';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useShowNavigation } from '../../navigation/routes';
import { LayoutEditor } from './editor/LayoutEditor';
import { LayoutGallery } from './LayoutGallery';

/** Shows the editor while there is a draft, and otherwise the show's layouts. */
export function LayoutsScreen(): ReactElement | null {
  const navigation = useShowNavigation();
  const { closeEditor } = useRuntime().stores.layoutEditor.getState();
  const draft = useAppStore('layoutEditor', (state) => state.draft);
  const [wasOpenedForDraft] = useState(draft !== null);
  const isFinished = wasOpenedForDraft && draft === null;

  useEffect(() => closeEditor, [closeEditor]);
  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Switcher');
    }
  }, [isFinished, navigation]);

  if (draft) {
    return <LayoutEditor draft={draft} />;
  }
  return isFinished ? null : <LayoutGallery />;
}
