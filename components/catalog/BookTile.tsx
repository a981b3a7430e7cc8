import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { clampNumber } from '@/lib/clampNumber';

import { BookCover } from './BookCover';
import { BookLink } from './BookLink';
import { getMaxTitleScale } from './titleScale';

const HORIZONTAL_COVER_WIDTH = 76;
/** A title shrinks this far to keep a word such as "Kirchengeschichte" on one line. */
const MIN_TITLE_SCALE = 0.82;

interface BookTileProps {
  book: Book;
  width: number;
  /** Puts the text beside a small cover, for a grid of one column. */
  isHorizontal?: boolean;
}

export const BookTile = memo(function BookTile({ book, width, isHorizontal }: BookTileProps) {
  const { fontScale } = useWindowLayout();
  const textWidth = isHorizontal ? width - HORIZONTAL_COVER_WIDTH - SPACING.md : width;
  const titleScale = clampNumber(getMaxTitleScale(book.title, textWidth / fontScale), MIN_TITLE_SCALE, 1);

  return (
    <BookLink book={book} style={[isHorizontal ? styles.horizontal : styles.vertical, { width }]}>
      <BookCover book={book} width={isHorizontal ? HORIZONTAL_COVER_WIDTH : width} />
      <View style={[styles.text, isHorizontal && styles.fill]}>
        <AppText variant="bookTitleSmall" scale={titleScale} numberOfLines={isHorizontal ? 3 : 2}>
          {book.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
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
