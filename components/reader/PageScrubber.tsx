import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { getPageDirection, type Book } from '@/lib/catalog/book';

interface PageScrubberProps {
  book: Book;
  page: number;
  /** The page under the thumb during a drag. The indicator ignores it, since a new width would move the track. */
  previewPage: number | null;
  onPreview: (page: number | null) => void;
  onSelectPage: (page: number) => void;
  onIndicatorPress: () => void;
}

/** A slider through the book, in the book's own direction, and the page indicator. */
export function PageScrubber({
  book,
  page,
  previewPage,
  onPreview,
  onSelectPage,
  onIndicatorPress,
}: PageScrubberProps) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { pageCount } = book;

  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <Slider
          value={previewPage ?? page}
          minimum={1}
          maximum={pageCount}
          direction={getPageDirection(book)}
          label={t('scrubber')}
          valueText={t('pageOfTotal', { page, pageCount })}
          onPreview={onPreview}
          onChange={onSelectPage}
        />
      </View>
      <Touchable aria-label={t('goToPage.title')} onPress={onIndicatorPress} style={styles.touchTarget}>
        <View style={[styles.indicator, { borderColor: colors.outline }]}>
          <AppText variant="secondaryStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.digits}>
            {t('pageIndicator', { page, pageCount })}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  slider: { flex: 1 },
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  indicator: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
