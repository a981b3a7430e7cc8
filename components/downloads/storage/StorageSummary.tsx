import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useFreeBytes, useStorageUsage } from '@/hooks/downloads/useStorageUsage';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

const STORAGE_KINDS = [
  { name: 'books', color: 'accent' },
  { name: 'cache', color: 'textSecondary' },
  { name: 'searchIndex', color: 'success' },
] as const;

/** The space that the app uses, by kind, beside the free space. */
export function StorageSummary({ hasChevron }: { hasChevron?: boolean }) {
  const { t } = useTranslation('downloads');
  const { formatSize } = useLocale().formatter;
  const { colors } = useTheme();
  const usage = useStorageUsage();
  const freeBytes = useFreeBytes();
  const usedKinds = STORAGE_KINDS.filter(({ name }) => usage[name] > 0);
  const capacityBytes = usage.total + (freeBytes ?? Infinity);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.row, styles.totals]}>
          <AppText variant="bodyStrong">{t('storage.used', { size: formatSize(usage.total) })}</AppText>
          {freeBytes !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {t('storage.free', { size: formatSize(freeBytes) })}
            </AppText>
          )}
        </View>
        {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />}
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {usedKinds.map(({ name, color }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { width: `${(100 * usage[name]) / capacityBytes}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {usedKinds.map(({ name, color }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="secondary" color="textSecondary">
              {t(`storage.kind.${name}`)}
            </AppText>
            <AppText variant="secondaryStrong">{formatSize(usage[name])}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg, rowGap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  totals: { flex: 1, justifyContent: 'space-between' },
  track: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { flexShrink: 1, minWidth: 8, borderRadius: RADIUS.pill },
  legendItem: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, maxWidth: '100%' },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
