import { useState } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { PdfViewerProps } from '@/lib/reading/readerPlatform';

import { PdfDocument } from './PdfDocument';

/** When resized, the iOS view jumps to a stale page and keeps its old scale. It is replaced instead. */
function FixedSizeDocument(props: PdfViewerProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && (
        <View key={`${layout.width}x${layout.height}`} style={{ width: layout.width, height: layout.height }}>
          <PdfDocument {...props} />
        </View>
      )}
    </View>
  );
}

/** Android keeps its position when resized, and can crash when closed during rendering, so it is never replaced. */
export function PdfViewer(props: PdfViewerProps) {
  return Platform.OS === 'ios' ? <FixedSizeDocument {...props} /> : <PdfDocument {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
