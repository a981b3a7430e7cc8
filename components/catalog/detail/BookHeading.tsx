import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_HEADING_FONT_SCALE } from '@/constants/typography';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { translateCategory } from '@/lib/catalog/categories';

import { openLibrary } from '../openLibrary';

/** A longer title is set smaller, so that it shows in full and Read stays on a phone's first screen. */
const LONG_TITLE_LENGTH = 56;
const LONG_TITLE_SCALE = 0.76;
const WIDE_TITLE_SCALE = 1.35;

/** The title, between a category and an author that each open the Library with that filter. */
export function BookHeading({ book: { title, author, category } }: { book: Book }) {
  const { t } = useTranslation('catalog');
  const { isWide } = useWindowLayout();
  const titleScale = (isWide ? WIDE_TITLE_SCALE : 1) * (title.length > LONG_TITLE_LENGTH ? LONG_TITLE_SCALE : 1);
  const align = isWide ? 'start' : 'center';

  return (
    <View style={[styles.heading, { alignItems: isWide ? 'flex-start' : 'center' }]}>
      <Touchable
        role="link"
        accessibilityHint={t('detail.categoryHint')}
        onPress={() => openLibrary({ category })}
        style={[styles.link, styles.categoryLink]}
      >
        <AppText variant="overline" color="accent" align={align} style={styles.linkText}>
          {translateCategory(category, t)}
        </AppText>
      </Touchable>
      <AppText
        role="heading"
        variant="bookTitleLarge"
        align={align}
        scale={titleScale}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Touchable
        role="link"
        accessibilityHint={t('detail.authorHint')}
        onPress={() => openLibrary({ author })}
        style={[styles.link, styles.authorLink]}
      >
        <AppText variant="bodyStrong" color="accent" align={align} style={styles.linkText}>
          {author}
        </AppText>
        <Icon icon={ChevronRight} size={16} color="accent" isDirectional />
      </Touchable>
    </View>
  );
}

// Each link's text sits close to the title, and its touch target extends away from it.
const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.md },
  title: { alignSelf: 'stretch' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
  categoryLink: { paddingTop: SPACING.lg },
  authorLink: { paddingBottom: SPACING.md },
  linkText: { flexShrink: 1 },
});
