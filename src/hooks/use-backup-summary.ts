import { useTranslation } from 'react-i18next';
import { getBackupStatus } from '../stores/backup-store';
import { useNow } from './use-now';
import { useAppStore } from './use-runtime';

const RECENT_DURATION_MS = 60_000;

export interface BackupSummary {
  /** Such as `4 shows · backed up just now`. */
  label: string;
  /** The signed-in account's shows with changes that the server lacks. */
  pendingCount: number;
}

export function useBackupSummary(): BackupSummary {
  const { t } = useTranslation();
  const nowMs = useNow(RECENT_DURATION_MS);
  const email = useAppStore('account', ({ session }) => session?.email);
  const documents = Object.values(useAppStore('library', (state) => state.documents));
  const backup = useAppStore('backup', (state) => state);
  const statuses = email ? documents.map((item) => getBackupStatus(backup, item, email)) : [];
  const foreignCount = statuses.filter((status) => status === 'otherAccount').length;
  const backedUpCount = statuses.filter((status) => status === 'backedUp').length;
  const pendingCount = statuses.length - foreignCount - backedUpCount;

  function describeState(): string {
    if (!email) {
      return t('backup.summary.signedOut');
    }
    if (backup.isWaiting) {
      return t(pendingCount > 0 ? 'backup.summary.waiting' : 'backup.summary.offline', {
        count: pendingCount,
      });
    }
    if (statuses.includes('uploading')) {
      return t('backup.summary.syncing');
    }
    if (backedUpCount < statuses.length) {
      return t('backup.summary.refused', { count: statuses.length - backedUpCount });
    }
    const isRecent = backup.syncedAtMs !== null && nowMs - backup.syncedAtMs < RECENT_DURATION_MS;
    return t(isRecent ? 'backup.summary.backedUpNow' : 'backup.summary.backedUp');
  }

  const showCount = t('documents.showCount', { count: documents.length });
  const label =
    documents.length > 0 ? `${showCount} · ${describeState()}` : t('documents.empty.title');
  return { label, pendingCount };
}
