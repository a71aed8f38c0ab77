import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VideoLabel } from '../../components/video/VideoLabel';
import type { ShowDocument } from '../../domain/document/document-schema';
import { formatVideoSettings } from '../../domain/document/video-settings';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { getThumbnailPath } from '../../services/library/storage-paths';
import { SWATCHES } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { BackupStatusButton } from './BackupStatusButton';
import { DocumentMenu } from './DocumentMenu';
import { formatUpdatedTime } from './format-updated-time';

interface DocumentCardProps {
  document: ShowDocument;
  nowMs: number;
  /** Omits the source count. */
  isCompact: boolean;
}

/** Memoized, because the list stays mounted and changes with every autosave of an open show. */
export const DocumentCard = memo(function DocumentCardContent({
  document,
  nowMs,
  isCompact,
}: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { platform, services, stores } = useRuntime();
  const openOverlay = useOpenOverlay();
  const thumbnailTimeMs = useAppStore('library', (state) => state.thumbnailTimesMs[document.id]);
  const hasBackupButton = useAppStore('account', ({ session }) => session !== null);
  // The query makes the image cache load a replaced file.
  const thumbnailUri = `${platform.fileSystem.getUri(getThumbnailPath(document.id))}?time=${thumbnailTimeMs}`;
  const updatedTime = formatUpdatedTime(Date.parse(document.updatedAt), nowMs);
  const sourceCount = t('documents.sourceCount', { count: document.sources.length });
  const details = isCompact ? updatedTime : `${updatedTime} · ${sourceCount}`;

  /** Another device's save or deletion may have arrived since the last render. */
  function openShow(): void {
    const currentDocument = stores.library.getState().documents[document.id];
    if (currentDocument) {
      services.show.openShow(currentDocument);
    }
  }

  return (
    <Card>
      <Touchable
        aria-label={t('documents.open', { name: document.name })}
        accessibilityHint={details}
        onPress={openShow}
        classes="p-2"
      >
        <View
          style={tw(
            'aspect-video items-center justify-center overflow-hidden rounded-control bg-control',
          )}
        >
          {thumbnailTimeMs === undefined ? (
            <>
              <Gradient colors={[SWATCHES.navy, SWATCHES.blue]} angleDegrees={135} />
              <View style={tw('rounded-full bg-on-fill/15 p-4')}>
                <Icon icon={Clapperboard} color="on-fill" size={28} />
              </View>
            </>
          ) : (
            <Image source={{ uri: thumbnailUri }} style={tw('absolute inset-0')} />
          )}
          <VideoLabel font="mono" label={formatVideoSettings(document)} />
        </View>
        <View style={tw('gap-0.5 pb-1.5 pl-2 pt-3', hasBackupButton ? 'pr-22' : 'pr-11')}>
          <Text font="semibold" numberOfLines={1} classes="text-base">
            {document.name}
          </Text>
          <Text numberOfLines={2} classes="text-muted">
            {details}
          </Text>
        </View>
      </Touchable>
      <View style={tw('absolute bottom-3 right-2 flex-row items-center')}>
        <BackupStatusButton document={document} />
        <IconButton
          icon={Ellipsis}
          label={t('common.moreFor', { name: document.name })}
          onPress={() => openOverlay(<DocumentMenu document={document} />)}
        />
      </View>
    </Card>
  );
});
