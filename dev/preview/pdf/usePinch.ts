import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { Point } from './pageLayout';

/** Wheel distance, in pixels, that doubles or halves the zoom. */
const WHEEL_DISTANCE_PER_DOUBLING = 150;

/** Reports a pinch on a touch screen, or on a trackpad, which browsers send as a wheel event with Ctrl. */
export function usePinch(elementRef: RefObject<HTMLElement | null>, onPinch: (factor: number, center: Point) => void) {
  const reportPinch = useEffectEvent(onPinch);

  useEffect(() => {
    let previousDistance = 0;

    function handleTouch(event: TouchEvent) {
      const [first, second] = Array.from(event.touches);
      if (!first || !second) return;
      if (event.cancelable) event.preventDefault();
      const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
      const center = { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 };
      if (event.type === 'touchmove' && previousDistance > 0) reportPinch(distance / previousDistance, center);
      previousDistance = distance;
    }

    function handleWheel(event: WheelEvent) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      reportPinch(2 ** (-event.deltaY / WHEEL_DISTANCE_PER_DOUBLING), { x: event.clientX, y: event.clientY });
    }

    // React's own touch and wheel listeners are passive, so they cannot stop the browser's zoom.
    const controller = new AbortController();
    const options = { passive: false, signal: controller.signal };
    elementRef.current?.addEventListener('touchstart', handleTouch, options);
    elementRef.current?.addEventListener('touchmove', handleTouch, options);
    elementRef.current?.addEventListener('wheel', handleWheel, options);
    return () => controller.abort();
  }, [elementRef]);
}
