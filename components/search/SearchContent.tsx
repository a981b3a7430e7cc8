import BookDashed from 'lucide-react-native/icons/book-dashed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useIndexingStatus } from '@/hooks/search/useIndexingStatus';
import { usePageSearch } from '@/hooks/search/usePageSearch';
import { useSearchRevision } from '@/hooks/search/useSearchRevision';

import { IndexingNotice } from './IndexingNotice';
import { QueryState } from './QueryState';
import { ResultList } from './ResultList';

interface SearchContentProps {
  query: string;
  onSelectQuery: (query: string) => void;
}

/** The Search tab below its field. It is memoized, so that a keystroke renders only the field. */
export const SearchContent = memo(function SearchContent({ query, onSelectQuery }: SearchContentProps) {
  const { t } = useTranslation('search');
  const { revision, isOutdated, freezeRevision, unfreezeRevision } = useSearchRevision(query);
  const result = usePageSearch(query, { revision });
  const isIndexEmpty = useIndexingStatus((status) => status.phase !== 'starting' && status.indexedBooksById.size === 0);

  if (result && result.books.length > 0) {
    const updateButton = <Button label={t('results.update')} variant="text" size="small" onPress={unfreezeRevision} />;
    const notice = isOutdated ? <Notice title={t('results.outdated')} action={updateButton} /> : <IndexingNotice />;
    // The key gives each query a list that starts at the top, with every book collapsed.
    return <ResultList key={result.query} result={result} notice={notice} onInteract={freezeRevision} />;
  }

  // The inner view keeps a state at the top, where the keyboard does not cover it.
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <IndexingNotice />
      <View>
        {isIndexEmpty ? (
          <EmptyState icon={BookDashed} title={t('emptyIndex.title')} message={t('emptyIndex.message')} />
        ) : (
          <QueryState query={query} result={result} onSelectQuery={onSelectQuery} />
        )}
      </View>
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
