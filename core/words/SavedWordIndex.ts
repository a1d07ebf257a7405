import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";
import type { Word } from "@/core/records/types";
import type { SavedMark } from "@/core/text/spans";
import { termKey } from "@/core/text/termKey";
import { getTokens, type Token } from "@/core/text/tokens";

const NON_LETTER = /[^\p{L}\p{M}]/u;

type IndexedWord = Pick<Word, "lang" | "term" | "box">;

/** Returns both lists without the elements that they share at their start and at their end. */
function trimCommonEnds<T>(previous: readonly T[], next: readonly T[]): [T[], T[]] {
  const maxCount = Math.min(previous.length, next.length);
  let headCount = 0;
  while (headCount < maxCount && previous[headCount] === next[headCount]) headCount += 1;
  let tailCount = 0;
  while (
    headCount + tailCount < maxCount &&
    previous.at(-1 - tailCount) === next.at(-1 - tailCount)
  ) {
    tailCount += 1;
  }
  return [
    previous.slice(headCount, previous.length - tailCount),
    next.slice(headCount, next.length - tailCount),
  ];
}

/** Finds one language's saved words and phrases in a text, in time independent of their number. */
export class SavedWordIndex {
  private readonly lang: LanguageCode;
  private readonly boxByKey = new Map<string, number>();
  /** The beginnings of saved phrases. A stale entry only costs a look-up, so none is removed. */
  private readonly phrasePrefixes = new Set<string>();
  private words: readonly IndexedWord[] = [];

  constructor(lang: LanguageCode) {
    this.lang = lang;
  }

  /** Indexes only the part of `words` that changed, comparing records by identity. */
  update(words: readonly IndexedWord[]): void {
    if (words === this.words) return;
    const [removedWords, addedWords] = trimCommonEnds(this.words, words);
    this.words = words;

    for (const { lang, term } of removedWords) {
      if (lang === this.lang) this.boxByKey.delete(termKey(term, lang));
    }
    for (const { lang, term, box } of addedWords) {
      if (lang === this.lang) this.addKey(termKey(term, lang), box);
    }
  }

  /** Returns ordered, disjoint marks. A phrase takes precedence over the words in it. */
  findMarks(text: string, tokens: Token[]): SavedMark[] {
    const marks: SavedMark[] = [];
    tokens.forEach((token, index) => {
      if (token.start < (marks.at(-1)?.end ?? 0)) return;
      const mark = this.findLongestMark(text, tokens, index) ?? this.findLemmaMark(token);
      if (mark) marks.push(mark);
    });
    return marks;
  }

  private addKey(key: string, box: number): void {
    this.boxByKey.set(key, box);
    if (!isUnspacedLanguage(this.lang) && !NON_LETTER.test(key)) return;
    for (const { end } of getTokens(key, this.lang, null).slice(0, -1)) {
      this.phrasePrefixes.add(key.slice(0, end));
    }
  }

  private findLongestMark(
    text: string,
    tokens: Token[],
    startIndex: number,
  ): SavedMark | undefined {
    const { start } = tokens[startIndex];
    let mark: SavedMark | undefined;
    for (let index = startIndex; index < tokens.length; index += 1) {
      const { end } = tokens[index];
      const key = termKey(text.slice(start, end), this.lang);
      const box = this.boxByKey.get(key);
      if (box) mark = { start, end, box };
      if (!this.phrasePrefixes.has(key)) break;
    }
    return mark;
  }

  private findLemmaMark({ start, end, lemma }: Token): SavedMark | undefined {
    const box = lemma && this.boxByKey.get(termKey(lemma, this.lang));
    return box ? { start, end, box } : undefined;
  }
}
