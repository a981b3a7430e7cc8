import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { CardListItem } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useFavoriteBookIds } from '@/hooks/annotations/useFavorites';
import { useBooks } from '@/hooks/catalog/useBooks';
import { useListContentStyle } from '@/hooks/useContentStyle';

import { FavoriteRow } from './FavoriteRow';

export function FavoritesList() {
  const { t } = useTranslation('annotations');
  const contentStyle = useListContentStyle();
  const { data: books } = useBooks(useFavoriteBookIds().data);
  if (!books) return <ListSkeleton />;

  return (
    <FlatList
      data={books}
      keyExtractor={(book) => book.id}
      contentContainerStyle={contentStyle}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={books.length}>
          <FavoriteRow book={item} />
        </CardListItem>
      )}
      ListEmptyComponent={
        <EmptyState icon={Heart} title={t('favorite.empty')}>
          <BrowseLibraryButton />
        </EmptyState>
      }
    />
  );
}
