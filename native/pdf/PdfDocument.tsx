import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { MAX_ZOOM, PAGE_SPACING, VIEWER_BACKGROUND_COLOR } from '@/constants/reader';
import type { PdfViewerProps } from '@/lib/reading/readerPlatform';

import { convertOutline } from './convertOutline';
import { createPageTracker } from './pageTracker';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;

/** One load of a file. A change to any native prop would reload it, so only the callbacks vary between renders. */
export function PdfDocument({ ref, uri, initialPage, scrollMode, pageDirection, ...handlers }: PdfViewerProps) {
  const isPaged = scrollMode === 'paged';
  // Android implements `enableRTL` by reversing the page list, which would turn a vertical scroll upside down.
  const isRightToLeft = isPaged && pageDirection === 'rtl';
  const isMirrored = isRightToLeft && Platform.OS === 'android';

  const [nativeInitialPage] = useState(isMirrored ? 1 : initialPage);
  const [tracker] = useState(() => createPageTracker({ initialPage, isMirrored }));
  useImperativeHandle(ref, () => tracker, [tracker]);

  return (
    <Pdf
      ref={(view) => tracker.attachView(view)}
      source={{ uri }}
      page={nativeInitialPage}
      horizontal={isPaged}
      enablePaging={isPaged}
      enableRTL={isRightToLeft}
      enableDoubleTapZoom
      fitPolicy={isPaged ? FIT_PAGE : FIT_WIDTH}
      maxScale={MAX_ZOOM}
      spacing={PAGE_SPACING}
      trustAllCerts={false}
      style={styles.viewer}
      // The default is an untranslated "0.00%".
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount, _path, _size, outline) => {
        tracker.handleLoad(pageCount);
        handlers.onLoad(convertOutline(outline));
      }}
      onPageChanged={(nativePage) => {
        const page = tracker.resolvePageEvent(nativePage);
        if (page !== null) handlers.onPageChange(page);
      }}
      onPageSingleTap={() => {
        tracker.handleTap();
        handlers.onTap();
      }}
      onPressLink={handlers.onLinkPress}
      onError={handlers.onError}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: VIEWER_BACKGROUND_COLOR },
});
