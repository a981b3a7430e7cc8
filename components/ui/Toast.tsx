import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SHADOW, SPACING } from '@/constants/layout';
import type { ToastContent } from '@/context/ToastContext';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Button } from './Button';

/** These offsets clear the tab bar and the Reader's taller toolbar. */
const TAB_BAR_OFFSET = 76;
const READER_TOOLBAR_OFFSET = 124;

/** Below this width, in dp of unscaled text, the action wraps onto its own line. */
const MIN_MESSAGE_WIDTH = 150;

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastProps {
  content: ToastContent;
  /** Keeps the toast clear of a sheet and its keyboard. */
  isAtTop: boolean;
  onDismiss: () => void;
}

function getBottomOffset(routeSegment: string | undefined, isWide: boolean): number {
  if (routeSegment === 'reader') return READER_TOOLBAR_OFFSET;
  return routeSegment === '(tabs)' && !isWide ? TAB_BAR_OFFSET : SPACING.md;
}

export function Toast({ content, isAtTop, onDismiss }: ToastProps) {
  const { message, action } = content;
  const { colors } = useTheme();
  const { insets, isWide, fontScale } = useWindowLayout();
  const bottomOffset = getBottomOffset(useSegments()[0], isWide);
  const positionStyle = isAtTop ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + bottomOffset };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    if (content.isPersistent) return;
    const timer = setTimeout(onDismiss, content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.overlay, action ? styles.interactive : styles.inert, positionStyle]}>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.surfaceVariant }]}
      >
        <AppText role="status" style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
          {message}
        </AppText>
        {action && <Button label={action.label} variant="text" onPress={runAction} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
});
