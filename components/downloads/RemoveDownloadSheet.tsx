import { useTranslation } from 'react-i18next';

import { useBook } from '@/hooks/catalog/useBooks';
import type { Book } from '@/lib/catalog/book';

import { RemovalSheet } from './storage/RemovalSheet';

export function RemoveDownloadSheet({ book, onClose }: { book: Book; onClose: () => void }) {
  const { t } = useTranslation('downloads');
  const isUnpublished = useBook(book.id).data === null;

  return (
    <RemovalSheet
      title={t('remove.title')}
      subtitle={book.title}
      warning={isUnpublished ? t('remove.unpublishedMessage') : undefined}
      byteCount={book.fileSize}
      command={{ type: 'remove', bookId: book.id }}
      onClose={onClose}
    />
  );
}
