import type { Side } from "./position";

const MIN_SWIPE_DISTANCE = 40;

/** The horizontal distance, in points, after which a touch is a drag and no longer a tap. */
export const DRAG_THRESHOLD = 12;

/** The fraction of a drag's distance by which the page follows the finger. */
export const DRAG_FOLLOW_RATIO = 0.3;

/** The distance, in points, from which a page slides in. */
export const PAGE_ENTRY_OFFSETS: Record<Side, number> = { left: -28, right: 28 };

/** Returns the side that a finished drag pulls into view, or null if the drag is not a swipe. */
export function getSwipeTargetSide(translationX: number, translationY: number): Side | null {
  const distance = Math.abs(translationX);
  if (distance < MIN_SWIPE_DISTANCE || distance < Math.abs(translationY)) return null;
  return translationX < 0 ? "right" : "left";
}
