import { useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/layout';
import { useGridLayout } from '@/hooks/catalog/useGridLayout';
import { useLibrary } from '@/hooks/catalog/useLibrary';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { FacetSelection } from '@/lib/catalog/facets';
import type { LibraryEntry } from '@/lib/catalog/libraryEntries';

import { BookTile } from '../BookTile';
import { CatalogPlaceholder } from '../CatalogPlaceholder';
import { CatalogRefreshControl } from '../CatalogRefreshControl';
import { LibraryToolbar } from './LibraryToolbar';

const INITIAL_ROW_COUNT = 4;
/** In screen heights. The default of 21 would fetch about 200 covers before the first scroll. */
const RENDER_WINDOW_SIZE = 5;

export function LibraryGrid({ initialSelection }: { initialSelection: FacetSelection }) {
  const { t } = useTranslation('catalog');
  const { gutter } = useWindowLayout();
  const { columnCount, tileWidth, gap } = useGridLayout();
  const library = useLibrary(initialSelection);
  const listRef = useRef<FlatList<LibraryEntry>>(null);
  useScrollToTop(listRef);

  if (library.entries.length === 0) return <CatalogPlaceholder />;
  return (
    <FlatList
      // A FlatList cannot change its number of columns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={library.matches}
      keyExtractor={({ book }) => book.id}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<CatalogRefreshControl />}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      columnWrapperStyle={columnCount > 1 ? { gap } : undefined}
      ListHeaderComponent={<LibraryToolbar library={library} />}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('library.noMatchTitle')} message={t('library.noMatchMessage')}>
          <Button variant="outline" label={t('library.clearFilters')} onPress={library.clearFilters} />
        </EmptyState>
      }
      renderItem={({ item: { book } }) => (
        <View style={styles.cell}>
          <BookTile key={book.id} book={book} width={tileWidth} isHorizontal={columnCount === 1} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  cell: { paddingBottom: SPACING.xl },
});
