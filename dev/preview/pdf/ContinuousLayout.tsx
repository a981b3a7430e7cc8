import { useLayoutEffect, useRef, useState, type UIEvent } from 'react';

import { PAGE_SPACING } from '@/constants/reader';
import { clampNumber } from '@/lib/clampNumber';

import { listNearbyPages, type PageLayoutProps } from './pageLayout';
import { useArrowKeys } from './useArrowKeys';
import { ZoomView } from './ZoomView';

/** Share of the viewer's height that one key press scrolls. */
const KEY_SCROLL_FRACTION = 0.6;

/** A vertical column of pages at full width. The current page is the one at the center. */
export function ContinuousLayout(props: PageLayoutProps) {
  const { size, page, pageCount, renderPage } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);

  // These lengths are at zoom 1. The padding lets the first and the last page reach the center.
  const pageHeight = size.width / props.pageAspectRatio;
  const rowHeight = pageHeight + PAGE_SPACING;
  const padding = Math.max(0, (size.height - pageHeight) / 2);
  const columnHeight = pageCount * rowHeight - PAGE_SPACING + 2 * padding;

  const [initialScrollTop] = useState((page - 1) * rowHeight);
  useLayoutEffect(() => void scrollerRef.current?.scrollTo({ top: initialScrollTop }), [initialScrollTop]);
  useArrowKeys(props.pageDirection, (step) =>
    scrollerRef.current?.scrollBy({ top: step * size.height * KEY_SCROLL_FRACTION, behavior: 'smooth' }),
  );

  function handleScroll({ currentTarget }: UIEvent) {
    const centerOffset = (currentTarget.scrollTop + size.height / 2) / zoom - padding;
    const centerPage = clampNumber(Math.floor(centerOffset / rowHeight) + 1, 1, pageCount);
    if (centerPage !== page) props.onPageChange(centerPage);
  }

  return (
    <ZoomView
      scrollerRef={scrollerRef}
      zoom={zoom}
      contentSize={{ width: size.width * zoom, height: columnHeight * zoom }}
      onZoomChange={setZoom}
      onScroll={handleScroll}
      onTap={props.onTap}
    >
      {listNearbyPages(page, Math.ceil(size.height / rowHeight), pageCount).map((nearbyPage) => (
        <div key={nearbyPage} style={{ position: 'absolute', top: (padding + (nearbyPage - 1) * rowHeight) * zoom }}>
          {renderPage(nearbyPage, { width: size.width * zoom, height: pageHeight * zoom })}
        </div>
      ))}
    </ZoomView>
  );
}
