import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/use-runtime';

const ERROR_CODES = ['damaged', 'newerVersion'] as const;

export function UnreadableFilesNotice(): ReactElement {
  const { t } = useTranslation();
  const unreadableFiles = useAppStore('library', (state) => state.unreadableFiles);
  return (
    <>
      {ERROR_CODES.map((errorCode) => {
        const count = unreadableFiles.filter((file) => file.errorCode === errorCode).length;
        return (
          count > 0 && (
            <Notice
              key={errorCode}
              tone="warning"
              message={t(`documents.unreadable.${errorCode}`, { count })}
            />
          )
        );
      })}
    </>
  );
}
