import History from 'lucide-react-native/icons/history';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useClearRecentSearches, useRecentSearches } from '@/hooks/search/useRecentSearches';

/** The state before a query: the recent searches, or an introduction if there are none. */
export function RecentSearches({ onSelectQuery }: { onSelectQuery: (query: string) => void }) {
  const { t } = useTranslation('search');
  const { data: queries } = useRecentSearches();
  const clearRecentSearches = useClearRecentSearches();

  if (queries === undefined) return null;
  if (queries.length === 0)
    return <EmptyState icon={TextSearch} title={t('intro.title')} message={t('intro.message')} />;

  return (
    <View>
      <SectionHeader
        title={t('recent.title')}
        action={
          <Button label={t('recent.clear')} variant="text" size="small" onPress={() => clearRecentSearches(queries)} />
        }
      />
      <CardList>
        {queries.map((query) => (
          <ListRow key={query} icon={History} title={query} onPress={() => onSelectQuery(query)} />
        ))}
      </CardList>
    </View>
  );
}
