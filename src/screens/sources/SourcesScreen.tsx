import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { EmptyState } from '../../components/EmptyState';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { ShowPage } from '../../components/show/ShowPage';
import { useFontScale } from '../../components/text-system';
import { Text } from '../../components/Text';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { AddSourceSheet } from './AddSourceSheet';
import { formatSourceCounts } from './format-source-counts';
import { WaitingPhonesNotice } from './phones/WaitingPhonesNotice';
import { SourceCard } from './SourceCard';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const fontScale = useFontScale();
  const openOverlay = useOpenOverlay();
  const sources = useShow((document) => document.sources);
  const addButton = (
    <Button
      variant="primary"
      icon={Plus}
      label={t('sources.add')}
      onPress={() => openOverlay(<AddSourceSheet />)}
    />
  );

  return (
    <ShowPage title={t('sources.title')}>
      {sources.length > 0 && (
        <View style={tw('flex-row items-center gap-3 py-1.5 pl-5 pr-3')}>
          <Text font="medium" classes="flex-1 text-muted">
            {formatSourceCounts(sources)}
          </Text>
          {addButton}
        </View>
      )}
      <WaitingPhonesNotice />
      <CardGrid
        items={sources}
        minCardWidth={264 * fontScale}
        gap={12}
        contentContainerStyle={tw('grow px-1.5 pb-1.5')}
        renderCard={(source) => <SourceCard source={source} />}
        ListEmptyComponent={
          <EmptyState
            icon={Video}
            title={t('sources.empty.title')}
            message={t('sources.empty.message')}
          >
            {addButton}
          </EmptyState>
        }
      />
    </ShowPage>
  );
}
