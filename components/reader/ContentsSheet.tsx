import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { findChapter, type Chapter } from '@/lib/reading/outline';

import { ChapterRow } from './ChapterRow';

/** Fits two lines of Arabic. Rows of one height let a long list open at the current chapter. */
const ROW_HEIGHT = 58;
const DIVIDER_HEIGHT = 1;
/** The share of the window's height that shows earlier chapters when a long list opens. */
const LEADING_HEIGHT_FRACTION = 0.2;

interface ContentsSheetProps {
  book: Book;
  chapters: Chapter[];
  currentPage: number;
  onSelectPage: (page: number) => void;
  onClose: () => void;
}

/** Mounts `children` once the sheet has its height. Until then a list is as tall as its content and cannot scroll. */
function MeasuredArea({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);

  return (
    <View style={styles.area} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height > 0 && children}
    </View>
  );
}

export function ContentsSheet({ book, chapters, currentPage, onSelectPage, onClose }: ContentsSheetProps) {
  const { t } = useTranslation('reader');
  const { height, fontScale } = useWindowLayout();
  const currentChapter = findChapter(chapters, currentPage);
  const currentIndex = currentChapter ? chapters.indexOf(currentChapter) : 0;
  const rowHeight = Math.ceil(ROW_HEIGHT * fontScale);
  const itemHeight = rowHeight + DIVIDER_HEIGHT;
  const isLong = chapters.length * itemHeight > height;
  const leadingRowCount = Math.floor((height * LEADING_HEIGHT_FRACTION) / itemHeight);

  const renderChapter = (chapter: Chapter) => (
    <ChapterRow
      key={chapter.id}
      chapter={chapter}
      height={rowHeight}
      isCurrent={chapter === currentChapter}
      onPress={() => onSelectPage(chapter.page)}
    />
  );

  return (
    <Sheet title={t('contents')} subtitle={book.title} isTall={isLong} onClose={onClose}>
      {isLong ? (
        <MeasuredArea>
          <SheetList
            items={chapters}
            getItemKey={(chapter) => chapter.id}
            getItemLayout={(_chapters, index) => ({ index, length: itemHeight, offset: index * itemHeight })}
            initialScrollIndex={Math.max(0, currentIndex - leadingRowCount)}
            renderItem={renderChapter}
          />
        </MeasuredArea>
      ) : (
        <CardList>{chapters.map(renderChapter)}</CardList>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
