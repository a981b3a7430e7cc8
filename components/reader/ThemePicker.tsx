import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { ThemeContext } from '@/context/ThemeContext';
import { useSettingControl } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { THEME_NAMES, type ThemeName } from '@/lib/settings/settings';

const PAPER_COLORS: Record<ThemeName, string> = {
  light: THEME_COLORS.light.surface,
  sepia: THEME_COLORS.sepia.background,
  night: THEME_COLORS.night.background,
};

/** One swatch for each theme, in the colors that it gives a page. */
export function ThemePicker() {
  const { t } = useTranslation(['reader', 'common']);
  const { colors } = useTheme();
  const { value: selectedTheme, onChange: selectTheme } = useSettingControl('theme');

  return (
    <View role="radiogroup" aria-label={t('theme')} style={styles.row}>
      {THEME_NAMES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={t(`common:themes.${theme}`)}
          aria-checked={theme === selectedTheme}
          onPress={() => selectTheme(theme)}
          style={[
            styles.swatch,
            { backgroundColor: PAPER_COLORS[theme] },
            theme === selectedTheme
              ? [styles.selected, { borderColor: colors.accent }]
              : { borderColor: colors.outline },
          ]}
        >
          <ThemeContext value={theme}>
            <AppText variant="bookTitleLarge" scale={0.9} allowFontScaling={false}>
              {t('themeSample')}
            </AppText>
            <AppText variant="secondaryStrong" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t(`common:themes.${theme}`)}
            </AppText>
          </ThemeContext>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  swatch: { flex: 1, alignItems: 'center', padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  selected: { padding: SPACING.md - 1, borderWidth: 2 },
});
