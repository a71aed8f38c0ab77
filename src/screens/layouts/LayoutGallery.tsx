import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { EmptyState } from '../../components/EmptyState';
import { useLayoutActions } from '../../components/layout/use-layout-actions';
import { ShowPage } from '../../components/show/ShowPage';
import { Text } from '../../components/Text';
import { MAX_LAYOUT_COUNT } from '../../domain/layout/layout-schema';
import { useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { LayoutCard } from './LayoutCard';

export function LayoutGallery(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { startNewLayout } = useLayoutActions();
  const layouts = useShow((document) => document.layouts);
  const newButton = (
    <Button variant="primary" icon={Plus} label={t('layouts.newLayout')} onPress={startNewLayout} />
  );

  return (
    <ShowPage title={t('layouts.title')}>
      {layouts.length > 0 && (
        <View style={tw('flex-row items-center justify-between gap-3 py-1.5 pl-5 pr-3')}>
          <Text font="medium" classes="shrink text-muted">
            {t('layouts.count', { count: layouts.length, limit: MAX_LAYOUT_COUNT })}
          </Text>
          {newButton}
        </View>
      )}
      <CardGrid
        items={layouts}
        minCardWidth={isPhone ? 264 : 340}
        gap={12}
        contentContainerStyle={tw('grow px-1.5 pb-1.5')}
        renderCard={(layout) => <LayoutCard layout={layout} />}
        ListEmptyComponent={
          <EmptyState
            icon={LayoutTemplate}
            title={t('layouts.empty.title')}
            message={t('layouts.empty.message')}
          >
            {newButton}
          </EmptyState>
        }
      />
    </ShowPage>
  );
}
