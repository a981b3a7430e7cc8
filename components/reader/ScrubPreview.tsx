import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpenBookFile } from '@/components/downloads/BookFileGate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SHADOW, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Chapter } from '@/lib/reading/outline';

import { PageThumbnail } from './PageThumbnail';

interface ScrubPreviewProps {
  file: OpenBookFile;
  page: number;
  chapter: Chapter | undefined;
}

/** Shows the page that releasing the scrubber will open. */
export function ScrubPreview({ file, page, chapter }: ScrubPreviewProps) {
  const { t } = useTranslation('reader');

  return (
    <Card style={styles.card}>
      <PageThumbnail sheetUris={file.thumbnailSheetUris} page={page} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('pageOfTotal', { page, pageCount: file.book.pageCount })}
        </AppText>
        {chapter && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {chapter.title}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.md,
    width: 272,
    padding: SPACING.sm,
    boxShadow: SHADOW.raised,
  },
  text: { flex: 1 },
});
