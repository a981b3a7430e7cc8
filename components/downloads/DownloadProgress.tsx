import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useQueueSelector } from '@/hooks/downloads/useQueue';
import { useLocale } from '@/hooks/useLocale';
import { getRemainingBytes, type BookFile } from '@/lib/downloads/bookFile';
import { getDownloadPhase } from '@/lib/downloads/downloadPhase';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

/** Returns the reason for a failure, the time left, or what the transfer is waiting for. */
function useStatusText(file: BookFile): string {
  const { t } = useTranslation('downloads');
  const { formatDuration } = useLocale().formatter;
  const phase = useQueueSelector(({ connection }) => getDownloadPhase(file, connection));

  if (file.errorCode) return t(`error.${file.errorCode}`);
  if (phase !== 'downloading' || file.bytesPerSecond === null) return t(`phase.${phase}`);
  const remainingMs = (getRemainingBytes(file) / file.bytesPerSecond) * MILLISECONDS_PER_SECOND;
  return t('timeLeft', { duration: formatDuration(remainingMs) });
}

function TransferredBytes({ file }: { file: BookFile }) {
  const { t } = useTranslation('downloads');
  const { formatPercent, formatSizeProgress } = useLocale().formatter;
  const { title, fileSize } = file.book;
  const fraction = file.storedBytes / fileSize;
  const color = file.isTransferring ? 'accent' : 'textSecondary';

  return (
    <>
      <View style={styles.row}>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={t('progressLabel', { title })} color={color} />
        </View>
        <AppText variant="label" color={color} style={styles.figures}>
          {formatPercent(fraction)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.figures}>
        {formatSizeProgress(file.storedBytes, fileSize)}
      </AppText>
    </>
  );
}

/** The status has its own line, so that a row keeps its height while the figures change. */
export function DownloadProgress({ file }: { file: BookFile }) {
  const { formatSize } = useLocale().formatter;
  const statusText = useStatusText(file);
  const hasStarted = file.storedBytes > 0 || file.isTransferring || file.isBackingOff;

  return (
    <View>
      <AppText variant="secondary" color={file.errorCode ? 'error' : 'textSecondary'}>
        {statusText}
      </AppText>
      {hasStarted ? (
        <TransferredBytes file={file} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {formatSize(file.book.fileSize)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  bar: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
