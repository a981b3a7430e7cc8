import { useRef, useState, type WheelEvent } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { PAGE_SPACING } from '@/constants/reader';

import { listNearbyPages, type PageLayoutProps } from './pageLayout';
import { useArrowKeys } from './useArrowKeys';
import { useDrag } from './useDrag';
import { ZoomView } from './ZoomView';

/** A drag of this many pixels turns the page. */
const SWIPE_DISTANCE = 40;
/** A trackpad sends a burst of wheel events for one swipe. A pause this long starts the next swipe. */
const WHEEL_PAUSE_MS = 80;
const PAGE_TRANSITION = 'translate 220ms ease-out';

/** One page at a time, with its neighbors drawn off screen. */
export function PagedLayout(props: PageLayoutProps) {
  const { size, page, pageCount, pageAspectRatio, pageDirection, renderPage, onPageChange, onTap } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);
  const [dragOffset, setDragOffset] = useState(0);
  const directionSign = pageDirection === 'rtl' ? -1 : 1;
  // The margins around the fitted page do not grow with the zoom.
  const contentSize = {
    width: Math.max(size.width, Math.min(size.width, size.height * pageAspectRatio) * zoom),
    height: Math.max(size.height, Math.min(size.height, size.width / pageAspectRatio) * zoom),
  };

  function turnPage(step: number) {
    if (step === 0 || page + step < 1 || page + step > pageCount) return;
    setZoom(1);
    onPageChange(page + step);
  }

  function handleWheel({ ctrlKey, deltaX, deltaY }: WheelEvent) {
    if (ctrlKey || zoom > 1) return;
    turnPage(Math.sign(Math.abs(deltaX) > Math.abs(deltaY) ? deltaX * directionSign : deltaY));
  }

  const handleWheelBurst = useDebouncedCallback(handleWheel, WHEEL_PAUSE_MS, { leading: true, trailing: false });
  const swipeHandlers = useDrag({
    onDrag: ({ x }) => setDragOffset(x),
    onDragEnd({ x }) {
      if (Math.abs(x) > SWIPE_DISTANCE) turnPage(-Math.sign(x) * directionSign);
      setDragOffset(0);
    },
  });
  useArrowKeys(pageDirection, turnPage);

  return (
    <ZoomView
      scrollerRef={scrollerRef}
      zoom={zoom}
      contentSize={contentSize}
      swipeHandlers={zoom === 1 ? swipeHandlers : undefined}
      onZoomChange={setZoom}
      onWheel={handleWheelBurst}
      onTap={onTap}
    >
      {listNearbyPages(page, 1, pageCount).map((nearbyPage) => (
        <div
          key={nearbyPage}
          style={{
            position: 'absolute',
            translate: `calc(${(nearbyPage - page) * directionSign} * (100% + ${PAGE_SPACING}px) + ${dragOffset}px)`,
            transition: dragOffset === 0 ? PAGE_TRANSITION : 'none',
          }}
        >
          {renderPage(nearbyPage, contentSize)}
        </div>
      ))}
    </ZoomView>
  );
}
