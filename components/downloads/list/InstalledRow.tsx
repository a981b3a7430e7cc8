import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/catalog/BookRow';
import { openBookDetail, openReader } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useBook } from '@/hooks/catalog/useBooks';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { useShareBook } from '@/hooks/downloads/useShareBook';
import { useLocale } from '@/hooks/useLocale';
import type { Book } from '@/lib/catalog/book';

import { DownloadRequest } from '../DownloadButton';
import { RemoveDownloadSheet } from '../RemoveDownloadSheet';

function UpdateButton({ update }: { update: Book }) {
  const { t } = useTranslation('downloads');
  const label = t('actions.updateBook', { title: update.title });

  return (
    <DownloadRequest books={[update]}>
      {(sendRequest) => <IconButton icon={RefreshCw} size={18} color="accent" label={label} onPress={sendRequest} />}
    </DownloadRequest>
  );
}

interface InstalledRowProps {
  bookId: string;
  /** The catalog entry of a newer version. */
  update?: Book;
}

export function InstalledRow({ bookId, update }: InstalledRowProps) {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatSize } = useLocale().formatter;
  const installedBook = useInstalledBook(bookId);
  const isUnpublished = useBook(bookId).data === null;
  const shareBook = useShareBook();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!installedBook) return null;

  const { book, usedBytes } = installedBook;
  const removeAction = { icon: Trash, isDestructive: true, onPress: () => setIsConfirmingRemoval(true) };
  const menuActions = [
    { label: t('actions.read'), icon: BookOpen, onPress: () => openReader(bookId) },
    { label: t('actions.share'), icon: Share2, onPress: () => shareBook(installedBook) },
    { label: t('actions.removeDownload'), ...removeAction },
  ];
  const controls = (
    <>
      {update && <UpdateButton update={update} />}
      <MenuButton title={book.title} subtitle={book.author} actions={menuActions} />
    </>
  );

  return (
    <SwipeableRow action={{ label: t('common:actions.remove'), ...removeAction }}>
      <BookRow book={book} onPress={() => openBookDetail(bookId)} trailing={controls}>
        <AppText variant="secondary" color={update ? 'accent' : 'textSecondary'}>
          {update ? t('update.available') : formatSize(usedBytes)}
        </AppText>
        {isUnpublished && (
          <AppText variant="secondary" color="textSecondary">
            {t('common:bookUnavailable')}
          </AppText>
        )}
      </BookRow>
      {isConfirmingRemoval && <RemoveDownloadSheet book={book} onClose={() => setIsConfirmingRemoval(false)} />}
    </SwipeableRow>
  );
}
