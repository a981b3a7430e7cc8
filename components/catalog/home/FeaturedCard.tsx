import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Mark } from '@/components/ui/Mark';
import { BRAND_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';
import type { Book } from '@/lib/catalog/book';
import { translateCategory } from '@/lib/catalog/categories';

import { BookCover } from '../BookCover';
import { BookLink } from '../BookLink';

const COVER_WIDTH = 96;
const SHADING_COLORS = ['#00000000', '#00000073'] as const;

/** A book on the brand's burgundy, with the night theme's text colors in either appearance. */
export function FeaturedCard({ book }: { book: Book }) {
  const { t } = useTranslation('catalog');

  return (
    <BookLink book={book} style={styles.card}>
      <LinearGradient colors={SHADING_COLORS} style={StyleSheet.absoluteFill} />
      <View style={styles.watermark}>
        <Mark size={190} color={BRAND_COLORS.gold} />
      </View>
      <BookCover book={book} width={COVER_WIDTH} />
      <ThemeContext value="night">
        <View style={styles.text}>
          <AppText variant="overline" color="accent" numberOfLines={2}>
            {translateCategory(book.category, t)}
          </AppText>
          <AppText variant="bookTitle" scale={1.25} numberOfLines={3}>
            {book.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {book.author}
          </AppText>
        </View>
      </ThemeContext>
    </BookLink>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: BRAND_COLORS.burgundy,
  },
  watermark: { position: 'absolute', end: -50, bottom: -56, opacity: 0.07 },
  text: { flex: 1, gap: SPACING.xs },
});
