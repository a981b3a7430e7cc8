import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBookmarks, useToggleBookmark } from '@/hooks/annotations/useBookmarks';
import { useServices } from '@/hooks/useServices';
import type { BookSummary } from '@/lib/catalog/book';

export function BookmarkButton({ book, page }: { book: BookSummary; page: number }) {
  const { t } = useTranslation('annotations');
  const { playHapticFeedback } = useServices();
  const isBookmarked = useBookmarks(book.id).data?.some((bookmark) => bookmark.page === page);
  const toggleBookmark = useToggleBookmark(book);

  return (
    <IconButton
      icon={Bookmark}
      variant="plain"
      label={t(isBookmarked ? 'bookmark.remove' : 'bookmark.add')}
      color={isBookmarked ? 'accent' : 'textPrimary'}
      isFilled={isBookmarked}
      onPress={() => {
        playHapticFeedback();
        toggleBookmark(page);
      }}
    />
  );
}
