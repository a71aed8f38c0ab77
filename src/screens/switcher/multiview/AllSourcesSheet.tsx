import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { PictureGrid } from '../../../components/video/PictureGrid';
import { SourcePicture } from '../../../components/video/SourcePicture';
import { TallyMark } from '../../../components/video/TallyMark';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { useCompositionName, useTally } from '../../../hooks/use-composition';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { AddSourceSheet } from '../../sources/AddSourceSheet';
import { SourceLabel } from './SourceLabel';

function SourceOption({ compositionId }: { compositionId: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { closeOverlay } = useOverlayControls();
  const { selectPreview, takeToProgram } = useRuntime().stores.switcher.getState();
  const name = useCompositionName(compositionId);
  const tally = useTally(compositionId);

  function sendAndClose(send: (id: string) => void): void {
    send(compositionId);
    closeOverlay();
  }

  return (
    <View style={tw('rounded-control bg-control')}>
      <Touchable
        aria-label={t('switcher.sendToPreview', { name })}
        onPress={() => sendAndClose(selectPreview)}
      >
        <SourcePicture sourceId={compositionId} isCompact>
          <TallyMark tally={tally} />
          <SourceLabel sourceId={compositionId} isCompact label={name} />
        </SourcePicture>
      </Touchable>
      <Button
        label={t('switcher.takeNow')}
        aria-label={t('switcher.sendToProgram', { name })}
        onPress={() => sendAndClose(takeToProgram)}
        classes="px-2"
      />
    </View>
  );
}

/** Sends any source, layout or black to Preview or straight to Program, on a tile or not. */
export function AllSourcesSheet(): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const sources = useShow((document) => document.sources);
  const layouts = useShow((document) => document.layouts);
  const compositionIds = [...[...sources, ...layouts].map(({ id }) => id), BLACK_SOURCE_ID];

  const addButton = (
    <Button
      variant="outline"
      icon={Plus}
      label={t('sources.add')}
      onPress={() => {
        closeOverlay();
        openOverlay(<AddSourceSheet />);
      }}
      classes="mt-3 flex-1"
    />
  );
  return (
    <Sheet title={t('switcher.allSources')} width="wide" footer={addButton}>
      <Text classes="text-muted">{t('switcher.allSourcesHint')}</Text>
      <PictureGrid>
        {compositionIds.map((id) => (
          <SourceOption key={id} compositionId={id} />
        ))}
      </PictureGrid>
    </Sheet>
  );
}
