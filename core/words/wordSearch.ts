import type { LanguageCode } from "@/core/languages";
import type { Word } from "@/core/records/types";
import { toSearchKey } from "@/core/text/searchKey";

import { foldSpellingVariants } from "./spellingVariants";
import { cleanTerm } from "./terms";

export type WordFilter = { box: number | null; lang: LanguageCode | null; isStarredOnly: boolean };
export const EMPTY_WORD_FILTER: WordFilter = { box: null, lang: null, isStarredOnly: false };

// Records are immutable, so each is folded once and not on every keystroke.
const searchTextByWord = new WeakMap<Word, string>();
const searchTextsByList = new WeakMap<readonly Word[], string[]>();

/** Spaces and hyphens are ignored, because pinyin and compounds are typed with and without them. */
function toUnspacedKey(text: string): string {
  return toSearchKey(text).replace(/[ -]/g, "");
}

/** Returns the searchable fields, each between line breaks, which no query contains. */
function getSearchText(word: Word): string {
  let searchText = searchTextByWord.get(word);
  if (searchText === undefined) {
    const fields = [word.term, word.translation, word.base_form ?? "", word.reading ?? ""];
    searchText = foldSpellingVariants(`\n${fields.map(toUnspacedKey).join("\n")}\n`);
    searchTextByWord.set(word, searchText);
  }
  return searchText;
}

/** Optional: `searchWords` folds any word that is not cached yet. */
export function cacheSearchTexts(words: readonly Word[]): void {
  words.forEach(getSearchText);
}

/** An array scan is several times faster than one `searchTextByWord` look-up per word. */
function getSearchTexts(words: readonly Word[]): string[] {
  const searchTexts = searchTextsByList.get(words) ?? words.map(getSearchText);
  searchTextsByList.set(words, searchTexts);
  return searchTexts;
}

/** Returns the words that pass `filter`, newest first. */
export function filterWords(words: readonly Word[], filter: WordFilter): Word[] {
  const { box, lang, isStarredOnly } = filter;
  return words
    .filter((word) => (!box || word.box === box) && (!lang || word.lang === lang))
    .filter((word) => word.starred || !isStarredOnly)
    .sort((first, second) => second.created_at - first.created_at);
}

/**
 * Searches term, translation, base form and reading, ignoring case and accents. Exact matches come
 * first, then those that start with `query`. The order of `words` is kept within each group.
 */
export function searchWords(words: Word[], query: string): Word[] {
  const key = foldSpellingVariants(toUnspacedKey(cleanTerm(query)));
  if (!key) return words;

  const prefixPattern = `\n${key}`;
  const exactPattern = `\n${key}\n`;
  const exactMatches: Word[] = [];
  const prefixMatches: Word[] = [];
  const otherMatches: Word[] = [];
  getSearchTexts(words).forEach((searchText, index) => {
    if (!searchText.includes(key)) return;
    if (!searchText.includes(prefixPattern)) otherMatches.push(words[index]);
    else if (searchText.includes(exactPattern)) exactMatches.push(words[index]);
    else prefixMatches.push(words[index]);
  });
  return exactMatches.concat(prefixMatches, otherMatches);
}
