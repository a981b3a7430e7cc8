import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';

/** In a narrower window, measured in dp of unscaled text, the four facts take two rows. */
const MIN_SINGLE_ROW_WIDTH = 370;

export function BookFacts({ book }: { book: Book }) {
  const { t } = useTranslation('catalog');
  const { formatter } = useLocale();
  const { width, fontScale } = useWindowLayout();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const facts = [
    { label: t('detail.language'), value: t(`languages.${book.language}`) },
    { label: t('detail.pages', { count: book.pageCount }), value: formatter.formatNumber(book.pageCount) },
    { label: t('detail.size'), value: formatter.formatSize(book.fileSize) },
    { label: t('detail.added'), value: formatter.formatDate(book.addedAt) },
  ];

  return (
    <Card style={styles.card}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.fact, !isSingleRow && styles.halfRow]}>
          <AppText variant="bodyStrong" scale={0.95} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  fact: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  halfRow: { minWidth: '50%' },
});
