import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { isQueuedDownload, type BookFile } from '@/lib/downloads/bookFile';

import { DownloadButton } from '../DownloadButton';
import { GateError } from './GateError';

export function NotDownloadedState({ file }: { file: BookFile }) {
  const { t } = useTranslation(['downloads', 'common']);
  const isQueued = isQueuedDownload(file);

  return (
    <GateError
      icon={CloudOff}
      title={t('gate.notDownloadedTitle')}
      message={isQueued ? t('gate.queuedMessage') : t('gate.notDownloadedMessage')}
    >
      <Button label={t('common:actions.back')} onPress={navigateBack} />
      {!isQueued && <DownloadButton books={[file.book]} label={t('actions.downloadWhenOnline')} variant="outline" />}
    </GateError>
  );
}
