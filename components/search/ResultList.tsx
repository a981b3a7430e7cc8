import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { openBookDetail, openReader } from '@/components/navigation/routes';
import { CardListItem } from '@/components/ui/CardList';
import { SPACING } from '@/constants/layout';
import { useSaveRecentSearches } from '@/hooks/search/useRecentSearches';
import { useListContentStyle } from '@/hooks/useContentStyle';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookSummary } from '@/lib/catalog/book';
import { listResultRows, type ResultRow } from '@/lib/search/resultRows';
import type { LibrarySearchResult } from '@/lib/search/searchLibrary';

import { BookSearchSheet } from './BookSearchSheet';
import { ResultRowContent } from './ResultRowContent';
import { ResultSummary } from './ResultSummary';

/** Screens of rows that stay mounted. Mounting a hit folds its page, so this is below FlatList's default of 21. */
const WINDOW_SIZE = 7;

interface ResultListProps {
  result: LibrarySearchResult;
  /** Precedes the hits, or follows them at large text, where it would fill the screen. */
  notice: ReactNode;
  /** Called when the reader scrolls the list or presses a row. */
  onInteract: () => void;
}

/** The hits of one query, as a card for each book. */
export function ResultList({ result, notice, onInteract }: ResultListProps) {
  const contentStyle = useListContentStyle();
  const { isStacked } = useWindowLayout();
  const saveRecentSearches = useSaveRecentSearches();
  const [expandedBookIds, setExpandedBookIds] = useState<string[]>([]);
  const [sheetBook, setSheetBook] = useState<BookSummary | null>(null);
  const listRef = useRef<FlatList<ResultRow>>(null);
  useScrollToTop(listRef);

  function selectRow(row: ResultRow) {
    // `version` is left out because the catalog's can differ from that of the indexed download.
    const { id, title, author } = row.group.book;
    Keyboard.dismiss();
    onInteract();
    saveRecentSearches([result.query]);

    if (row.type === 'hit') openReader(id, row.hit.page);
    else if (row.type === 'book') openBookDetail(id);
    else if (row.type === 'expand') setExpandedBookIds([...expandedBookIds, id]);
    else setSheetBook({ id, title, author });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={listResultRows(result.books, expandedBookIds)}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={onInteract}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isStacked && notice}
            <ResultSummary result={result} />
          </View>
        }
        ListFooterComponent={isStacked ? <View style={styles.spaced}>{notice}</View> : null}
        renderItem={({ item: row }) => (
          <View style={row.index === 0 && styles.spaced}>
            <CardListItem index={row.index} itemCount={row.rowCount}>
              <ResultRowContent row={row} query={result.query} onPress={() => selectRow(row)} />
            </CardListItem>
          </View>
        )}
      />
      {sheetBook && (
        <BookSearchSheet
          book={sheetBook}
          initialQuery={result.query}
          onSelectPage={(page) => openReader(sheetBook.id, page)}
          onClose={() => setSheetBook(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  spaced: { paddingTop: SPACING.md },
});
