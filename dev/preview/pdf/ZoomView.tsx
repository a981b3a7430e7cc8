import type { DOMAttributes, MouseEvent, ReactNode, RefObject } from 'react';
import { flushSync } from 'react-dom';
import { useDebouncedCallback } from 'use-debounce';

import { MAX_ZOOM } from '@/constants/reader';
import { clampNumber } from '@/lib/clampNumber';

import type { Point, Size } from './pageLayout';
import { useDrag } from './useDrag';
import { usePinch } from './usePinch';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_ZOOM = 2;

interface ZoomViewProps extends Pick<DOMAttributes<HTMLElement>, 'onScroll' | 'onWheel'> {
  scrollerRef: RefObject<HTMLDivElement | null>;
  zoom: number;
  /** Size of `children` at the current zoom. */
  contentSize: Size;
  /** Takes over dragging, which otherwise scrolls. */
  swipeHandlers?: DOMAttributes<HTMLElement>;
  onZoomChange: (zoom: number) => void;
  onTap: () => void;
  children: ReactNode;
}

/** A scrolling area that zooms on a pinch or a double tap, and that the mouse can drag as a finger would. */
export function ZoomView(props: ZoomViewProps) {
  const { scrollerRef, zoom, contentSize, swipeHandlers, onZoomChange, onTap, children, ...scrollHandlers } = props;
  const reportSingleTap = useDebouncedCallback(onTap, DOUBLE_TAP_TIMEOUT_MS);
  const panHandlers = useDrag({
    onDrag(_offset, { pointerType, currentTarget, movementX, movementY }) {
      if (pointerType === 'mouse') currentTarget.scrollBy(-movementX, -movementY);
    },
  });

  /** Keeps the content under `center`, a point of the window, in position. */
  function changeZoom(requestedZoom: number, center: Point) {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const nextZoom = clampNumber(requestedZoom, 1, MAX_ZOOM);
    const bounds = scroller.getBoundingClientRect();
    const [x, y] = [center.x - bounds.x, center.y - bounds.y];
    const left = ((scroller.scrollLeft + x) * nextZoom) / zoom - x;
    const top = ((scroller.scrollTop + y) * nextZoom) / zoom - y;
    flushSync(() => onZoomChange(nextZoom));
    scroller.scrollTo({ left, top });
  }

  function handleClick({ clientX, clientY }: MouseEvent) {
    if (!reportSingleTap.isPending()) return reportSingleTap();
    reportSingleTap.cancel();
    changeZoom(zoom === 1 ? DOUBLE_TAP_ZOOM : 1, { x: clientX, y: clientY });
  }

  usePinch(scrollerRef, (factor, center) => changeZoom(zoom * factor, center));

  return (
    <div
      {...scrollHandlers}
      {...(swipeHandlers ?? panHandlers)}
      ref={scrollerRef}
      tabIndex={0}
      style={{ ...SCROLLER_STYLE, touchAction: swipeHandlers ? 'none' : 'pan-x pan-y' }}
    >
      {/* A drag captures the pointer, so the click that ends it goes to the scroller and not to this element. */}
      <div style={{ ...contentSize, position: 'relative', overflow: 'clip' }} onClick={handleClick}>
        {children}
      </div>
    </div>
  );
}

const SCROLLER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  outline: 'none',
  userSelect: 'none',
} as const;
