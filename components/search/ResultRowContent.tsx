import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/catalog/BookRow';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { ResultRow } from '@/lib/search/resultRows';

import { HitRow } from './HitRow';

interface ResultRowContentProps {
  row: ResultRow;
  query: string;
  onPress: () => void;
}

export function ResultRowContent({ row, query, onPress }: ResultRowContentProps) {
  const { t } = useTranslation(['search', 'common']);
  const { book, isPublished, hits, matchingPageCount } = row.group;

  if (row.type === 'hit') return <HitRow hit={row.hit} query={query} onPress={onPress} />;
  if (row.type === 'book') {
    return (
      <BookRow book={book} onPress={onPress}>
        <AppText variant="secondary" color="textSecondary">
          {t('results.bookPageCount', { count: matchingPageCount })}
        </AppText>
        {!isPublished && (
          <AppText variant="secondary" color="textSecondary">
            {t('common:bookUnavailable')}
          </AppText>
        )}
      </BookRow>
    );
  }

  const hitCount = hits.length;
  const expandLabel =
    hitCount < matchingPageCount ? t('results.showFirst', { hitCount }) : t('results.showAll', { hitCount });
  return (
    <Touchable onPress={onPress} style={styles.moreRow}>
      <AppText variant="secondaryStrong" color="accent">
        {row.type === 'expand' ? expandLabel : t('results.showMoreInBook')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  moreRow: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: SPACING.md },
});
