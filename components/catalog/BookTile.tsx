import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { Book } from '@/lib/catalog/book';

import { BookCover } from './BookCover';
import { BookLink } from './BookLink';

const HORIZONTAL_COVER_WIDTH = 76;

interface BookTileProps {
  book: Book;
  width: number;
  /** Puts the text beside a small cover, for a grid of one column. */
  isHorizontal?: boolean;
}

export const BookTile = memo(function BookTile({ book, width, isHorizontal }: BookTileProps) {
  return (
    <BookLink book={book} style={[isHorizontal ? styles.horizontal : styles.vertical, { width }]}>
      <BookCover book={book} width={isHorizontal ? HORIZONTAL_COVER_WIDTH : width} />
      <View style={[styles.text, isHorizontal && styles.fill]}>
        <AppText variant="bookTitleSmall" numberOfLines={isHorizontal ? 3 : 2}>
          {book.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {book.author}
        </AppText>
      </View>
    </BookLink>
  );
});

const styles = StyleSheet.create({
  vertical: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { gap: 2 },
  fill: { flex: 1 },
});
