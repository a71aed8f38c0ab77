import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../ListRow';
import { useOverlayControls } from './overlay-context';
import { Sheet } from './Sheet';

export interface MenuItem extends Omit<ListRowProps, 'onPress'> {
  onSelect(): void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Rows above the items that keep the sheet open. */
  children?: ReactNode;
}

export function MenuSheet({ title, items, children }: MenuSheetProps): ReactElement {
  const { closeOverlay } = useOverlayControls();
  return (
    <Sheet title={title}>
      <View>
        {children}
        {items.map(({ onSelect, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            onPress={() => {
              closeOverlay();
              onSelect();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
