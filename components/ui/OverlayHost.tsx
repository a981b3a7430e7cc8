import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHostContext } from '@/context/SheetContext';
import { ThemeContext } from '@/context/ThemeContext';
import { ToastContext, type ToastContent } from '@/context/ToastContext';

import { Toast } from './Toast';

/** Draws the open sheets above `children`, and the latest toast above those. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const isSheetOpen = openSheetIds.length > 0;
  const registerSheet = useCallback((sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <ToastContext value={setToast}>
      <SheetHostContext value={{ topSheetId: openSheetIds.at(-1), registerSheet }}>
        {/* VoiceOver ignores the siblings of a modal sheet, so this view keeps the toast from being one. */}
        <View collapsable={false} style={styles.fill}>
          <PortalProvider>
            {/* TalkBack has no modal views, so the screens are hidden from it explicitly. */}
            <View
              collapsable={false}
              importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
              style={styles.fill}
            >
              {children}
            </View>
          </PortalProvider>
        </View>
      </SheetHostContext>
      <ThemeContext value="night">
        {toast && <Toast content={toast} isAtTop={isSheetOpen} onDismiss={dismissToast} />}
      </ThemeContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
