import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Size } from './pageLayout';
import { renderPage, type PageLink, type RenderedPage } from './renderPage';

/** During a pinch the old canvas is stretched; the page is redrawn once the size has been stable this long. */
const REDRAW_DELAY_MS = 120;

interface PdfPageProps {
  document: PDFDocumentProxy;
  page: number;
  size: Size;
  onLinkPress: (target: PageLink['target']) => void;
  onError: (error: unknown) => void;
}

/** One page with its links, fitted into `size` and centered there. */
export function PdfPage({ document, page, size, onLinkPress, onError }: PdfPageProps) {
  const [renderedPage, setRenderedPage] = useState<RenderedPage | null>(null);
  const [width] = useDebounce(size.width, REDRAW_DELAY_MS);
  const [height] = useDebounce(size.height, REDRAW_DELAY_MS);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPage(document, page, { width, height }).then(
      (result) => isCurrent && setRenderedPage(result),
      (error) => isCurrent && reportError(error),
    );
    return () => void (isCurrent = false);
  }, [document, page, width, height]);

  if (!renderedPage) return <div style={size} />;
  const { canvas, links } = renderedPage;
  const scale = Math.min(size.width / canvas.width, size.height / canvas.height);

  return (
    <div data-testid={`pdf-page-${page}`} style={{ ...size, display: 'grid', placeContent: 'center' }}>
      <div style={{ position: 'relative', width: canvas.width * scale, height: canvas.height * scale }}>
        <div style={{ height: '100%', pointerEvents: 'none' }} ref={(element) => element?.replaceChildren(canvas)} />
        {links.map(({ target, bounds }, index) => (
          <div
            key={index}
            role="link"
            aria-label={String(target)}
            style={{ ...bounds, position: 'absolute', cursor: 'pointer' }}
            onClick={(event) => {
              event.stopPropagation();
              onLinkPress(target);
            }}
          />
        ))}
      </div>
    </div>
  );
}
