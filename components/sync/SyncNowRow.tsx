import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useSyncCommand, useSyncState } from '@/hooks/sync/useSync';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

export function SyncNowRow() {
  const { t } = useTranslation(['sync', 'common']);
  const { formatter } = useLocale();
  const { colors } = useTheme();
  const { status, lastSyncedAt } = useSyncState();
  const currentTime = useCurrentTime();
  const syncCommand = useSyncCommand('syncNow');
  const time = lastSyncedAt === null ? null : formatter.formatRelativeTime(lastSyncedAt, currentTime);

  return (
    <ListRow
      icon={RefreshCw}
      title={status === 'failed' ? t('common:actions.retry') : t('syncNow')}
      subtitle={time === null ? t('neverSynced') : t('lastSynced', { time })}
      trailing={status === 'syncing' && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() => syncCommand.mutate()}
    />
  );
}
