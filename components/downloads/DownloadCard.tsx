import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { usePendingDownload } from '@/hooks/downloads/useQueue';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { DownloadControls } from './DownloadControls';
import { DownloadProgress } from './DownloadProgress';
import { DownloadRemedy } from './DownloadRemedy';

/** Book Detail's view of an unfinished download or update. */
export function DownloadCard({ bookId }: { bookId: string }) {
  const { isStacked } = useWindowLayout();
  const file = usePendingDownload(bookId);
  if (!file) return null;

  return (
    <Card style={styles.card}>
      <View style={[styles.status, !isStacked && styles.row]}>
        <View style={!isStacked && styles.progress}>
          <DownloadProgress file={file} />
        </View>
        <DownloadControls file={file} />
      </View>
      <DownloadRemedy file={file} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  status: { gap: SPACING.md },
  // The Cancel button's touch target extends into the card's padding.
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  progress: { flex: 1 },
});
