import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { MenuAction } from './MenuButton';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 96;
/** The distance after which a touch is a swipe or, vertically, a scroll. */
const DRAG_THRESHOLD = 10;
/** A released row settles as if it had kept its speed this long, so a short flick opens it. */
const MOMENTUM_SECONDS = 0.05;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface SwipeableRowProps {
  /** Hidden from screen readers, so the row's menu has to offer it too. */
  action: MenuAction;
  children: ReactNode;
}

/**
 * Reveals a destructive action at the row's end. Gesture Handler's own `ReanimatedSwipeable` does not serve Arabic:
 * its empty right side covers the left action and takes its taps.
 */
export function SwipeableRow({ action, children }: SwipeableRowProps) {
  const { colors } = useTheme();
  const revealSign = useLocale().direction === 'rtl' ? 1 : -1;
  const revealedWidth = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    // At rest, an opaque row would cover the corners of its card's border on iOS.
    backgroundColor: revealedWidth.get() > 0 ? colors.surface : 'transparent',
    transform: [{ translateX: revealSign * revealedWidth.get() }],
  }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: Math.sign(revealedWidth.get()) }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => {
      revealedWidth.set(clamp(revealedWidth.get() + revealSign * changeX, 0, ACTION_WIDTH));
    })
    .onEnd(({ velocityX }) => {
      const projectedWidth = revealedWidth.get() + revealSign * velocityX * MOMENTUM_SECONDS;
      revealedWidth.set(withTiming(projectedWidth > ACTION_WIDTH / 2 ? ACTION_WIDTH : 0, TIMING));
    });

  function runAction() {
    revealedWidth.set(withTiming(0, TIMING));
    action.onPress();
  }

  return (
    <View>
      <Animated.View aria-hidden style={[styles.actionArea, { backgroundColor: colors.error }, actionStyle]}>
        <Touchable tabIndex={-1} onPress={runAction} style={styles.action}>
          <Icon icon={action.icon} color="onAccent" />
          <AppText variant="label" color="onAccent" align="center" allowFontScaling={false}>
            {action.label}
          </AppText>
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  actionArea: { position: 'absolute', top: 0, bottom: 0, end: 0, width: ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
