import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from '@/components/annotations/BookmarkButton';
import { BackButton } from '@/components/navigation/BackButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Book } from '@/lib/catalog/book';
import type { Chapter } from '@/lib/reading/outline';

import type { ReaderSheetName } from './ReaderSheet';
import { Toolbar } from './Toolbar';

interface TopToolbarProps {
  book: Book;
  page: number;
  chapter: Chapter | undefined;
  onOpenSheet: (name: ReaderSheetName) => void;
}

export function TopToolbar({ book, page, chapter, onOpenSheet }: TopToolbarProps) {
  const { t } = useTranslation('reader');

  return (
    <Toolbar edge="top" style={styles.row}>
      <BackButton variant="plain" />
      <View style={styles.text}>
        <AppText role="heading" variant="bookTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {book.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {chapter?.title ?? book.author}
        </AppText>
      </View>
      <IconButton variant="plain" icon={Search} label={t('searchInBook')} onPress={() => onOpenSheet('search')} />
      <IconButton variant="plain" icon={NotebookPen} label={t('addNote')} onPress={() => onOpenSheet('note')} />
      <BookmarkButton book={book} page={page} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.xs },
  text: { flex: 1, paddingHorizontal: SPACING.xs },
});
