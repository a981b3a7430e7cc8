import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

/** Numbered instructions to follow on the other device. */
export function LinkSteps({ steps }: { steps: string[] }) {
  const { t } = useTranslation('sync');
  const { formatter } = useLocale();
  const { colors } = useTheme();

  return (
    <View style={styles.steps}>
      <AppText role="heading" variant="sectionTitle">
        {t('link.steps.title')}
      </AppText>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.badge, { backgroundColor: colors.accentContainer }]}>
            <AppText variant="secondaryStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatter.formatNumber(index + 1)}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md, marginTop: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  text: { flex: 1 },
});
