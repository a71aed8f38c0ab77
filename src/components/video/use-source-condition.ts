import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/use-runtime';
import type { IconComponent } from '../Icon';
import type { PillTone } from '../StatusPill';

export interface SourceCondition {
  label: string;
  tone: PillTone;
  /** Present if the source has no picture because of a fault. */
  faultIcon?: IconComponent;
}

/** Describes a source's status for the operator. */
export function useSourceCondition(sourceId: string): SourceCondition {
  const { t } = useTranslation();
  const status = useAppStore('sources', ({ statuses }) => statuses[sourceId]);
  if (!status) {
    return { label: t('sources.status.opening'), tone: 'neutral' };
  }
  if (status.status === 'error') {
    const label = t(
      status.errorCode === 'fileMissing'
        ? 'sources.status.fileMissing'
        : 'sources.status.unreadable',
    );
    return { label, tone: 'warning', faultIcon: FileX };
  }
  return { label: t('sources.status.ready'), tone: 'success' };
}
