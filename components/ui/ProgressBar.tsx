import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { clampNumber } from '@/lib/clampNumber';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle(['width']);
  const percent = clampNumber(fraction, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <Animated.View style={[styles.fill, transitionStyle, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignSelf: 'stretch', height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { borderRadius: RADIUS.pill },
});
