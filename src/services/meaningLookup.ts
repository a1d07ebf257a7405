import type { FetchQueryOptions } from "@tanstack/react-query";

import { lookUpWordContract, type LookupRequest, type Meaning } from "@/core/contracts/dictionary";
import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { mergeMeaning } from "@/core/words/wordChanges";
import type { RecordStore } from "@/src/storage/RecordStore";

/** The sheet, the form and the backfill share this query, so that one look-up is one AI call. */
export function createMeaningQuery(
  api: FunctionsClient,
  request: LookupRequest,
): FetchQueryOptions<Meaning | null> {
  return {
    queryKey: ["meaning", request],
    queryFn: async () => (await api.call(lookUpWordContract, request)).meaning,
  };
}

/** Fills in the empty fields of a word, unless it has been deleted or given a translation. */
export function storeMeaning(store: RecordStore, wordId: string, meaning: Meaning): Promise<void> {
  return store.write((transaction) => {
    const word = store.getRecord("words", wordId);
    if (!word || word.translation) return;
    transaction.update("words", wordId, mergeMeaning(word, meaning));
  });
}
