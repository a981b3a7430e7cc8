import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FavoriteButton } from '@/components/annotations/FavoriteButton';
import { ShareBookButton } from '@/components/downloads/ShareBookButton';
import { BackButton } from '@/components/navigation/BackButton';
import { AppText } from '@/components/ui/AppText';
import { TRANSLUCENT_OUTLINE_COLOR } from '@/constants/colors';
import { ANIMATION_DURATION_MS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';

/** Back, Share and Favorite. While the content is scrolled beneath it, the bar also has the title and a border. */
export function DetailTopBar({ book, isScrolled }: { book: Book | undefined; isScrolled: boolean }) {
  const { gutter } = useWindowLayout();

  return (
    <View style={[styles.bar, isScrolled && styles.bordered, { paddingHorizontal: gutter }]}>
      <BackButton />
      <View aria-hidden style={styles.title}>
        {isScrolled && (
          <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
            <AppText variant="bookTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {book?.title}
            </AppText>
          </Animated.View>
        )}
      </View>
      {book && <ShareBookButton book={book} />}
      {book && <FavoriteButton book={book} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  bordered: { borderColor: TRANSLUCENT_OUTLINE_COLOR },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
