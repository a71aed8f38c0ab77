import { useTranslation } from 'react-i18next';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';

export interface ShowLock {
  isLocked: boolean;
  setLocked(isLocked: boolean): void;
  showUnlockHint(): void;
}

export function useShowLock(): ShowLock {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  return {
    isLocked: useAppStore('document', ({ document }) => document?.locked ?? false),
    setLocked: (isLocked) =>
      stores.document.getState().forceEdit((draft) => {
        draft.locked = isLocked;
      }),
    showUnlockHint: () =>
      stores.toasts.getState().showToast({ tone: 'warning', message: t('lock.hint') }),
  };
}
