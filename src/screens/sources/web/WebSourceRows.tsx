import Pointer from 'lucide-react-native/icons/pointer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import type { SourceOfKind } from '../../../domain/source/source-schema';
import { getSiteName } from '../../../domain/source/web-address';
import { useAppStore } from '../../../hooks/use-runtime';

interface WebSourceRowsProps {
  source: SourceOfKind<'web'>;
  onControlPage(): void;
}

/** The menu rows of a web page. */
export function WebSourceRows({ source, onControlPage }: WebSourceRowsProps): ReactElement {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlayControls();
  const hasFailed = useAppStore('webPages', ({ statuses }) => statuses[source.id] === 'failed');
  const reloadPage = useAppStore('webPages', (state) => state.reloadPage);
  const failureMessage = t('graphics.web.failedMessage', { host: getSiteName(source.url) });

  return (
    <>
      {hasFailed && <Notice tone="warning" message={failureMessage} classes="mb-2" />}
      <ListRow
        icon={Pointer}
        title={t('graphics.web.control')}
        subtitle={t('graphics.web.controlHint')}
        onPress={() => {
          closeOverlay();
          onControlPage();
        }}
      />
      <ListRow
        icon={RotateCw}
        title={t('graphics.web.reload')}
        onPress={() => {
          closeOverlay();
          reloadPage(source.id);
        }}
      />
    </>
  );
}
