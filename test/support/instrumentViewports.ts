import { calculateScrollOffset } from '../../domain/frames';

/** Every fourth inner width of the explanation panel, from a 320-point phone to a tablet. */
export const PANEL_WIDTHS = Array.from({ length: 109 }, (_, index) => 264 + 4 * index);

/** Returns whether the viewport contains every frame at the initial scroll offset. */
export function areFramesInView(frames, viewportWidth, contentWidth) {
  const offset = calculateScrollOffset(frames, viewportWidth, contentWidth);
  const tolerance = 1e-6;
  return frames.every(
    ({ left, width }) =>
      left >= offset - tolerance && left + width <= offset + viewportWidth + tolerance,
  );
}
