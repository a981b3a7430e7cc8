import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';

import { PageThumbnail, THUMBNAIL_WIDTH } from './PageThumbnail';

export const THUMBNAIL_BUTTON_WIDTH = THUMBNAIL_WIDTH + SPACING.sm;

interface ThumbnailButtonProps {
  sheetUris: string[];
  page: number;
  isCurrent: boolean;
  isBookmarked: boolean;
  onSelectPage: (page: number) => void;
}

/** Memoized, because the strip renders all of its mounted items again as it scrolls. */
export const ThumbnailButton = memo(function ThumbnailButton(props: ThumbnailButtonProps) {
  const { sheetUris, page, isCurrent, isBookmarked, onSelectPage } = props;
  const { t } = useTranslation(['reader', 'common']);
  const { formatter } = useLocale();

  return (
    <Touchable
      aria-label={t(isBookmarked ? 'bookmarkedPage' : 'common:page', { page })}
      onPress={() => onSelectPage(page)}
      style={styles.button}
    >
      <PageThumbnail sheetUris={sheetUris} page={page} isCurrent={isCurrent} />
      {isBookmarked && (
        <View style={styles.bookmark}>
          <Icon icon={Bookmark} size={18} color="accent" isFilled />
        </View>
      )}
      {sheetUris.length > 0 && (
        <AppText
          variant="label"
          color={isCurrent ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatter.formatNumber(page)}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.xs, width: THUMBNAIL_BUTTON_WIDTH },
  bookmark: { position: 'absolute', top: -2, end: SPACING.sm },
});
