import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useQueueSelector } from '@/hooks/downloads/useQueue';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';

import { RemovalSheet } from './RemovalSheet';

/** Removes finished and unfinished downloads, and empties the reading cache. */
export function RemoveAllRow() {
  const { t } = useTranslation('downloads');
  const { books, cache } = useStorageUsage();
  const hasDownloads = useQueueSelector(({ files }) => files.some((file) => file.isDownload));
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
          byteCount={books + cache}
          command={{ type: 'remove' }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
