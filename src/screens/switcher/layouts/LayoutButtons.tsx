import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useLayoutActions } from '../../../components/layout/use-layout-actions';
import { SectionLabel, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PresetName } from '../../../domain/layout/layout-presets';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { LayerBar } from './LayerBar';
import { LayoutButton } from './LayoutButton';
import { PresetButton } from './PresetButton';
import { usePreviewLayout } from './use-preview-layout';

const MIN_GRID_CELL_WIDTHS = { phone: 96, tablet: 108 };
const MIN_PHONE_GRID_HEIGHT = 120;
const STRIP_CELL_WIDTH = 98;
const MIN_CAPTIONED_STRIP_HEIGHT = 74;
/** Offered until the show has a layout. */
const STARTER_PRESET_NAMES: PresetName[] = ['sideBySide', 'pictureInPicture', 'quad'];

type Cell = Layout | PresetName | 'new';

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

function CellButton({ cell, hasCaption }: { cell: Cell; hasCaption: boolean }): ReactElement {
  if (cell === 'new') {
    return <NewLayoutButton />;
  }
  return typeof cell === 'string' ? (
    <PresetButton presetName={cell} hasCaption={hasCaption} />
  ) : (
    <LayoutButton layout={cell} hasCaption={hasCaption} />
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
  const minCellWidth = MIN_GRID_CELL_WIDTHS[isPhone ? 'phone' : 'tablet'];
  const columnCount = isStrip ? 1 : Math.max(2, Math.floor(width / minCellWidth));
  const cells: Cell[] = [...(layouts.length > 0 ? layouts : STARTER_PRESET_NAMES), 'new'];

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
          data={cells}
          keyExtractor={(cell) => (typeof cell === 'string' ? cell : cell.id)}
          renderItem={({ item: cell }) => (
            <View
              style={[
                tw('px-1', !isStrip && 'pb-1.5'),
                { width: isStrip ? STRIP_CELL_WIDTH : `${100 / columnCount}%` },
              ]}
            >
              <CellButton cell={cell} hasCaption={hasCaptions} />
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
