import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { useConsoleState } from '../../../hooks/use-action';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { findMissingMediaReason, isClipOrPage } from '../../../services/source/page-control';
import { AddSourceSheet } from '../../sources/AddSourceSheet';
import { PanelMessage } from '../panels/PanelMessage';

/** The Media panel while the selected bus has neither a clip nor a web page. */
export function NoMedia(): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { selectPreview } = useRuntime().stores.switcher.getState();
  const reason = useConsoleState(findMissingMediaReason);
  const hasMedia = useShow(({ sources }) => sources.some(isClipOrPage));

  const picker = (
    <SourcePickerSheet
      title={t('switcher.media.choose')}
      selectedId={null}
      isOffered={isClipOrPage}
      onSelect={selectPreview}
    />
  );
  return (
    <PanelMessage message={hasMedia && reason ? reason : t('switcher.media.emptyShow')}>
      <Button
        variant="outline"
        icon={hasMedia ? Film : Plus}
        label={t(hasMedia ? 'switcher.media.choose' : 'switcher.media.addClip')}
        onPress={() => openOverlay(hasMedia ? picker : <AddSourceSheet />)}
      />
    </PanelMessage>
  );
}
