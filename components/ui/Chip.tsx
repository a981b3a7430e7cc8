import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'style'> {
  label: string;
  isActive?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isActive, trailingIcon, ...touchableProps }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isActive ? 'accent' : 'textPrimary';
  const colorStyle = isActive
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable {...touchableProps} style={styles.touchTarget}>
      <View style={[styles.chip, colorStyle]}>
        <AppText variant="secondaryStrong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
