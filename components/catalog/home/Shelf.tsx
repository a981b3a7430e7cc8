import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useGridLayout } from '@/hooks/catalog/useGridLayout';
import { useLocale } from '@/hooks/useLocale';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';

import { BookTile } from '../BookTile';

/** Taken from the items that fill a shelf, so that part of the next one shows that it scrolls. */
export const SCROLL_HINT_WIDTH = 12;

interface ShelfProps {
  /** The shelf returns to its start when this changes, so that the book just read is in view. */
  firstBookId: string | undefined;
  children: ReactNode;
}

/** A short row that scrolls to the screen's edges. A horizontal FlatList would miscalculate right-to-left offsets. */
export function Shelf({ firstBookId, children }: ShelfProps) {
  const { direction } = useLocale();
  const { gutter, isWide } = useWindowLayout();
  const gap = isWide ? SPACING.xl : SPACING.md;

  return (
    <ScrollView
      key={`${direction}:${firstBookId}`}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.content, { gap, paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

export function BookShelf({ books }: { books: Book[] }) {
  const { columnCount, tileWidth } = useGridLayout();
  const width = tileWidth - Math.round(SCROLL_HINT_WIDTH / columnCount);

  return (
    <Shelf firstBookId={books[0]?.id}>
      {books.map((book) => (
        <BookTile key={book.id} book={book} width={width} isHorizontal={columnCount === 1} />
      ))}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the shadows of covers and cards.
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
