import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import type { BookFile } from '@/lib/downloads/bookFile';

/** Pause or Resume, unless the download has failed, and Cancel. */
export function DownloadControls({ file }: { file: BookFile }) {
  const { t } = useTranslation('downloads');
  const sendCommand = useQueueCommand();
  const { id: bookId, title } = file.book;
  const isPaused = file.status === 'paused';

  return (
    <View style={styles.controls}>
      {file.status !== 'failed' && (
        <IconButton
          icon={isPaused ? Play : Pause}
          size={18}
          label={isPaused ? t('actions.resumeBook', { title }) : t('actions.pauseBook', { title })}
          onPress={() => sendCommand({ type: isPaused ? 'resume' : 'pause', bookId })}
        />
      )}
      <IconButton
        icon={X}
        variant="plain"
        color="textSecondary"
        label={t('actions.cancelBook', { title })}
        onPress={() => sendCommand({ type: 'cancel', bookId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'flex-end' },
});
