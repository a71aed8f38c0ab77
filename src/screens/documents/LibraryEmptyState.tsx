import HardDrive from 'lucide-react-native/icons/hard-drive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { MultiviewIllustration } from './MultiviewIllustration';
import { NewShowButton } from './NewShowButton';
import { QuickMulticamButton } from './QuickMulticamButton';

interface LibraryEmptyStateProps {
  /** The search that matched nothing, or an empty string if there are no shows. */
  query: string;
  onClearQuery(): void;
}

/** Says why the list has no cards: loading, failure, no match or no shows. */
export function LibraryEmptyState({ query, onClearQuery }: LibraryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { library } = useRuntime().services;
  const loadStatus = useAppStore('library', (state) => state.loadStatus);

  if (loadStatus === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('documents.loading')}
        size="large"
        color={colors.accent}
        style={tw('grow')}
      />
    );
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon={HardDrive}
        title={t('documents.loadFailed.title')}
        message={t('documents.loadFailed.message')}
      >
        <Button
          size="large"
          variant="primary"
          label={t('common.retry')}
          onPress={library.loadLibrary}
        />
      </EmptyState>
    );
  }
  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('documents.noResults.title', { query })}
        message={t('documents.noResults.message')}
      >
        <Button
          size="large"
          variant="outline"
          label={t('documents.noResults.action')}
          onPress={onClearQuery}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<MultiviewIllustration />}
      title={t('documents.empty.title')}
      message={t('documents.empty.message')}
    >
      <NewShowButton size="large" />
      <QuickMulticamButton size="large" />
    </EmptyState>
  );
}
