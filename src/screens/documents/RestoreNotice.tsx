import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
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
      <Button
        variant="ghost"
        label={t('common.retry')}
        isBusy={isSyncing}
        onPress={backup.synchronize}
        classes="-mr-3 shrink-0 px-3"
      />
    );
    return <Notice tone="warning" message={t('backup.restoreFailed')} action={retryButton} />;
  }
  return isSyncing ? <Notice tone="accent" message={t('backup.restoring')} /> : null;
}
