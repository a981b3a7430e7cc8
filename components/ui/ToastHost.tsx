import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SHADOW, SPACING } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';
import { ToastContext, type ToastContent } from '@/context/ToastContext';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Button } from './Button';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and the button at the foot of a sheet. */
const BOTTOM_OFFSET = 76;

function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const { colors } = useTheme();

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText role="status" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

/** Shows the latest message from `useToast` above `children`. */
export function ToastHost({ children }: { children: ReactNode }) {
  const { insets } = useWindowLayout();
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    if (content.isPersistent) return;
    const timer = setTimeout(() => setContent(null), content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      <View collapsable={false} style={styles.content}>
        {children}
      </View>
      {content && (
        <View
          style={[
            styles.overlay,
            content.action ? styles.interactive : styles.inert,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <ThemeContext value="night">
            <Toast {...content} onDismiss={() => setContent(null)} />
          </ThemeContext>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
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
