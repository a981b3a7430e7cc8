import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useQueueCommand, useQueueSelector } from '@/hooks/downloads/useQueue';
import { useLocale } from '@/hooks/useLocale';
import type { Book } from '@/lib/catalog/book';
import { isQueuedDownload } from '@/lib/downloads/bookFile';
import { sumBytes } from '@/lib/sumBytes';

import { DownloadButton } from '../DownloadButton';

export function PendingHeader() {
  const { t } = useTranslation('downloads');
  const canPause = useQueueSelector(({ files }) => files.some(isQueuedDownload));
  const sendCommand = useQueueCommand();

  const action = (
    <Button
      label={canPause ? t('actions.pauseAll') : t('actions.resumeAll')}
      variant="text"
      size="small"
      onPress={() => sendCommand({ type: canPause ? 'pause' : 'resume' })}
    />
  );
  return (
    <View style={styles.header}>
      <SectionHeader title={t('list.pending')} action={action} />
    </View>
  );
}

export function InstalledHeader({ updates }: { updates: Book[] }) {
  const { t } = useTranslation('downloads');
  const { formatSize } = useLocale().formatter;

  return (
    <View style={styles.header}>
      <SectionHeader title={t('list.installed')} />
      {updates.length > 0 && (
        <View style={styles.notice}>
          <Notice
            icon={RefreshCw}
            title={t('update.count', { count: updates.length })}
            message={formatSize(sumBytes(updates, (book) => book.fileSize))}
            action={<DownloadButton books={updates} label={t('actions.updateAll')} size="small" />}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});
