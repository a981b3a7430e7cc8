import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/catalog/BookRow';
import { openBookDetail } from '@/components/navigation/routes';
import { SPACING } from '@/constants/layout';
import { usePendingDownload } from '@/hooks/downloads/useQueue';

import { DownloadControls } from '../DownloadControls';
import { DownloadProgress } from '../DownloadProgress';
import { DownloadRemedy } from '../DownloadRemedy';

/** Subscribes to its own download, so progress renders no other row. */
export function PendingRow({ bookId }: { bookId: string }) {
  const file = usePendingDownload(bookId);
  if (!file) return null;

  return (
    <>
      <BookRow book={file.book} onPress={() => openBookDetail(bookId)} trailing={<DownloadControls file={file} />}>
        <DownloadProgress file={file} />
      </BookRow>
      <DownloadRemedy file={file} style={styles.remedy} />
    </>
  );
}

const styles = StyleSheet.create({
  remedy: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
