import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { THEME_COLORS } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { locateThumbnail, THUMBNAIL_SHEET } from '@/lib/reading/thumbnails';

import { PageTint } from './PageTint';

export const THUMBNAIL_WIDTH = 57;
const THUMBNAIL_HEIGHT = (THUMBNAIL_WIDTH * THUMBNAIL_SHEET.tileHeight) / THUMBNAIL_SHEET.tileWidth;
const CORNER_RADIUS = 5;

interface PageThumbnailProps {
  sheetUris: string[];
  page: number;
  isCurrent?: boolean;
}

/** One tile of a sprite sheet. The page number under it shows until the sheet loads, or if there is none. */
export function PageThumbnail({ sheetUris, page, isCurrent }: PageThumbnailProps) {
  const { DirectionView } = useServices();
  const { formatter } = useLocale();
  const { colors } = useTheme();
  const { sheetIndex, rowIndex, columnIndex } = locateThumbnail(page);
  const sheetUri = sheetUris[sheetIndex];
  const sheetOffset = { start: -columnIndex * THUMBNAIL_WIDTH, top: -rowIndex * THUMBNAIL_HEIGHT };
  const borderStyle = { borderWidth: isCurrent ? 2 : 1, borderColor: isCurrent ? colors.accent : colors.outline };

  return (
    <DirectionView aria-hidden direction="ltr" style={styles.tile}>
      <PageTint>
        <View style={styles.paper}>
          <AppText variant="bookText" align="center" allowFontScaling={false} style={styles.number}>
            {formatter.formatNumber(page)}
          </AppText>
          {sheetUri !== undefined && (
            // Without downscaling, all tiles of a sheet share one decoded bitmap.
            <Image
              accessibilityLabel=""
              source={{ uri: sheetUri }}
              cachePolicy="memory-disk"
              allowDownscaling={false}
              style={[styles.sheet, sheetOffset]}
            />
          )}
        </View>
      </PageTint>
      <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  paper: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: THEME_COLORS.light.surface },
  number: { color: THEME_COLORS.light.textSecondary },
  sheet: {
    position: 'absolute',
    width: THUMBNAIL_SHEET.columnCount * THUMBNAIL_WIDTH,
    height: THUMBNAIL_SHEET.rowCount * THUMBNAIL_HEIGHT,
  },
  border: { borderRadius: CORNER_RADIUS },
});
