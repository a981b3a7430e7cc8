import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFavoriteBookIds, useSetFavorite } from '@/hooks/annotations/useFavorites';
import { useServices } from '@/hooks/useServices';
import type { BookSummary } from '@/lib/catalog/book';

export function FavoriteButton({ book }: { book: BookSummary }) {
  const { t } = useTranslation('annotations');
  const { playHapticFeedback } = useServices();
  const isFavorite = useFavoriteBookIds().data?.includes(book.id) ?? false;
  const setFavorite = useSetFavorite(book.id);

  return (
    <IconButton
      icon={Heart}
      label={t(isFavorite ? 'favorite.remove' : 'favorite.add')}
      color={isFavorite ? 'accent' : 'textPrimary'}
      isFilled={isFavorite}
      onPress={() => {
        playHapticFeedback();
        setFavorite(!isFavorite);
      }}
    />
  );
}
