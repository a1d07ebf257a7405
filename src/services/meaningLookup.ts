import type { FetchQueryOptions } from "@tanstack/react-query";

import { lookUpWordContract, type LookupRequest, type Meaning } from "@/core/contracts/dictionary";
import type { FunctionsClient } from "@/core/contracts/functionsClient";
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
    transaction.update("words", wordId, {
      translation: meaning.translation,
      definition: word.definition ?? meaning.definition,
      base_form: word.base_form ?? meaning.base_form,
      reading: word.reading ?? meaning.reading,
      grammar_note: word.grammar_note ?? meaning.grammar_note,
    });
  });
}
