import SearchX from 'lucide-react-native/icons/search-x';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { foldQuery, MIN_QUERY_LENGTH } from '@/lib/search/foldText';
import type { LibrarySearchResult } from '@/lib/search/searchLibrary';

import { HitsSkeleton } from './HitsSkeleton';
import { RecentSearches } from './RecentSearches';

interface QueryStateProps {
  query: string;
  result: LibrarySearchResult | undefined;
  onSelectQuery: (query: string) => void;
}

/** Stands in for the hits of a `query` that is empty, too short, still running or without a match. */
export function QueryState({ query, result, onSelectQuery }: QueryStateProps) {
  const { t } = useTranslation('search');

  if (query === '') return <RecentSearches onSelectQuery={onSelectQuery} />;
  if (foldQuery(query) === null) {
    const message = t('tooShort.message', { count: MIN_QUERY_LENGTH });
    return <EmptyState icon={TextCursorInput} title={t('tooShort.title')} message={message} />;
  }
  if (result === undefined) return <HitsSkeleton />;
  return <EmptyState icon={SearchX} title={t('noHits.title')} message={t('noHits.message')} />;
}
