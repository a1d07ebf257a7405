import { restoreDevanagariOrder } from "./devanagari";
import { moveFootnotesLast } from "./footnotes";
import { createKoreanSplitDetector } from "./koreanWraps";
import { classifyLineBreaks } from "./paragraphs";
import { removeRunningHeaders } from "./runningHeaders";
import type { LanguageCode } from "../../languages";
import { LINE_END_HYPHEN } from "../../lineWraps/hyphens";
import { createWrapRemover } from "../../lineWraps/wrapRemoval";
import type { Line, PageLayout } from "../layout/types";

const SEPARATORS = { line: "\n", paragraph: "\n\n" };

/** Returns the text of `line`, ending so that the text of `nextLine` can be appended. */
type UnwrapLine = (line: Line, nextLine: Line) => string;

function createLineUnwrapper(lines: Line[], lang: LanguageCode): UnwrapLine {
  const removeWrap = createWrapRemover(
    lines.map((line) => line.text),
    lang,
  );
  const splitsKoreanWord = createKoreanSplitDetector(lines);
  return (line, nextLine) =>
    splitsKoreanWord(line, nextLine) ? line.text : removeWrap(line.text, nextLine.text);
}

function composePage(lines: Line[], unwrapLine: UnwrapLine): string {
  const leadingTexts = classifyLineBreaks(lines).map((lineBreak, index) =>
    lineBreak === "wrap"
      ? unwrapLine(lines[index], lines[index + 1])
      : lines[index].text + SEPARATORS[lineBreak],
  );
  return restoreDevanagariOrder(leadingTexts.join("") + (lines.at(-1)?.text ?? ""));
}

/** Returns the rest of a word that is hyphenated across two pages, with its punctuation. */
function findWordTail(lastLine: Line, nextLine: Line): string | undefined {
  return LINE_END_HYPHEN.test(lastLine.text) ? nextLine.text.match(/^\p{Ll}\S*/u)?.[0] : undefined;
}

/** Returns the prose of each page, with a blank line between paragraphs. */
export function composePages(layouts: PageLayout[], lang: LanguageCode): string[] {
  const pages = removeRunningHeaders(layouts).map(moveFootnotesLast);
  const unwrapLine = createLineUnwrapper(pages.flat(), lang);
  const texts = pages.map((lines) => composePage(lines, unwrapLine));

  // A word must be whole on one page to be tapped.
  for (let index = 1; index < pages.length; index++) {
    const lastLine = pages[index - 1].at(-1);
    const nextLine = pages[index].at(0);
    const tail = lastLine && nextLine && findWordTail(lastLine, nextLine);
    if (!tail) continue;

    const precedingText = texts[index - 1].slice(0, -lastLine.text.length);
    texts[index - 1] = precedingText + unwrapLine(lastLine, nextLine) + tail;
    texts[index] = texts[index].slice(tail.length).trimStart();
  }
  return texts;
}

export function hasReadableText(pageTexts: string[]): boolean {
  return pageTexts.some((text) => /\p{L}/u.test(text));
}
