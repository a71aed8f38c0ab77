import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useLayoutActions } from '../../../components/layout/use-layout-actions';
import { SectionLabel, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { LayerBar } from './LayerBar';
import { LayoutButton } from './LayoutButton';
import { usePreviewLayout } from './use-preview-layout';

const MIN_GRID_CELL_WIDTH = 96;
const MIN_PHONE_GRID_HEIGHT = 120;
const STRIP_CELL_WIDTH = 98;
const MIN_CAPTIONED_STRIP_HEIGHT = 74;

function NewLayoutButton(): ReactElement {
  const { t } = useTranslation();
  const { startNewLayout } = useLayoutActions();
  return (
    <Touchable
      aria-label={t('layouts.newLayout')}
      onPress={startNewLayout}
      classes="aspect-video flex-row items-center justify-center gap-1.5 rounded-video border border-border"
    >
      <Icon icon={Plus} color="muted" size={16} />
      <Text font="medium" classes="text-muted">
        {t('layouts.new')}
      </Text>
    </Touchable>
  );
}

/** Fills the Switch panel's free space: a grid, or one row on a phone that has no room for two. */
export function LayoutButtons(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const layouts = useShow((document) => document.layouts);
  const previewLayout = usePreviewLayout();
  const [{ width, height }, onLayout] = useMeasuredSize();
  const isStrip = isPhone && height < MIN_PHONE_GRID_HEIGHT;
  const hasCaptions = !isStrip || height >= MIN_CAPTIONED_STRIP_HEIGHT;
  const columnCount = isStrip ? 1 : Math.max(2, Math.floor(width / MIN_GRID_CELL_WIDTH));

  return (
    <View style={tw('flex-1 gap-2')}>
      {!isPhone && <SectionLabel>{t('layouts.title')}</SectionLabel>}
      <View onLayout={onLayout} style={tw('-mx-1 flex-1')}>
        <FlatList
          // A FlatList cannot change its column count while mounted.
          key={columnCount}
          horizontal={isStrip}
          numColumns={columnCount}
          // Every mounted button is a live picture for the engine to draw.
          windowSize={3}
          initialNumToRender={isStrip ? 5 : 3}
          showsHorizontalScrollIndicator={false}
          data={[...layouts, null]}
          keyExtractor={(layout) => layout?.id ?? 'new'}
          renderItem={({ item: layout }) => (
            <View
              style={[
                tw('px-1', !isStrip && 'pb-1.5'),
                { width: isStrip ? STRIP_CELL_WIDTH : `${100 / columnCount}%` },
              ]}
            >
              {layout ? (
                <LayoutButton layout={layout} hasCaption={hasCaptions} />
              ) : (
                <NewLayoutButton />
              )}
            </View>
          )}
          ListFooterComponent={
            layouts.length === 0 ? (
              <Text classes={['p-1 text-muted', isStrip && 'w-48 pl-2 pt-2']}>
                {t('layouts.emptyHint')}
              </Text>
            ) : undefined
          }
        />
      </View>
      {!isPhone && previewLayout && <LayerBar layout={previewLayout} hasMenu />}
    </View>
  );
}
