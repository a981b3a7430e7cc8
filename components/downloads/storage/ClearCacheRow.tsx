import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';
import { useLocale } from '@/hooks/useLocale';
import { MAX_CACHE_BYTES } from '@/lib/downloads/storageRules';

import { RemovalSheet } from './RemovalSheet';

export function ClearCacheRow() {
  const { t } = useTranslation('downloads');
  const { formatSize } = useLocale().formatter;
  const { cache } = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={Eraser}
        title={t('storage.clearCache')}
        subtitle={t('storage.cacheHint', { size: formatSize(MAX_CACHE_BYTES) })}
        value={formatSize(cache)}
        disabled={cache === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalSheet
          title={t('remove.cacheTitle')}
          byteCount={cache}
          command={{ type: 'clearCache' }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
