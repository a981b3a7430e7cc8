import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { getTextDirection } from '@/lib/i18n/bidi';

/** A note's text, with an accent rule on the side where its own script starts. */
export function NoteText({ text }: { text: string }) {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const isOppositeDirection = (getTextDirection(text) ?? direction) !== direction;

  return (
    <View style={[styles.container, isOppositeDirection && styles.reversed]}>
      <View style={[styles.rule, { backgroundColor: colors.accent }]} />
      <AppText variant="bookText" align="script" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
  rule: { width: 3, borderRadius: 2 },
  text: { flex: 1 },
});
