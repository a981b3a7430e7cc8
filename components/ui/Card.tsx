import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
});
