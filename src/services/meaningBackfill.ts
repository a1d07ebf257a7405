import { z } from "zod";

import type { LookupRequest, Meaning } from "@/core/contracts/dictionary";
import { getErrorCode, type ErrorCode } from "@/core/errors";
import type { Word } from "@/core/records/types";
import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";

import { storeMeaning } from "./meaningLookup";

/** The words that this device no longer looks up by itself, because each attempt is an AI call. */
export const SKIPPED_WORD_IDS: LocalValue<string[]> = {
  key: "meaning-backfill-skipped-word-ids",
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The model answered, so the call was counted, and at temperature 0 a retry would fail alike. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ["ai_invalid_response", "invalid_input"];

/** Returns the words that still need a look-up. */
export function getWordsWithoutMeaning(words: readonly Word[], skippedIds: string[]): Word[] {
  return words.filter((word) => !word.translation && !skippedIds.includes(word.id));
}

function skipWord(store: RecordStore, wordId: string): Promise<void> {
  return store.write((transaction) => {
    const skippedIds = store
      .getLocalValue(SKIPPED_WORD_IDS)
      .filter((id) => store.getRecord("words", id)?.translation === "");
    transaction.setLocalValue(SKIPPED_WORD_IDS, [...skippedIds, wordId]);
  });
}

/** Stores the word's meaning or marks the word as skipped. Rejects if a later attempt could succeed. */
export async function backfillMeaning(
  store: RecordStore,
  { id, lang, term, example }: Word,
  lookUpWord: (request: LookupRequest) => Promise<Meaning | null>,
): Promise<void> {
  const [{ native_lang }] = store.getRecords("profiles");
  const meaning = await lookUpWord({ lang, term, example, native_lang }).catch((error: unknown) => {
    if (PERMANENT_ERROR_CODES.includes(getErrorCode(error))) return null;
    throw error;
  });
  await (meaning ? storeMeaning(store, id, meaning) : skipWord(store, id));
}
