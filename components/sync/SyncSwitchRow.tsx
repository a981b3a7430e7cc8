import { useMutation } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSyncCommand, useSyncState } from '@/hooks/sync/useSync';
import { useServices } from '@/hooks/useServices';
import { hasCloudAccount, isKeyProblem, isSyncEnabled } from '@/lib/sync/syncStatus';

import { AccountHint } from './AccountHint';

export function SyncSwitchRow() {
  const { t } = useTranslation('sync');
  const { status } = useSyncState();
  const enableCommand = useSyncCommand('enableSync');
  const disableMutation = useMutation({ mutationFn: useServices().sync.disableSync });
  const needsAttention = ['failed', 'full', 'signedOut'].includes(status) || isKeyProblem(status);

  return (
    <>
      <SwitchRow
        icon={needsAttention ? CloudAlert : Cloud}
        title={t('title')}
        subtitle={status === 'off' ? t('description') : t(`status.${status}`)}
        subtitleColor={needsAttention ? 'error' : 'textSecondary'}
        isOn={isSyncEnabled(status)}
        disabled={status === 'noAccount'}
        onChange={(isOn) => (isOn ? enableCommand.mutate() : disableMutation.mutate())}
      />
      {!hasCloudAccount(status) && <AccountHint />}
    </>
  );
}
