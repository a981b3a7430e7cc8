import BookX from 'lucide-react-native/icons/book-x';
import SearchSlash from 'lucide-react-native/icons/search-slash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { BookAnnotations } from '@/components/annotations/BookAnnotations';
import { BookActions } from '@/components/downloads/BookActions';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/Screen';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { useReadingStates } from '@/hooks/reading/useReadingStates';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { getUnfinishedPosition } from '@/lib/catalog/homeShelves';
import { clampNumber } from '@/lib/clampNumber';

import { BookCover } from '../BookCover';
import { ReadingProgress } from '../ReadingProgress';
import { BookFacts } from './BookFacts';
import { BookHeading } from './BookHeading';

const MIN_COVER_WIDTH = 104;
const MAX_COVER_WIDTH = 300;
/** Left out of the height that sizes the cover, so that Read stays on a short phone's first screen. */
const RESERVED_HEIGHT = 180;
/** In a narrower window, measured in dp of unscaled text, the facts take two rows and follow Read. */
const MIN_FACT_ROW_WIDTH = 370;

interface BookDetailsProps extends Pick<ScrollViewProps, 'onScroll'> {
  book: Book;
  isUnpublished: boolean;
}

/** The cover above the details on a phone, and beside them on a tablet. */
export function BookDetails({ book, isUnpublished, onScroll }: BookDetailsProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { width, height, isWide, fontScale } = useWindowLayout();
  const isNarrow = width / fontScale < MIN_FACT_ROW_WIDTH;
  const coverWidth = clampNumber(
    Math.round((isWide ? width : height - RESERVED_HEIGHT) / 4),
    MIN_COVER_WIDTH,
    MAX_COVER_WIDTH,
  );
  const readingState = useReadingStates().data?.find(({ bookId }) => bookId === book.id);
  const installedBook = useInstalledBook(book.id);
  const position = readingState && getUnfinishedPosition(readingState, installedBook?.book ?? book);

  return (
    <ScreenScrollView contentContainerStyle={isWide && styles.twoColumns} scrollEventThrottle={16} onScroll={onScroll}>
      <View style={styles.cover}>
        <BookCover book={book} width={coverWidth} />
      </View>
      <View style={[styles.details, isWide && styles.fill]}>
        <BookHeading book={book} />
        {!isNarrow && <BookFacts book={book} rowCount={1} />}
        {isUnpublished && (
          <Notice icon={BookX} title={t('common:bookUnavailable')} message={t('detail.unpublishedDownloadMessage')} />
        )}
        {position && <ReadingProgress {...position} />}
        <BookActions book={book} />
        {isNarrow && <BookFacts book={book} rowCount={2} />}
        {book.isSearchable === false && (
          <Notice
            icon={SearchSlash}
            title={t('detail.notSearchableTitle')}
            message={t('detail.notSearchableMessage')}
          />
        )}
        <BookAnnotations book={book} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  twoColumns: {
    flexDirection: 'row',
    gap: 2 * SPACING.xxl,
    maxWidth: MAX_COVER_WIDTH + MAX_CONTENT_WIDTH,
    paddingTop: 2 * SPACING.xl,
  },
  cover: { alignItems: 'center', paddingVertical: SPACING.xs },
  details: { gap: SPACING.lg },
  fill: { flex: 1 },
});
