import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The root of a screen: its background, clear of the status bar and of side notches. */
export function Screen({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const { insets } = useWindowLayout();
  const insetStyle = { paddingTop: insets.top, paddingStart: insets.start, paddingEnd: insets.end };

  return <View {...viewProps} style={[styles.screen, insetStyle, { backgroundColor: colors.background }, style]} />;
}

/** A screen's scrolling column of content, which ends clear of the home indicator. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const { insets } = useWindowLayout();
  const contentStyle = useContentStyle();
  const paddingBottom = insets.bottom + SPACING.xxl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, styles.scrollContent, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
