import { useRef, type DOMAttributes, type PointerEvent } from 'react';

import type { Point } from './pageLayout';

/** A pointer that moves less than this many pixels is tapping. */
const DRAG_THRESHOLD = 6;

interface DragHandlers {
  /** `offset` is measured from the start of the drag. */
  onDrag: (offset: Point, event: PointerEvent) => void;
  onDragEnd?: (offset: Point) => void;
}

/** Returns the event handlers of an element that one finger or the mouse can drag. */
export function useDrag({ onDrag, onDragEnd }: DragHandlers): DOMAttributes<HTMLElement> {
  /** `offset` is set once the pointer has passed the threshold. */
  const dragRef = useRef<{ origin: Point; offset?: Point } | null>(null);

  function endDrag() {
    if (dragRef.current?.offset) onDragEnd?.(dragRef.current.offset);
    dragRef.current = null;
  }

  return {
    onPointerDown({ isPrimary, button, clientX, clientY }) {
      if (isPrimary && button === 0) dragRef.current = { origin: { x: clientX, y: clientY } };
      else endDrag();
    },
    onPointerMove(event) {
      const drag = dragRef.current;
      if (!drag || event.buttons === 0) return;
      const offset = { x: event.clientX - drag.origin.x, y: event.clientY - drag.origin.y };
      if (!drag.offset && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      drag.offset = offset;
      event.currentTarget.setPointerCapture(event.pointerId);
      onDrag(offset, event);
    },
    onPointerUp: endDrag,
    onPointerCancel: endDrag,
  };
}
