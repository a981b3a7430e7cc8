import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { usePendingDownload } from '@/hooks/downloads/useQueue';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { DownloadControls } from './DownloadControls';
import { DownloadProgress } from './DownloadProgress';

/** Book Detail's view of an unfinished download or update. */
export function DownloadCard({ bookId }: { bookId: string }) {
  const { isStacked } = useWindowLayout();
  const file = usePendingDownload(bookId);
  if (!file) return null;

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <View style={!isStacked && styles.progress}>
        <DownloadProgress file={file} />
      </View>
      <DownloadControls file={file} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  progress: { flex: 1 },
});
