import { replaceEqualDeep } from "@tanstack/react-query";

import type { LanguageCode } from "@/core/languages";
import type { Word } from "@/core/records/types";
import type { SavedMark } from "@/core/text/spans";
import type { Token } from "@/core/text/tokens";
import { SavedWordIndex } from "@/core/words/SavedWordIndex";
import type { RecordStore } from "@/src/storage/RecordStore";

const indexesByStore = new WeakMap<RecordStore, Partial<Record<LanguageCode, SavedWordIndex>>>();

function getSavedWordIndex(store: RecordStore, lang: LanguageCode): SavedWordIndex {
  const indexes = indexesByStore.get(store) ?? {};
  indexesByStore.set(store, indexes);
  const index = (indexes[lang] ??= new SavedWordIndex(lang));
  index.update(store.getRecords("words"));
  return index;
}

/** Returns a store selector whose result keeps its identity until a mark among `tokens` changes. */
export function createMarksSelector(
  text: string,
  lang: LanguageCode,
  tokens: Token[],
): (store: RecordStore) => SavedMark[] {
  let words: readonly Word[] | undefined;
  let marks: SavedMark[] = [];
  return (store) => {
    if (words !== store.getRecords("words")) {
      words = store.getRecords("words");
      marks = replaceEqualDeep(marks, getSavedWordIndex(store, lang).findMarks(text, tokens));
    }
    return marks;
  };
}
