import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { useShareBook } from '@/hooks/downloads/useShareBook';
import type { BookSummary } from '@/lib/catalog/book';

/** Renders nothing until the book is downloaded. */
export function ShareBookButton({ book }: { book: BookSummary }) {
  const { t } = useTranslation('downloads');
  const installedBook = useInstalledBook(book.id);
  const shareBook = useShareBook();

  if (!installedBook) return null;
  return <IconButton icon={Share2} label={t('actions.share')} onPress={() => shareBook(installedBook)} />;
}
