import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { SheetContext } from '@/context/SheetContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The part of a sheet that stays in view and drags it. The library renders it, so its props come from context. */
export function SheetHeader() {
  const { title, subtitle, onClose } = useRequiredContext(SheetContext);
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();

  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="sheetTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && !isShort && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
