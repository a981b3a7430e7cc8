import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useBooks } from '@/hooks/catalog/useBooks';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';
import { useQueueSelector } from '@/hooks/downloads/useQueue';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';

import { RemovalSheet } from './RemovalSheet';

function useHasUnpublishedDownload(): boolean {
  const installedBooks = useInstalledBooks();
  const { data: publishedBooks = installedBooks } = useBooks(installedBooks.map((book) => book.id));
  return publishedBooks.length < installedBooks.length;
}

/** Removes finished and unfinished downloads, and empties the reading cache. */
export function RemoveAllRow() {
  const { t } = useTranslation('downloads');
  const { books, cache } = useStorageUsage();
  const hasDownloads = useQueueSelector(({ files }) => files.some((file) => file.isDownload));
  const hasUnpublishedDownload = useHasUnpublishedDownload();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('remove.all')}
        titleColor="error"
        disabled={!hasDownloads && cache === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalSheet
          title={t('remove.allTitle')}
          warning={hasUnpublishedDownload ? t('remove.someUnpublishedMessage') : undefined}
          byteCount={books + cache}
          command={{ type: 'remove' }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
