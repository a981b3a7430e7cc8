import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Mark } from '@/components/ui/Mark';
import { BRAND_COLORS } from '@/constants/colors';
import type { BookSummary } from '@/lib/catalog/book';
import { getBindingColor } from '@/lib/catalog/coverAppearance';

import { getMaxTitleScale } from '../titleScale';

const SHADING_COLORS = ['#00000000', '#00000059'] as const;

/** The cover width at which the title has its variant's own size. */
const REFERENCE_WIDTH = 125;
/** The part of the cover's width that is inside the frame. */
const TITLE_WIDTH_FRACTION = 0.74;
/** On a narrower cover the title would be illegible. */
const MIN_TITLED_WIDTH = 64;

interface TypesetCoverProps {
  book: BookSummary;
  width: number;
  /** Replaces the cross above the title. */
  illustration?: ReactNode;
}

export function TypesetCover({ book, width, illustration }: TypesetCoverProps) {
  const hasTitle = width >= MIN_TITLED_WIDTH;

  return (
    <LinearGradient colors={SHADING_COLORS} style={[styles.cover, { backgroundColor: getBindingColor(book) }]}>
      <View style={[styles.frame, { gap: width / 16 }]}>
        {illustration ?? <Mark size={hasTitle ? width / 4 : width / 2} color={BRAND_COLORS.gold} />}
        {hasTitle && (
          <AppText
            variant="bookTitleSmall"
            align="center"
            scale={Math.min(width / REFERENCE_WIDTH, getMaxTitleScale(book.title, width * TITLE_WIDTH_FRACTION))}
            allowFontScaling={false}
            numberOfLines={illustration ? 2 : 4}
            style={styles.title}
          >
            {book.title}
          </AppText>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: '6%',
    marginStart: '10%',
    padding: '4%',
    borderWidth: 1,
    borderColor: `${BRAND_COLORS.gold}66`,
  },
  title: { alignSelf: 'stretch', color: BRAND_COLORS.gold },
});
