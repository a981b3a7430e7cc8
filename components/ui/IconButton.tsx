import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconProps {
  /** Read by screen readers. */
  label: string;
  variant?: 'tonal' | 'plain';
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ label, variant = 'tonal', disabled, onPress, ...iconProps }: IconButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant === 'tonal' && { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
