import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SHADOW, SPACING } from '@/constants/layout';
import type { ToastContent } from '@/context/ToastContext';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Button } from './Button';

/** These offsets clear the tab bar and the Reader's taller toolbar. */
const DEFAULT_BOTTOM_OFFSET = 76;
const READER_BOTTOM_OFFSET = 124;

export function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const { colors } = useTheme();
  const { insets } = useWindowLayout();
  const bottomOffset = usePathname().startsWith('/reader/') ? READER_BOTTOM_OFFSET : DEFAULT_BOTTOM_OFFSET;

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[styles.overlay, action ? styles.interactive : styles.inert, { bottom: insets.bottom + bottomOffset }]}
    >
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.surfaceVariant }]}
      >
        <AppText role="status" style={styles.message}>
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
