import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/catalog/BookCover';
import { navigateBack } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useNetworkState } from '@/hooks/useNetworkState';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookFile } from '@/lib/downloads/bookFile';

import { DownloadProgress } from '../DownloadProgress';

const COVER_WIDTH = 128;

/** Cancel leaves the Reader, which stops the transfer unless the book is also being downloaded. */
export function FetchingState({ file }: { file: BookFile }) {
  const { t } = useTranslation(['downloads', 'common']);
  const { isCellular } = useNetworkState();
  const { isStacked } = useWindowLayout();
  const size = useLocale().formatter.formatSize(file.book.fileSize);

  return (
    <View style={styles.container}>
      {!isStacked && <BookCover book={file.book} width={COVER_WIDTH} />}
      <View style={styles.section}>
        <AppText role="heading" variant="bookTitle" scale={1.2} align="center">
          {file.book.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {isCellular ? t('gate.mobileData', { size }) : t('gate.opening')}
        </AppText>
      </View>
      <View style={styles.section}>
        <DownloadProgress file={file} />
      </View>
      <Button label={t('common:actions.cancel')} variant="outline" onPress={navigateBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xl,
    width: '100%',
    maxWidth: 340,
    margin: 'auto',
    padding: SPACING.lg,
  },
  section: { alignSelf: 'stretch', gap: SPACING.xs },
});
