import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, type FlatListProps, type ListRenderItemInfo } from 'react-native';

import { SPACING } from '@/constants/layout';

import { CardListItem } from './CardList';

interface SheetListProps<Item> extends Pick<FlatListProps<Item>, 'getItemLayout' | 'initialScrollIndex'> {
  items: Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized card of rows that fills the rest of a tall sheet. */
export function SheetList<Item>({
  items,
  getItemKey,
  renderItem,
  header,
  emptyState,
  ...listProps
}: SheetListProps<Item>) {
  return (
    <BottomSheetFlatList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
        <CardListItem index={index} itemCount={items.length}>
          {renderItem(item)}
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingBottom: SPACING.md },
});
