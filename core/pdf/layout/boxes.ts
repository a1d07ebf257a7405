import type { Box } from "./types";

type Span = Pick<Box, "left" | "right">;

export function getBoundingBox(boxes: Box[]): Box {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

/** Negative if the two overlap. */
export function getHorizontalGap(first: Span, second: Span): number {
  return Math.max(second.left - first.right, first.left - second.right);
}

export function boxesOverlap(first: Box, second: Box): boolean {
  return (
    getHorizontalGap(first, second) <= 0 && first.top <= second.bottom && second.top <= first.bottom
  );
}

/** Rotates by 90 degrees counterclockwise around the origin. */
export function rotateBox({ left, right, top, bottom }: Box): Box {
  return { left: top, right: bottom, top: -right, bottom: -left };
}

export function mirrorBox<T extends Box>(box: T): T {
  return { ...box, left: -box.right, right: -box.left };
}

/** Groups items along one axis, in ascending order, wherever over `minGap` is left uncovered. */
export function splitAtGaps<T>(
  items: T[],
  getRange: (item: T) => [start: number, end: number],
  minGap = 0,
): T[][] {
  const groups: T[][] = [];
  let coveredEnd = -Infinity;
  for (const item of [...items].sort((a, b) => getRange(a)[0] - getRange(b)[0])) {
    const [start, end] = getRange(item);
    if (start - coveredEnd > minGap) groups.push([]);
    groups[groups.length - 1].push(item);
    coveredEnd = Math.max(coveredEnd, end);
  }
  return groups;
}
