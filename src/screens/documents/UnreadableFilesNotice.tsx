import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/NoticeButton';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import type { UnreadableFile } from '../../stores/library-store';

/** Reports the show files that failed with `errorCode`, with the next step. */
export function UnreadableFilesNotice({
  errorCode,
}: Pick<UnreadableFile, 'errorCode'>): ReactElement | null {
  const { t } = useTranslation();
  const { library } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const count = useAppStore(
    'library',
    ({ unreadableFiles }) => unreadableFiles.filter((file) => file.errorCode === errorCode).length,
  );
  if (count === 0) {
    return null;
  }

  const deleteConfirmation = (
    <Confirmation
      title={t('documents.deleteDamaged.title', { count })}
      message={t('documents.deleteDamaged.message')}
      confirmLabel={t('common.delete')}
      onConfirm={library.deleteDamagedFiles}
    />
  );
  const action = {
    damaged: { label: t('common.delete'), onPress: () => openOverlay(deleteConfirmation) },
    readFailed: { label: t('common.retry'), onPress: library.loadLibrary },
    newerVersion: undefined,
  }[errorCode];

  return (
    <Notice
      tone="warning"
      message={t(`documents.unreadable.${errorCode}`, { count })}
      action={action && <NoticeButton {...action} />}
    />
  );
}
