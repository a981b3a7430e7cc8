import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left interface. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', isFilled, isDirectional }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl' && isDirectional;

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
