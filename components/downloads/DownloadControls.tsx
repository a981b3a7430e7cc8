import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import type { BookFile } from '@/lib/downloads/bookFile';

const PRIMARY_ACTIONS = {
  queued: { commandType: 'pause', icon: Pause, labelKey: 'actions.pauseBook' },
  paused: { commandType: 'resume', icon: Play, labelKey: 'actions.resumeBook' },
  failed: { commandType: 'resume', icon: RotateCw, labelKey: 'actions.retryBook' },
} as const;

/** Pause, Resume or Retry, and Cancel. */
export function DownloadControls({ file }: { file: BookFile }) {
  const { t } = useTranslation('downloads');
  const sendCommand = useQueueCommand();
  if (file.status === 'done') return null;

  const { id: bookId, title } = file.book;
  const { commandType, icon, labelKey } = PRIMARY_ACTIONS[file.status];
  return (
    <View style={styles.controls}>
      <IconButton
        icon={icon}
        size={18}
        label={t(labelKey, { title })}
        onPress={() => sendCommand({ type: commandType, bookId })}
      />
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
