import { StyleSheet, View } from 'react-native';

import { BookRow } from '@/components/catalog/BookRow';
import { openBookDetail } from '@/components/navigation/routes';
import { SPACING } from '@/constants/layout';
import { usePendingDownload } from '@/hooks/downloads/useQueue';

import { DownloadControls } from '../DownloadControls';
import { DownloadProgress } from '../DownloadProgress';
import { RetryDownloadButton } from '../RetryDownloadButton';

/** Subscribes to its own download, so progress renders no other row. */
export function PendingRow({ bookId }: { bookId: string }) {
  const file = usePendingDownload(bookId);
  if (!file) return null;

  return (
    <>
      <BookRow book={file.book} onPress={() => openBookDetail(bookId)} trailing={<DownloadControls file={file} />}>
        <DownloadProgress file={file} />
      </BookRow>
      {file.status === 'failed' && (
        <View style={styles.retry}>
          <RetryDownloadButton book={file.book} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  retry: { alignItems: 'flex-end', paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
