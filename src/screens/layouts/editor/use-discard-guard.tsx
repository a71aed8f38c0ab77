import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { useShowNavigation } from '../../../navigation/routes';
import { hasDraftChanges } from '../../../stores/layout-editor-store';

/** Makes every way out of the editor ask before it discards changes. Returns Cancel's handler. */
export function useDiscardGuard(): () => void {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const navigation = useShowNavigation();
  const openOverlay = useOpenOverlay();
  const hasChanges = useAppStore('layoutEditor', hasDraftChanges);
  const { closeEditor } = stores.layoutEditor.getState();

  function confirmDiscard(onConfirm: () => void): void {
    if (stores.document.getState().getEditableDocument()) {
      openOverlay(
        <Confirmation
          title={t('common.discardTitle')}
          message={t('layouts.editor.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={onConfirm}
        />,
      );
    }
  }

  usePreventRemove(hasChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
  return hasChanges ? () => confirmDiscard(closeEditor) : closeEditor;
}
