import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ThemeContext } from '@/context/ThemeContext';
import { ToastContext, type ToastContent } from '@/context/ToastContext';

import { Toast } from './Toast';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the latest message from `useToast` above `children`. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    if (content.isPersistent) return;
    const timer = setTimeout(() => setContent(null), content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  // VoiceOver ignores the siblings of a modal sheet. The unflattened wrapper keeps the toast from being one.
  return (
    <ToastContext value={setContent}>
      <View collapsable={false} style={styles.content}>
        {children}
      </View>
      <ThemeContext value="night">{content && <Toast {...content} onDismiss={() => setContent(null)} />}</ThemeContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
