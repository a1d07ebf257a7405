import { isRightToLeft, type LanguageCode } from "@/core/languages";
import type { LibraryItem } from "@/core/records/types";

/** A side of the screen. Which side holds the next page depends on the page progression. */
export type Side = "left" | "right";

/** The fields that a page turn changes. They are always written together. */
type ReadingPosition = Pick<LibraryItem, "current_page" | "progress">;

/** Also maps the `current_page` of a new item (0) and an unparsable link (NaN) to page 1. */
export function clampPageNumber(pageNumber: number, pageCount: number): number {
  return Math.min(Math.max(Math.round(pageNumber) || 1, 1), pageCount);
}

export function createReadingPosition(pageNumber: number, pageCount: number): ReadingPosition {
  return { current_page: pageNumber, progress: pageNumber / pageCount };
}

/** Returns the page whose progress is nearest to `progress`. */
export function getPageAtProgress(progress: number, pageCount: number): number {
  return clampPageNumber(progress * pageCount, pageCount);
}

export function getNextPageSide(lang: LanguageCode, isVertical: boolean): Side {
  return isVertical || isRightToLeft(lang) ? "left" : "right";
}

/** The result is not clamped, so it can be 0 or one more than the page count. */
export function getAdjacentPageNumber(pageNumber: number, side: Side, nextPageSide: Side): number {
  return side === nextPageSide ? pageNumber + 1 : pageNumber - 1;
}

export function formatPageLabel(pageNumber: number, pageCount: number): string {
  return `Page ${pageNumber} of ${pageCount}`;
}
