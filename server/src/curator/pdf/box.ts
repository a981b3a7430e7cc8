export interface Extent {
  left: number;
  right: number;
}

export interface Box extends Extent {
  bottom: number;
  top: number;
}

/** Returns the smallest extent that includes all of `extents`. */
export function getExtent(extents: Extent[]): Extent {
  return { left: Math.min(...extents.map(({ left }) => left)), right: Math.max(...extents.map(({ right }) => right)) };
}

/** Returns the bounds of `box` on axes that are rotated counterclockwise by `angle` radians. */
export function projectBox({ left, right, bottom, top }: Box, angle: number): Box {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    left: Math.min(left * cos, right * cos) + Math.min(bottom * sin, top * sin),
    right: Math.max(left * cos, right * cos) + Math.max(bottom * sin, top * sin),
    bottom: Math.min(bottom * cos, top * cos) - Math.max(left * sin, right * sin),
    top: Math.max(bottom * cos, top * cos) - Math.min(left * sin, right * sin),
  };
}
