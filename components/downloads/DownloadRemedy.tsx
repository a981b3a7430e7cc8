import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookFile } from '@/lib/downloads/bookFile';

/** Below this width, in dp of unscaled text, the button wraps onto its own line. */
const MIN_TEXT_WIDTH = 150;

/** What to do about a failed download, and its Retry button. Renders nothing for any other download. */
export function DownloadRemedy({ file: { book, errorCode }, style }: { file: BookFile; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['downloads', 'common']);
  const { fontScale } = useWindowLayout();
  const sendCommand = useQueueCommand();
  if (!errorCode) return null;

  return (
    <View style={[styles.row, style]}>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {t(`remedy.${errorCode}`)}
      </AppText>
      <Button
        label={t('common:actions.retry')}
        aria-label={t('actions.retryBook', { title: book.title })}
        icon={RotateCw}
        variant="outline"
        size="small"
        onPress={() => sendCommand({ type: 'resume', bookId: book.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
