/** A rectangle in points. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the horizontal scroll offset that centres `frames` in the viewport. */
export function calculateScrollOffset(
  frames: readonly Frame[],
  viewportWidth: number,
  contentWidth: number,
): number {
  const left = Math.min(...frames.map((frame) => frame.left));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  return clampValue((left + right - viewportWidth) / 2, 0, contentWidth - viewportWidth);
}
