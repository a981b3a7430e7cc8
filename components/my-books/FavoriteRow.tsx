import BookOpen from 'lucide-react-native/icons/book-open';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/catalog/BookRow';
import { openBookDetail, openReader } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { MenuButton } from '@/components/ui/MenuButton';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useRemoveFavorite } from '@/hooks/annotations/useFavorites';
import type { Book } from '@/lib/catalog/book';

export function FavoriteRow({ book }: { book: Book }) {
  const { t } = useTranslation(['annotations', 'common']);
  const removeFavorite = useRemoveFavorite(book.id);
  const readAction = { label: t('favorite.read'), icon: BookOpen, onPress: () => openReader(book.id) };
  const removeAction = { label: t('favorite.remove'), icon: HeartOff, isDestructive: true, onPress: removeFavorite };

  return (
    <SwipeableRow action={{ ...removeAction, label: t('common:actions.remove') }}>
      <BookRow
        book={book}
        onPress={() => openBookDetail(book.id)}
        trailing={<MenuButton title={book.title} subtitle={book.author} actions={[readAction, removeAction]} />}
      >
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {book.author}
        </AppText>
      </BookRow>
    </SwipeableRow>
  );
}
