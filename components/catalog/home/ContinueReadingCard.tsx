import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openReader } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useGridLayout } from '@/hooks/catalog/useGridLayout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookInProgress } from '@/lib/catalog/homeShelves';

import { BookCover } from '../BookCover';
import { ReadingProgress } from '../ReadingProgress';
import { SCROLL_HINT_WIDTH } from './Shelf';

const COVER_WIDTH = 76;
/** In dp of unscaled text. */
const MAX_CARD_WIDTH = 420;

export function ContinueReadingCard({ book, position, isOnlyCard }: BookInProgress & { isOnlyCard: boolean }) {
  const { t } = useTranslation('catalog');
  const { fontScale, isStacked } = useWindowLayout();
  const { contentWidth } = useGridLayout();
  const availableWidth = isOnlyCard ? contentWidth : contentWidth - SCROLL_HINT_WIDTH - SPACING.lg;

  return (
    <Touchable
      aria-label={t('home.continueBook', { title: book.title, ...position })}
      onPress={() => openReader(book.id)}
      style={{ width: Math.min(availableWidth, MAX_CARD_WIDTH * fontScale) }}
    >
      <Card style={styles.card}>
        {!isStacked && <BookCover book={book} width={COVER_WIDTH} />}
        <View style={styles.details}>
          <View style={styles.names}>
            <AppText variant="bookTitle" numberOfLines={isStacked ? 3 : 2}>
              {book.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary" numberOfLines={isStacked ? 2 : 1}>
              {book.author}
            </AppText>
          </View>
          <ReadingProgress {...position} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.md },
  names: { gap: 2 },
});
