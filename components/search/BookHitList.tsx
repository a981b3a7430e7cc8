import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SheetList } from '@/components/ui/SheetList';
import { useBookIndexState } from '@/hooks/search/useBookIndexState';
import { usePageSearch } from '@/hooks/search/usePageSearch';
import { useSaveRecentSearches } from '@/hooks/search/useRecentSearches';
import { useServices } from '@/hooks/useServices';
import type { BookSummary } from '@/lib/catalog/book';

import { HitRow } from './HitRow';
import { HitsSkeleton } from './HitsSkeleton';
import { QueryState } from './QueryState';
import { ResultSummary } from './ResultSummary';

const UNAVAILABLE_ICONS = { outdated: RefreshCw, unsearchable: ScanText, offline: WifiOff, failed: TriangleAlert };

function UnavailableState({ reason }: { reason: keyof typeof UNAVAILABLE_ICONS }) {
  const { t } = useTranslation(['search', 'common']);
  const { indexing } = useServices();

  return (
    <EmptyState
      icon={UNAVAILABLE_ICONS[reason]}
      title={t(`inBook.unavailableTitles.${reason}`)}
      message={t(`inBook.unavailableMessages.${reason}`)}
    >
      {reason === 'failed' && <Button label={t('common:actions.retry')} onPress={indexing.retryFailedBooks} />}
    </EmptyState>
  );
}

interface BookHitListProps {
  book: BookSummary;
  query: string;
  onSelectQuery: (query: string) => void;
  onSelectPage: (page: number, query: string) => void;
}

/** The hits of `query` in `book`, for a sheet. It is memoized, so that a keystroke renders only the field. */
export const BookHitList = memo(function BookHitList({ book, query, onSelectQuery, onSelectPage }: BookHitListProps) {
  const { t } = useTranslation('search');
  const saveRecentSearches = useSaveRecentSearches();
  const indexState = useBookIndexState(book);
  const result = usePageSearch(indexState === 'indexed' ? query : '', { bookId: book.id });
  const hits = result?.books[0]?.hits ?? [];
  const resultQuery = result?.query ?? '';

  function selectPage(page: number) {
    saveRecentSearches([resultQuery]);
    onSelectPage(page, resultQuery);
  }

  function renderState() {
    if (indexState === 'indexing') return <HitsSkeleton />;
    if (indexState !== 'indexed') return <UnavailableState reason={indexState} />;
    return <QueryState query={query} result={result} onSelectQuery={onSelectQuery} />;
  }

  function renderHeader() {
    if (indexState === 'indexing') return <Notice title={t('inBook.indexing')} />;
    return result && hits.length > 0 ? <ResultSummary result={result} /> : undefined;
  }

  return (
    <SheetList
      key={resultQuery}
      items={hits}
      getItemKey={(hit) => String(hit.page)}
      renderItem={(hit) => <HitRow hit={hit} query={resultQuery} onPress={() => selectPage(hit.page)} />}
      header={renderHeader()}
      emptyState={<View>{renderState()}</View>}
    />
  );
});
