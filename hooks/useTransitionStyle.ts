import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';

/** Returns a style that makes an `Animated.View` animate changes to `properties`, unless motion is reduced. */
export function useTransitionStyle(properties: (keyof ViewStyle)[]): CSSTransitionProperties<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  return isMotionReduced ? {} : { transitionProperty: properties, transitionDuration: ANIMATION_DURATION_MS };
}
