import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  clampPageNumber,
  createReadingPosition,
  getNextPageSide,
  getPageAtProgress,
} from "@/core/reader/position";
import { getSwipeTargetSide } from "@/core/reader/swipe";

describe("reading position", () => {
  test.each([
    [0, 1],
    [NaN, 1],
    [-3, 1],
    [5, 5],
    [99, 10],
  ])("page %d of 10 opens page %d", (pageNumber, expected) => {
    expect(clampPageNumber(pageNumber, 10)).toBe(expected);
  });

  test("progress is the page divided by the page count", () => {
    expect(createReadingPosition(5, 10)).toEqual({ current_page: 5, progress: 0.5 });
  });

  test("the slider position of a page selects that page", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), fc.nat(500), (pageNumber, laterPageCount) => {
        const pageCount = pageNumber + laterPageCount;
        const { progress } = createReadingPosition(pageNumber, pageCount);
        expect(getPageAtProgress(progress, pageCount)).toBe(pageNumber);
      }),
    );
  });
});

describe("page direction", () => {
  test.each([
    ["es", false, "right"],
    ["ja", false, "right"],
    ["ja", true, "left"],
    ["ar", false, "left"],
  ])("in %s with vertical %s, the next page is to the %s", (lang, isVertical, expected) => {
    expect(getNextPageSide(lang, isVertical)).toBe(expected);
  });

  test.each([
    ["a leftward drag", -120, 10, "right"],
    ["a rightward drag", 120, -10, "left"],
    ["a short drag", 20, 0, null],
    ["a mostly vertical drag", 60, 200, null],
  ])("%s (%d, %d) targets side %s", (_name, translationX, translationY, expected) => {
    expect(getSwipeTargetSide(translationX, translationY)).toBe(expected);
  });
});
