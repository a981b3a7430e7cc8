import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="sheetTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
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
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
