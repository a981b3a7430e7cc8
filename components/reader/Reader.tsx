import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenBookFile } from '@/components/downloads/BookFileGate';
import { usePageNavigation } from '@/hooks/reading/usePageNavigation';
import { useSaveProgress } from '@/hooks/reading/useSaveProgress';
import { findChapter, listChapters, type Chapter } from '@/lib/reading/outline';
import type { PdfViewerHandle } from '@/lib/reading/readerPlatform';

import { BookPages } from './BookPages';
import { BottomToolbar } from './BottomToolbar';
import { ReaderSheet, type ReaderSheetName } from './ReaderSheet';
import { ToolbarOverlay } from './ToolbarOverlay';
import { TopToolbar } from './TopToolbar';

export interface ReaderProps {
  file: OpenBookFile;
  resumePage: number;
  requestedPage: number | null;
}

export function Reader({ file, resumePage, requestedPage }: ReaderProps) {
  const { book } = file;
  const viewerRef = useRef<PdfViewerHandle>(null);
  const navigation = usePageNavigation({ viewerRef, pageCount: book.pageCount, resumePage, requestedPage });
  const [chapters, setChapters] = useState<Chapter[]>([]);
  const [areToolbarsVisible, setAreToolbarsVisible] = useState(true);
  const [sheetName, setSheetName] = useState<ReaderSheetName | null>(null);
  const { page } = navigation;
  const toggleToolbars = () => setAreToolbarsVisible((areVisible) => !areVisible);

  useSaveProgress({
    book,
    page,
    resumePage,
    onPageSynced(syncedPage) {
      navigation.suggestSyncedPage(syncedPage);
      setAreToolbarsVisible(true);
    },
  });

  return (
    <View style={styles.reader}>
      <BookPages
        viewerRef={viewerRef}
        file={file}
        page={page}
        onLoad={(outline) => setChapters(listChapters(outline, book.pageCount))}
        onPageChange={navigation.handlePageTurn}
        onTap={toggleToolbars}
      />
      <ToolbarOverlay isVisible={areToolbarsVisible} page={page} pageCount={book.pageCount} onShow={toggleToolbars}>
        <TopToolbar book={book} page={page} chapter={findChapter(chapters, page)} onOpenSheet={setSheetName} />
        <BottomToolbar file={file} chapters={chapters} navigation={navigation} onOpenSheet={setSheetName} />
      </ToolbarOverlay>
      <ReaderSheet
        name={sheetName}
        book={book}
        page={page}
        chapters={chapters}
        onSelectPage={navigation.jumpToPage}
        onClose={() => setSheetName(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1 },
});
