import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isProOnlyInput } from '../../domain/entitlement/gates';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { i18n } from '../../i18n';
import type { SourceStatus } from '../../stores/source-store';
import type { WebPageStatus } from '../../stores/web-page-store';
import type { IconComponent } from '../Icon';
import type { PillTone } from '../StatusPill';

export interface SourceCondition {
  label: string;
  tone: PillTone;
  /** Present if the source has no picture. */
  faultIcon?: IconComponent;
}

/** A loading page has no fault icon, because its last picture stays on air during a reload. */
const WEB_PAGE_CONDITIONS: Record<WebPageStatus, Omit<SourceCondition, 'label'>> = {
  loading: { tone: 'neutral' },
  loaded: { tone: 'success' },
  failed: { tone: 'warning', faultIcon: TriangleAlert },
};

function describeStatus(status: SourceStatus | undefined): SourceCondition {
  switch (status?.status) {
    case undefined:
      return { label: i18n.t('sources.status.opening'), tone: 'neutral' };
    case 'ready':
      return { label: i18n.t('sources.status.ready'), tone: 'success' };
    case 'connecting':
      return { label: i18n.t('phones.status.connecting'), tone: 'neutral', faultIcon: Hourglass };
    case 'live':
      return { label: i18n.t('phones.status.live'), tone: 'success' };
    case 'lost':
      return { label: i18n.t('phones.status.lost'), tone: 'warning', faultIcon: WifiOff };
    case 'error': {
      if (status.type === 'liveStatus') {
        const label = i18n.t(`phones.status.${status.errorCode}`);
        return { label, tone: 'warning', faultIcon: TriangleAlert };
      }
      const labelKey = status.errorCode === 'fileMissing' ? 'fileMissing' : 'unreadable';
      return { label: i18n.t(`sources.status.${labelKey}`), tone: 'warning', faultIcon: FileX };
    }
  }
}

/** Describes a source's status for the operator. */
export function useSourceCondition(sourceId: string): SourceCondition {
  const { t } = useTranslation();
  const status = useAppStore('sources', ({ statuses }) => statuses[sourceId]);
  const sources = useShow((document) => document.sources);
  const needsPro = useAppStore('account', (account) => isProOnlyInput(sources, sourceId, account));
  const pageStatus = useAppStore('webPages', ({ statuses }) => statuses[sourceId]);
  if (pageStatus) {
    return { label: t(`graphics.web.status.${pageStatus}`), ...WEB_PAGE_CONDITIONS[pageStatus] };
  }
  return needsPro
    ? { label: t('phones.status.pro'), tone: 'accent', faultIcon: Lock }
    : describeStatus(status);
}
