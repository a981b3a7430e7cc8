import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useGridLayout } from '@/hooks/catalog/useGridLayout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';

import { BookTile } from '../BookTile';
import { FeaturedCard } from './FeaturedCard';

const COLUMNS_PER_CARD = 3;

/** Fills Home until the first book is opened: a row of large cards, where the text size allows, above a grid. */
export function FeaturedGrid({ books }: { books: Book[] }) {
  const { isStacked } = useWindowLayout();
  const { columnCount, tileWidth, gap } = useGridLayout();
  const featuredCount = isStacked ? 0 : Math.round(columnCount / COLUMNS_PER_CARD);

  return (
    <View style={[styles.grid, { columnGap: gap }]}>
      {featuredCount > 0 && (
        <View style={[styles.featuredRow, { gap }]}>
          {books.slice(0, featuredCount).map((book) => (
            <FeaturedCard key={book.id} book={book} />
          ))}
        </View>
      )}
      {books.slice(featuredCount).map((book) => (
        <BookTile key={book.id} book={book} width={tileWidth} isHorizontal={columnCount === 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xl, paddingVertical: SPACING.xs },
  featuredRow: { flexDirection: 'row', width: '100%' },
});
