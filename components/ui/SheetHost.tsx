import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHostContext } from '@/context/SheetContext';

/** Draws open sheets above `children`, and hides `children` from TalkBack meanwhile. VoiceOver uses `aria-modal`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
