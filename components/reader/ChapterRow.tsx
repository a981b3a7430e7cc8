import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { Chapter } from '@/lib/reading/outline';

/** Deeper levels share one indent, which leaves room for their titles on a small phone. */
const MAX_INDENT_DEPTH = 4;
const ROW_MARGIN = SPACING.xs;

interface ChapterRowProps {
  chapter: Chapter;
  height: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function ChapterRow({ chapter: { title, page, depth }, height, isCurrent, onPress }: ChapterRowProps) {
  const { t } = useTranslation('reader');
  const { formatter } = useLocale();
  const { colors } = useTheme();
  const paddingStart = SPACING.sm + Math.min(depth, MAX_INDENT_DEPTH) * SPACING.xl;

  return (
    <Touchable
      aria-label={t(isCurrent ? 'currentChapter' : 'chapter', { title, page })}
      onPress={onPress}
      style={[
        styles.row,
        { height: height - 2 * ROW_MARGIN, paddingStart },
        isCurrent && { backgroundColor: colors.accentContainer },
      ]}
    >
      <AppText
        variant={depth === 0 ? 'bookTitle' : 'bookText'}
        color={isCurrent ? 'accent' : 'textPrimary'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant={isCurrent ? 'secondaryStrong' : 'secondary'} color={isCurrent ? 'accent' : 'textSecondary'}>
        {formatter.formatNumber(page)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: ROW_MARGIN,
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  title: { flex: 1, minWidth: 0 },
});
