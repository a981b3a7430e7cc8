import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { ThemeName } from '@/lib/settings/settings';

/** Each overlay turns a page's paper into the theme's background color. Night's lies over the inverted page. */
const OVERLAY_COLORS: Record<ThemeName, string> = {
  light: 'transparent',
  sepia: 'rgba(196, 140, 40, 0.18)',
  night: 'rgba(132, 116, 105, 0.19)',
};

/** Fills its parent, and applies the theme to images of pages. */
export function PageTint({ children }: { children: ReactNode }) {
  const { InversionView } = useServices();
  const { themeName, isDark } = useTheme();

  return (
    <View style={styles.container}>
      <InversionView isInverted={isDark}>{children}</InversionView>
      <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: OVERLAY_COLORS[themeName] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { pointerEvents: 'none' },
});
