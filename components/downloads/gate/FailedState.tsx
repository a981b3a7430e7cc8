import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import type { TransferErrorCode } from '@/lib/downloads/transfer/transferError';

import { GateError } from './GateError';
import { ManageDownloadsButton } from '../storage/ManageDownloadsButton';

export function FailedState({ bookId, errorCode }: { bookId: string; errorCode: TransferErrorCode }) {
  const { t } = useTranslation(['downloads', 'common']);
  const sendCommand = useQueueCommand();
  const isDiskFull = errorCode === 'notEnoughStorage';

  return (
    <GateError
      icon={isDiskFull ? HardDrive : CloudAlert}
      title={t(`error.${errorCode}`)}
      message={t(`remedy.${errorCode}`)}
    >
      <Button label={t('common:actions.retry')} onPress={() => sendCommand({ type: 'resume', bookId })} />
      {isDiskFull && <ManageDownloadsButton variant="outline" />}
    </GateError>
  );
}
