import { createHyphenResolver, LINE_END_HYPHEN } from "./hyphens";
import type { LanguageCode } from "../languages";
import { UNSPACED_CHARACTER } from "../writingSystems";

/** Returns `line`, ending so that `nextLine` can be appended. */
export type RemoveWrap = (line: string, nextLine: string) => string;

/** Returns the start of `line` that a typesetter could not have split. */
export function getFirstWord(line: string): string {
  return UNSPACED_CHARACTER.test(line[0]) ? line[0] : line.split(" ", 1)[0];
}

function isUnspacedWrap(line: string, nextLine: string, lang: LanguageCode | undefined): boolean {
  return (
    /\S\/$/.test(line) ||
    /^[”),]/.test(nextLine) ||
    (lang === "en" && /\S—$/.test(line)) ||
    (lang !== "ko" && UNSPACED_CHARACTER.test(line.slice(-1) + nextLine[0]))
  );
}

/** `lines` are those of the whole document. Without `lang`, only the rules of every language apply. */
export function createWrapRemover(lines: string[], lang: LanguageCode | undefined): RemoveWrap {
  const resolveHyphen = createHyphenResolver(lines, lang);
  return (line, nextLine) => {
    if (LINE_END_HYPHEN.test(line)) return line.slice(0, -1) + resolveHyphen(line, nextLine);
    return isUnspacedWrap(line, nextLine, lang) ? line : `${line} `;
  };
}
