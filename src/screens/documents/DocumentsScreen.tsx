import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardGrid } from '../../components/CardGrid';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { HomePage, useHomeContentStyle } from '../../components/HomePage';
import { ResumeShowNotice } from '../../components/outputs/ResumeShowNotice';
import { searchDocuments } from '../../domain/document/search-documents';
import { useBackupSummary } from '../../hooks/use-backup-summary';
import { useNow } from '../../hooks/use-now';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { DocumentCard } from './DocumentCard';
import { LibraryEmptyState } from './LibraryEmptyState';
import { NewShowButton } from './NewShowButton';
import { QuickMulticamButton } from './QuickMulticamButton';
import { RestoreNotice } from './RestoreNotice';
import { UnreadableFilesNotice } from './UnreadableFilesNotice';

const CARD_GAP = 20;
const TIME_REFRESH_INTERVAL_MS = 30_000;

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const isCompact = isPhone && isLandscape;
  const contentStyle = useHomeContentStyle(CARD_GAP / 2);
  const nowMs = useNow(TIME_REFRESH_INTERVAL_MS);
  const documents = useAppStore('library', (state) => state.documents);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchDocuments(Object.values(documents), query),
    [documents, query],
  );
  const hasShows = Object.keys(documents).length > 0;
  const backupSummary = useBackupSummary();

  const searchField = (
    <Field
      {...VERBATIM_INPUT}
      icon={Search}
      label={t('documents.search')}
      returnKeyType="search"
      value={query}
      onChangeText={setQuery}
      classes={isLandscape ? 'w-56' : 'flex-1'}
    />
  );

  return (
    <HomePage
      icon={Clapperboard}
      title={t('documents.title')}
      subtitle={hasShows ? backupSummary.label : undefined}
      actions={
        hasShows && (
          <>
            {isLandscape && searchField}
            {(isLandscape || !isPhone) && <QuickMulticamButton isCompact={isPhone} />}
            <NewShowButton />
          </>
        )
      }
    >
      <CardGrid
        items={matches}
        minCardWidth={isCompact ? 240 : 320}
        gap={CARD_GAP}
        contentContainerStyle={contentStyle}
        renderCard={(document) => (
          <DocumentCard document={document} nowMs={nowMs} isCompact={isCompact} />
        )}
        ListHeaderComponent={
          <View style={tw('gap-2 px-2.5 pb-1')}>
            {hasShows && !isLandscape && (
              <View style={tw('flex-row items-center gap-2')}>
                {searchField}
                {isPhone && <QuickMulticamButton isCompact />}
              </View>
            )}
            <ResumeShowNotice />
            <UnreadableFilesNotice errorCode="readFailed" />
            <UnreadableFilesNotice errorCode="damaged" />
            <UnreadableFilesNotice errorCode="newerVersion" />
            <RestoreNotice hasShows={hasShows} />
          </View>
        }
        ListEmptyComponent={
          <LibraryEmptyState
            query={hasShows ? query.trim() : ''}
            onClearQuery={() => setQuery('')}
          />
        }
      />
    </HomePage>
  );
}
