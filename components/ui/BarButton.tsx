import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface BarButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  isDirectional?: boolean;
}

/** An icon above its label, for the tab bar and the Reader's toolbar. */
export function BarButton({ icon, label, isActive, isDirectional, style, ...touchableProps }: BarButtonProps) {
  const { colors } = useTheme();
  const color = isActive ? 'accent' : 'textSecondary';

  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <View style={[styles.indicator, isActive && { backgroundColor: colors.accentContainer }]}>
        <Icon icon={icon} size={22} color={color} isDirectional={isDirectional} />
      </View>
      <AppText variant="label" color={color} align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
