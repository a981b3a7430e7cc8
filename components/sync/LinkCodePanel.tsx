import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useSyncAnnouncements, useSyncCommand, useSyncState } from '@/hooks/sync/useSync';
import { hasCloudAccount, isSyncActive, isSyncEnabled } from '@/lib/sync/syncStatus';

import { LinkCodeCard } from './LinkCodeCard';
import { LinkSteps } from './LinkSteps';

/** This device's link code and how to use it, or the reason why there is none. */
export function LinkCodePanel() {
  const { t } = useTranslation('sync');
  const { status } = useSyncState();
  const enableCommand = useSyncCommand('enableSync');
  useSyncAnnouncements();

  if (!isSyncActive(status)) {
    const canEnable = hasCloudAccount(status) && !isSyncEnabled(status);
    return (
      <EmptyState
        icon={TabletSmartphone}
        title={t('link.noCode.title')}
        message={canEnable ? t('link.noCode.message') : t(`status.${status}`)}
      >
        {canEnable && <Button icon={Cloud} label={t('link.noCode.enable')} onPress={() => enableCommand.mutate()} />}
      </EmptyState>
    );
  }

  return (
    <>
      <LinkCodeCard />
      <Notice icon={ShieldCheck} title={t('link.warning.title')} message={t('link.warning.message')} />
      <LinkSteps steps={[t('link.steps.openScreen'), t('link.steps.chooseEntry'), t('link.steps.typeCode')]} />
    </>
  );
}
