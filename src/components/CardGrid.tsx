import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { useTheme } from '../theme/theme';

interface CardGridProps<Item> extends Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  items: readonly Item[];
  minCardWidth: number;
  gap: number;
  renderCard(item: Item): ReactElement;
}

/** A scrolling grid with as many equal columns as fit. Each card has `gap / 2` around it. */
export function CardGrid<Item extends { id: string }>({
  items,
  minCardWidth,
  gap,
  renderCard,
  ...props
}: CardGridProps<Item>): ReactElement {
  const { tw } = useTheme();
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / (minCardWidth + gap)));
  return (
    <FlatList
      // A FlatList cannot change its column count while mounted.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={tw('flex-1')}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%`, padding: gap / 2 }}>{renderCard(item)}</View>
      )}
      {...props}
    />
  );
}
