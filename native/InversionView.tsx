import { Platform, StyleSheet, View } from 'react-native';

import type { InversionViewProps } from '@/lib/reading/readerPlatform';

/**
 * iOS has no `invert` filter, and Android ignores `mixBlendMode` below API 29.
 * The wrapper is never flattened: reparenting the PDF view would reload it.
 */
export function InversionView({ isInverted, children }: InversionViewProps) {
  return (
    <View collapsable={false} style={[styles.wrapper, isInverted && Platform.OS === 'android' && styles.filter]}>
      {children}
      {isInverted && Platform.OS === 'ios' && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flex: 1, isolation: 'isolate' },
  // The rotation restores each hue, so red rubrics stay red.
  filter: { filter: [{ invert: 1 }, { hueRotate: '180deg' }] },
  overlay: { backgroundColor: 'white', mixBlendMode: 'difference', pointerEvents: 'none' },
});
