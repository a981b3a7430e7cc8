import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import type { Book } from '@/lib/catalog/book';

export function BookFacts({ book, rowCount }: { book: Book; rowCount: 1 | 2 }) {
  const { t } = useTranslation('catalog');
  const { formatter } = useLocale();
  const facts = [
    { label: t('detail.language'), value: t(`languages.${book.language}`) },
    { label: t('detail.pages', { count: book.pageCount }), value: formatter.formatNumber(book.pageCount) },
    { label: t('detail.size'), value: formatter.formatSize(book.fileSize) },
    { label: t('detail.added'), value: formatter.formatDate(book.addedAt) },
  ];

  return (
    <Card style={styles.card}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.fact, rowCount === 2 && styles.halfRow]}>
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
