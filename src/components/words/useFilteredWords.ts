import type { Word } from "@/core/records/types";
import { filterWords, type WordFilter } from "@/core/words/wordSearch";
import { useRecords } from "@/src/hooks/useRecords";

/** As a hook of its own, the sort is memoized apart from the search and skipped on a keystroke. */
export function useFilteredWords(filter: WordFilter): Word[] {
  return filterWords(useRecords("words"), filter);
}
