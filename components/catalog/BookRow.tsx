import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookSummary } from '@/lib/catalog/book';

import { BookCover } from './BookCover';

const COVER_WIDTH = 40;

interface BookRowProps {
  book: BookSummary;
  onPress?: () => void;
  /** Controls outside the pressable area: at the end of the row, or below it at large text. */
  trailing?: ReactNode;
  /** Content below the title. */
  children?: ReactNode;
}

export function BookRow({ book, onPress, trailing, children }: BookRowProps) {
  const { isStacked } = useWindowLayout();
  const Container = onPress ? Touchable : View;

  return (
    <View style={!isStacked && styles.row}>
      <Container onPress={onPress} style={[styles.row, styles.content, !isStacked && styles.fill]}>
        <BookCover book={book} width={COVER_WIDTH} />
        <View style={styles.text}>
          <AppText variant="bookTitle" numberOfLines={isStacked ? 3 : 2}>
            {book.title}
          </AppText>
          {children}
        </View>
      </Container>
      {trailing ? (
        <View style={[styles.row, styles.trailing, isStacked && styles.stackedTrailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  trailing: { paddingEnd: SPACING.sm },
  stackedTrailing: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: SPACING.sm },
});
