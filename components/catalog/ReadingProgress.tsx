import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import type { ReadingPosition } from '@/lib/catalog/homeShelves';

export function ReadingProgress({ page, pageCount }: ReadingPosition) {
  const { t } = useTranslation('catalog');
  const { formatter } = useLocale();
  const fraction = page / pageCount;
  const position = t('book.readingPosition', { page, pageCount });

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={position} />
      <View style={styles.labels}>
        <AppText variant="secondary" color="textSecondary" style={styles.position}>
          {position}
        </AppText>
        <AppText variant="secondaryStrong" color="accent">
          {formatter.formatPercent(fraction)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  position: { flexShrink: 1 },
});
