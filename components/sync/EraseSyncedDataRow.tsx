import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncCommand } from '@/hooks/sync/useSync';
import { useTheme } from '@/hooks/useTheme';

export function EraseSyncedDataRow() {
  const { t } = useTranslation(['sync', 'common']);
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const eraseCommand = useSyncCommand('eraseSyncedData');

  return (
    <>
      <ListRow
        icon={CloudOff}
        title={t('erase.open')}
        titleColor="error"
        trailing={eraseCommand.isPending && <ActivityIndicator aria-hidden color={colors.error} />}
        disabled={eraseCommand.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('erase.title')}
          message={t('erase.message')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={() => eraseCommand.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
