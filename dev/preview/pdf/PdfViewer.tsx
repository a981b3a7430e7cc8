import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { VIEWER_BACKGROUND_COLOR } from '@/constants/reader';
import type { PdfViewerProps } from '@/lib/reading/readerPlatform';

import { ContinuousLayout } from './ContinuousLayout';
import { PagedLayout } from './PagedLayout';
import type { Size } from './pageLayout';
import { PdfPage } from './PdfPage';
import type { PageLink } from './renderPage';
import { usePdf } from './usePdf';

/** Stands in for react-native-pdf, on pdf.js. */
export function PdfViewer({ ref, ...props }: PdfViewerProps) {
  const pdf = usePdf(props);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [currentPage, setCurrentPage] = useState(props.initialPage);
  const [jumpCount, setJumpCount] = useState(0);
  const Layout = props.scrollMode === 'paged' ? PagedLayout : ContinuousLayout;

  function goToPage(page: number) {
    setCurrentPage(page);
    setJumpCount((count) => count + 1);
  }

  function turnPage(page: number) {
    setCurrentPage(page);
    props.onPageChange(page);
  }

  function followLink(target: PageLink['target']) {
    if (typeof target === 'string') return props.onLinkPress(target);
    goToPage(target);
    props.onPageChange(target);
  }

  useImperativeHandle(ref, () => ({ goToPage }));

  return (
    <View
      style={{ flex: 1, backgroundColor: VIEWER_BACKGROUND_COLOR }}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {pdf && size.width > 0 && (
        <Layout
          key={`${jumpCount}:${size.width}x${size.height}`}
          size={size}
          page={currentPage}
          pageCount={pdf.document.numPages}
          pageAspectRatio={pdf.aspectRatio}
          pageDirection={props.pageDirection}
          onPageChange={turnPage}
          onTap={props.onTap}
          renderPage={(page, pageSize) => (
            <PdfPage
              document={pdf.document}
              page={page}
              size={pageSize}
              onLinkPress={followLink}
              onError={props.onError}
            />
          )}
        />
      )}
    </View>
  );
}
