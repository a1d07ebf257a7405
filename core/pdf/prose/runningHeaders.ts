import { splitAtGaps } from "../layout/boxes";
import type { Line, PageLayout } from "../layout/types";
import { SENTENCE_END } from "../scripts";

/** A running header is recognised by comparison with this many pages on each side. */
export const NEIGHBOR_PAGE_COUNT = 4;

// Fractions of the page height.
const MARGIN_HEIGHT = 0.2;
const OUTER_TOP_MARGIN_HEIGHT = 0.1;
const OUTER_BOTTOM_MARGIN_HEIGHT = 0.06;

const MAX_HEADER_SIZE_RATIO = 1.15;

/** "7", "- 7 -", "7/12", "vii", "第7页" */
const PAGE_NUMBER =
  /^[-–—([第\s]*(\p{Nd}{1,4}(\s?\/\s?\p{Nd}{1,4})?|(?=[ivx])x{0,3}(ix|iv|v?i{0,3}))[-–—)\]页頁\s]*$/u;

/** Returns the lines in the top and bottom margin that white space separates from the body. */
function findMarginLines({ lines, height }: PageLayout, bodySize: number): Line[] {
  const bands = splitAtGaps(lines, (line) => [line.pageTop, line.pageBottom], 0.9 * bodySize);
  const isShallow = (band: Line[]): boolean =>
    band.every((line) => line.pageBottom - band[0].pageTop < 4 * bodySize);
  const isHeader = (line: Line): boolean =>
    line.pageBottom < MARGIN_HEIGHT * height &&
    (line.fontSize < bodySize || !SENTENCE_END.test(line.text));
  const isFooter = (line: Line): boolean => line.pageTop > (1 - MARGIN_HEIGHT) * height;

  // The last band is never a header: a page may have just one line, at its top.
  const headerBands = bands
    .slice(0, -1)
    .slice(0, 1)
    .filter((band) => band.every(isHeader));
  const footerBands = bands.slice(-2).filter((band) => band.every(isFooter));
  return [...headerBands, ...footerBands].filter(isShallow).flat();
}

function removeNumbers(text: string): string {
  return text.replace(/[\p{Nd}\s]+/gu, "");
}

/** Returns the numbers at the start and at the end of `text`. */
function getOuterNumbers(text: string): number[] {
  return (text.match(/^\d+(?=\s|$)|(?<=\s)\d+$/g) ?? []).map(Number);
}

/** Whether `other`, which is `pageOffset` pages later, has the same text or the next page number. */
function isRepeatedBy(line: Line, other: Line, pageOffset: number): boolean {
  if (Math.abs(line.pageTop - other.pageTop) > line.fontSize / 2) return false;
  return (
    removeNumbers(line.text) === removeNumbers(other.text) ||
    getOuterNumbers(line.text).some((number) =>
      getOuterNumbers(other.text).includes(number + pageOffset),
    )
  );
}

function isSmallPrintAtEdge(line: Line, pageHeight: number, bodySize: number): boolean {
  const isAtEdge =
    line.pageBottom < OUTER_TOP_MARGIN_HEIGHT * pageHeight ||
    line.pageTop > (1 - OUTER_BOTTOM_MARGIN_HEIGHT) * pageHeight;
  return isAtEdge && line.fontSize < 0.9 * bodySize;
}

/** Returns the font size of the median character. */
function getBodyFontSize(pages: PageLayout[]): number {
  const lines = pages.flatMap((page) => page.lines).sort((a, b) => a.fontSize - b.fontSize);
  let remainingLength = lines.reduce((length, line) => length + line.text.length, 0) / 2;
  for (const line of lines) {
    remainingLength -= line.text.length;
    if (remainingLength < 0) return line.fontSize;
  }
  return 0;
}

/** Returns the lines of each page without running headers, running footers and page numbers. */
export function removeRunningHeaders(pages: PageLayout[]): Line[][] {
  const bodySize = getBodyFontSize(pages);
  const marginLinesByPage = pages.map((page) => findMarginLines(page, bodySize));

  const isRepeatedNearby = (line: Line, pageIndex: number): boolean =>
    marginLinesByPage.some((otherLines, otherIndex) => {
      const pageOffset = otherIndex - pageIndex;
      const isNeighbor = pageOffset !== 0 && Math.abs(pageOffset) <= NEIGHBOR_PAGE_COUNT;
      return isNeighbor && otherLines.some((other) => isRepeatedBy(line, other, pageOffset));
    });

  return pages.map(({ lines, height }, pageIndex) => {
    const runningLines = marginLinesByPage[pageIndex].filter(
      (line) =>
        PAGE_NUMBER.test(line.text) ||
        isSmallPrintAtEdge(line, height, bodySize) ||
        (line.fontSize <= MAX_HEADER_SIZE_RATIO * bodySize && isRepeatedNearby(line, pageIndex)),
    );
    return lines.filter((line) => !runningLines.includes(line));
  });
}
