import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { OpenBookFile } from '@/components/downloads/BookFileGate';
import { SPACING } from '@/constants/layout';
import { useBookmarks } from '@/hooks/annotations/useBookmarks';
import { useServices } from '@/hooks/useServices';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getPageDirection } from '@/lib/catalog/book';
import { clampNumber } from '@/lib/clampNumber';

import { THUMBNAIL_BUTTON_WIDTH, ThumbnailButton } from './ThumbnailButton';

/** The visible thumbnails and two screens on each side, which a fling does not outrun. */
const MOUNTED_SCREEN_COUNT = 5;

interface ThumbnailStripProps {
  file: OpenBookFile;
  currentPage: number;
  onSelectPage: (page: number) => void;
}

function getItemLayout(_pages: unknown, index: number) {
  return { index, length: THUMBNAIL_BUTTON_WIDTH, offset: index * THUMBNAIL_BUTTON_WIDTH };
}

/** `FlatList` miscalculates offsets in a right-to-left layout, so a right-to-left book reverses the data instead. */
export function ThumbnailStrip({ file: { book, thumbnailSheetUris }, currentPage, onSelectPage }: ThumbnailStripProps) {
  const { DirectionView } = useServices();
  const { width, insets } = useWindowLayout();
  const listRef = useRef<FlatList<number>>(null);
  const bookmarkedPages = new Set(useBookmarks(book.id).data?.map(({ page }) => page));
  const pages = useMemo(() => {
    const ascendingPages = Array.from({ length: book.pageCount }, (_value, index) => index + 1);
    return getPageDirection(book) === 'rtl' ? ascendingPages.reverse() : ascendingPages;
  }, [book]);

  // Both are fractional. Scrolling to `startIndex` centers the current page.
  const visibleCount = (width - insets.start - insets.end) / THUMBNAIL_BUTTON_WIDTH;
  const centeredIndex = pages.indexOf(currentPage) - (visibleCount - 1) / 2;
  const startIndex = clampNumber(centeredIndex, 0, Math.max(0, pages.length - visibleCount));
  const [initialIndex] = useState(Math.floor(startIndex));
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasLayout) listRef.current?.scrollToOffset({ offset: startIndex * THUMBNAIL_BUTTON_WIDTH, animated: false });
  }, [hasLayout, startIndex]);

  return (
    <DirectionView direction="ltr">
      <FlatList
        ref={listRef}
        horizontal
        data={pages}
        keyExtractor={String}
        getItemLayout={getItemLayout}
        initialScrollIndex={initialIndex}
        initialNumToRender={Math.ceil(visibleCount) + 1}
        windowSize={MOUNTED_SCREEN_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => setHasLayout(true)}
        renderItem={({ item: page }) => (
          <ThumbnailButton
            sheetUris={thumbnailSheetUris}
            page={page}
            isCurrent={page === currentPage}
            isBookmarked={bookmarkedPages.has(page)}
            onSelectPage={onSelectPage}
          />
        )}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.md },
});
