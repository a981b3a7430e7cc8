import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, MAX_SCREEN_TITLE_FONT_SCALE } from '@/constants/typography';
import { useContentStyle } from '@/hooks/useContentStyle';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Spans a tablet's width, above a grid or shelves. By default it lines up with the text column. */
  isFullWidth?: boolean;
}

export function ScreenHeader({ title, subtitle, leading, trailing, isFullWidth }: ScreenHeaderProps) {
  const contentStyle = useContentStyle();

  return (
    <View style={[contentStyle, styles.header, isFullWidth && styles.fullWidth]}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_SCREEN_TITLE_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  fullWidth: { maxWidth: '100%' },
  text: { flex: 1 },
});
