import { useTranslation } from 'react-i18next';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useTheme } from '@/hooks/useTheme';

const PULSE_ANIMATION: CSSAnimationProperties<ViewStyle> = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Wraps the `SkeletonBlock`s of one loading region, pulses them, and reads as "Loading". */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[!isMotionReduced && PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(dimensions: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>) {
  const { colors } = useTheme();

  return <View style={[{ borderRadius: 8, backgroundColor: colors.surfaceVariant }, dimensions]} />;
}

/** Stands in for a tab's card of rows. */
export function ListSkeleton() {
  return (
    <Skeleton style={useContentStyle()}>
      <SkeletonBlock height={220} borderRadius={RADIUS.card} />
    </Skeleton>
  );
}
