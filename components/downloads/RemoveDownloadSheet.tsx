import { useTranslation } from 'react-i18next';

import { useBook } from '@/hooks/catalog/useBooks';
import { useQueueSelector } from '@/hooks/downloads/useQueue';
import type { Book } from '@/lib/catalog/book';
import { getDownloadBytes } from '@/lib/downloads/storageRules';

import { RemovalSheet } from './storage/RemovalSheet';

export function RemoveDownloadSheet({ book, onClose }: { book: Book; onClose: () => void }) {
  const { t } = useTranslation('downloads');
  const isUnpublished = useBook(book.id).data === null;
  const byteCount = useQueueSelector(({ files }) => getDownloadBytes(files.filter((file) => file.book.id === book.id)));

  return (
    <RemovalSheet
      title={t('remove.title')}
      subtitle={book.title}
      warning={isUnpublished ? t('remove.unpublishedMessage') : undefined}
      byteCount={byteCount}
      command={{ type: 'remove', bookId: book.id }}
      onClose={onClose}
    />
  );
}
