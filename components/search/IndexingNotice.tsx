import { useMutation } from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Signal from 'lucide-react-native/icons/signal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIndexingStatus } from '@/hooks/search/useIndexingStatus';
import { useLocale } from '@/hooks/useLocale';
import { useNetworkState } from '@/hooks/useNetworkState';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { INDEX_SIZE_LIMIT_BYTES, type IndexingLimit } from '@/lib/search/indexingPolicy';
import type { IndexingStatus } from '@/lib/search/indexingStatus';

function PauseButton() {
  const { t } = useTranslation('search');
  const isPaused = useSetting('indexingPaused');
  const updateSettings = useUpdateSettings();
  const label = isPaused ? t('indexing.resume') : t('indexing.pause');

  return (
    <Button label={label} variant="text" size="small" onPress={() => updateSettings({ indexingPaused: !isPaused })} />
  );
}

function ProgressNotice({ status }: { status: IndexingStatus }) {
  const { t } = useTranslation('search');
  const { phase, bookCount, pendingBookCount, failedBookIds } = status;
  const finishedBookCount = bookCount - pendingBookCount;
  const title = t('indexing.progress', { position: finishedBookCount + 1, count: bookCount });
  const failureMessage = failedBookIds.size > 0 ? t('indexing.failed', { count: failedBookIds.size }) : undefined;

  return (
    <Notice
      title={title}
      message={phase === 'downloading' ? t('indexing.waitingForDownloads') : failureMessage}
      action={<PauseButton />}
    >
      <ProgressBar fraction={finishedBookCount / bookCount} label={title} />
    </Notice>
  );
}

function LimitNotice({ limit, status }: { limit: IndexingLimit; status: IndexingStatus }) {
  const { t } = useTranslation('search');
  const { formatSize } = useLocale().formatter;
  const { mutate: liftLimit } = useMutation({ mutationFn: useServices().indexing.liftLimit });
  const { pendingBookCount: count, pendingCost } = status;
  const isCellular = limit === 'cellular';

  return (
    <Notice
      icon={isCellular ? Signal : HardDrive}
      title={t(`indexing.limits.${limit}`, { size: formatSize(INDEX_SIZE_LIMIT_BYTES) })}
      message={
        isCellular
          ? t('indexing.downloadCost', { count, size: formatSize(pendingCost.downloadByteCount) })
          : t('indexing.storageCost', { count, size: formatSize(pendingCost.storageByteCount) })
      }
      action={<Button label={t('indexing.continue')} variant="text" size="small" onPress={() => liftLimit(limit)} />}
    />
  );
}

/** Shows the progress of indexing, or why some books are not searched. Renders nothing once all of them are. */
export function IndexingNotice() {
  const { t } = useTranslation(['search', 'common']);
  const { indexing } = useServices();
  const { isConnected } = useNetworkState();
  const status = useIndexingStatus((currentStatus) => currentStatus);
  if (status.bookCount === 0) return null;

  const phase = isConnected ? status.phase : 'offline';
  const failedBookCount = status.failedBookIds.size;
  const coverage = t('indexing.coverage', { indexedCount: status.indexedBooksById.size, count: status.bookCount });
  const retryButton = (
    <Button label={t('common:actions.retry')} variant="text" size="small" onPress={indexing.retryFailedBooks} />
  );

  switch (phase) {
    case 'indexing':
    case 'downloading':
      return <ProgressNotice status={status} />;
    case 'cellular':
    case 'indexSize':
    case 'lowStorage':
      return <LimitNotice limit={phase} status={status} />;
    case 'paused':
      return <Notice icon={CirclePause} title={t('indexing.paused')} message={coverage} action={<PauseButton />} />;
    case 'storageFull':
      return <Notice icon={HardDrive} title={t('indexing.storageFull')} message={coverage} />;
    case 'offline':
      return <Notice icon={WifiOff} title={t('indexing.offline')} message={coverage} />;
    case 'unreachable':
      return <Notice icon={CloudOff} title={t('indexing.unreachable')} message={coverage} action={retryButton} />;
    case 'starting':
    case 'idle':
      return failedBookCount === 0 ? null : (
        <Notice
          icon={TriangleAlert}
          title={t('indexing.failed', { count: failedBookCount })}
          message={coverage}
          action={retryButton}
        />
      );
  }
}
