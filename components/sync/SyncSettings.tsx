import { router } from 'expo-router';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncAnnouncements, useSyncState } from '@/hooks/sync/useSync';
import { hasCloudAccount, isKeyProblem, isSyncActive } from '@/lib/sync/syncStatus';

import { EraseSyncedDataRow } from './EraseSyncedDataRow';
import { ResumeSyncRow } from './ResumeSyncRow';
import { SyncNowRow } from './SyncNowRow';
import { SyncSwitchRow } from './SyncSwitchRow';

export function SyncSettings() {
  const { t } = useTranslation('sync');
  const { status, hasEnrolled } = useSyncState();
  const canErase = isSyncActive(status) || (status === 'off' && hasEnrolled);
  useSyncAnnouncements();

  return (
    <CardList>
      <SyncSwitchRow />
      {isSyncActive(status) && <SyncNowRow />}
      {isKeyProblem(status) && <ResumeSyncRow problem={status} />}
      {hasCloudAccount(status) && (
        <ListRow
          icon={TabletSmartphone}
          title={t('link.open')}
          hasChevron
          onPress={() => router.navigate('/settings/link-device')}
        />
      )}
      {canErase && <EraseSyncedDataRow />}
    </CardList>
  );
}
