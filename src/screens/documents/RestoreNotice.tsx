import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/NoticeButton';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';

/** Says why shows of the account may be missing from the list. */
export function RestoreNotice({ hasShows }: { hasShows: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { backup } = useRuntime().services;
  const { isSyncing, isWaiting, syncedAtMs, unreadableBackupCount } = useAppStore(
    'backup',
    (state) => state,
  );

  if (unreadableBackupCount > 0) {
    const message = t('backup.unreadable', { count: unreadableBackupCount });
    return <Notice tone="warning" message={message} />;
  }
  if (hasShows || syncedAtMs !== null) {
    return null;
  }
  if (isWaiting) {
    const retryButton = (
      <NoticeButton label={t('common.retry')} isBusy={isSyncing} onPress={backup.synchronize} />
    );
    return <Notice tone="warning" message={t('backup.restoreFailed')} action={retryButton} />;
  }
  return isSyncing ? <Notice tone="accent" message={t('backup.restoring')} /> : null;
}
