import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName; border?: ColorName }> = {
  primary: { content: 'onAccent', background: 'accent' },
  outline: { content: 'textPrimary', background: 'surface', border: 'outline' },
  destructive: { content: 'onAccent', background: 'error' },
  text: { content: 'accent' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({ label, variant = 'primary', size = 'regular', icon, isLoading, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      {...props}
      disabled={props.disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unpadded,
        border && { borderWidth: 1, borderColor: colors[border] },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} size={isSmall ? 16 : 18} color={content} />}
      <AppText variant={isSmall ? 'secondaryStrong' : 'bodyStrong'} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  regular: { minHeight: 48, paddingHorizontal: SPACING.xl, gap: SPACING.sm },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  unpadded: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
