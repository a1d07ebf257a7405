import { getBodyFontSize } from "./bodyFontSize";
import { SENTENCE_END } from "../../writingSystems";
import { splitAtGaps } from "../layout/boxes";
import type { Line, PageLayout } from "../layout/types";

/** A running header is recognised by comparison with this many pages on each side. */
export const NEIGHBOR_PAGE_COUNT = 4;

// Fractions of the page height.
const MARGIN_HEIGHT = 0.2;
const OUTER_TOP_MARGIN_HEIGHT = 0.1;
const OUTER_BOTTOM_MARGIN_HEIGHT = 0.06;

// Relative to the font size of the body text.
const MAX_HEADER_SIZE_RATIO = 1.3;
const MAX_SMALL_PRINT_SIZE_RATIO = 0.98;

const DIGITS = "0123456789٠١٢٣٤٥٦٧٨٩०१२३४५६७८९";
const OUTER_NUMBER = new RegExp(`^[${DIGITS}]+(?=\\s|$)|(?<=\\s)[${DIGITS}]+$`, "g");

/** "7", "- 7 -", "7/12", "vii", "第7页" */
const PAGE_NUMBER =
  /^[-–—([第\s]*(\p{Nd}{1,4}(\s?\/\s?\p{Nd}{1,4})?|(?=[ivx])x{0,3}(ix|iv|v?i{0,3}))[-–—)\]页頁\s]*$/u;

function isSmallPrint(line: Line, bodySize: number): boolean {
  return line.fontSize < MAX_SMALL_PRINT_SIZE_RATIO * bodySize;
}

/** Returns the lines in the top and bottom margin that white space separates from the body. */
function findMarginLines({ lines, height }: PageLayout, bodySize: number): Line[] {
  const bands = splitAtGaps(lines, (line) => [line.pageTop, line.pageBottom], 0.9 * bodySize);
  // A page's only band is its body, even at the top, unless it is a bare page number.
  const canHaveHeader = bands.length > 1 || lines.every((line) => PAGE_NUMBER.test(line.text));
  const headerBands = bands
    .slice(0, canHaveHeader ? 1 : 0)
    .filter(([line]) => line.pageBottom < MARGIN_HEIGHT * height);
  const footerBands = bands
    .slice(-2)
    .filter(([line]) => line.pageTop > (1 - MARGIN_HEIGHT) * height);

  const isBodyText = (line: Line): boolean =>
    !isSmallPrint(line, bodySize) &&
    (SENTENCE_END.test(line.text) ||
      lines.some(
        (other) =>
          other.text === line.text && other.pageTop !== line.pageTop && other.left === line.left,
      ));
  return [...headerBands, ...footerBands]
    .filter((band) => band.every((line) => line.pageBottom - band[0].pageTop < 4 * bodySize))
    .filter((band) => !band.some(isBodyText))
    .flat();
}

/** The parts of a header form one line on some pages and several lines on others. */
function haveSameWords(first: Line, second: Line): boolean {
  const [shorter, longer] = [first, second]
    .map((line) => line.text.replace(/[\p{Nd}\s]+/gu, ""))
    .sort((a, b) => a.length - b.length);
  return longer.includes(shorter) && shorter.length >= longer.length / 4;
}

function parseNumber(digits: string): number {
  return Number([...digits].map((digit) => DIGITS.indexOf(digit) % 10).join(""));
}

/** Returns the numbers at the start and at the end of `text`. */
function getOuterNumbers(text: string): number[] {
  return (text.match(OUTER_NUMBER) ?? []).map(parseNumber);
}

/** Whether `other`, which is `pageOffset` pages later, has the same text or the next page number. */
function isRepeatedBy(line: Line, other: Line, pageOffset: number): boolean {
  if (Math.abs(line.pageTop - other.pageTop) > line.fontSize / 2) return false;
  return (
    haveSameWords(line, other) ||
    getOuterNumbers(line.text).some((number) =>
      getOuterNumbers(other.text).includes(number + pageOffset),
    )
  );
}

function isSmallPrintAtEdge(line: Line, pageHeight: number, bodySize: number): boolean {
  const isAtEdge =
    line.pageBottom < OUTER_TOP_MARGIN_HEIGHT * pageHeight ||
    line.pageTop > (1 - OUTER_BOTTOM_MARGIN_HEIGHT) * pageHeight;
  return isAtEdge && isSmallPrint(line, bodySize);
}

/** Returns the lines of each page without running headers, running footers and page numbers. */
export function removeRunningHeaders(pages: PageLayout[]): Line[][] {
  const bodySize = getBodyFontSize(pages.flatMap((page) => page.lines));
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
