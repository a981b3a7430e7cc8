import { useMutation } from '@tanstack/react-query';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSearchIndexSize } from '@/hooks/search/useSearchIndexSize';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export function ClearIndexRow() {
  const { t } = useTranslation('search');
  const size = useLocale().formatter.formatSize(useSearchIndexSize());
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearIndex, isPending } = useMutation({
    mutationFn: useServices().indexing.clearIndex,
    onSuccess: () => showToast({ message: t('clearIndex.done') }),
  });

  return (
    <>
      <ListRow
        icon={TextSearch}
        title={t('clearIndex.action')}
        value={size}
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('clearIndex.title')}
          message={t('clearIndex.message', { size })}
          confirmLabel={t('clearIndex.confirm')}
          isDestructive
          onConfirm={() => clearIndex()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
