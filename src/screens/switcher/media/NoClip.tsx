import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { isClip } from '../../../services/source/clip-control';
import { AddSourceSheet } from '../../sources/AddSourceSheet';
import { PanelMessage } from '../panels/PanelMessage';

/** The Media panel while the selected bus has no clip. */
export function NoClip(): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { selectPreview } = useRuntime().stores.switcher.getState();
  const bus = useAppStore('selection', (state) => state.bus);
  const hasClips = useShow(({ sources }) => sources.some(isClip));

  const clipPicker = (
    <SourcePickerSheet
      title={t('switcher.media.chooseClip')}
      selectedId={null}
      isOffered={isClip}
      onSelect={selectPreview}
    />
  );
  return (
    <PanelMessage message={t(hasClips ? `switcher.media.noClip.${bus}` : 'switcher.media.noClips')}>
      <Button
        variant="outline"
        icon={hasClips ? Film : Plus}
        label={t(hasClips ? 'switcher.media.chooseClip' : 'switcher.media.addClip')}
        onPress={() => openOverlay(hasClips ? clipPicker : <AddSourceSheet />)}
      />
    </PanelMessage>
  );
}
