import type { Meaning } from "@/core/contracts/dictionary";
import { deriveWordId } from "@/core/records/ids";
import type { NewFields, Word } from "@/core/records/types";
import { wordFieldsSchema } from "@/core/records/word";
import type { ChangeRecorder } from "@/core/sync/ChangeRecorder";

import type { WordFormValues } from "./wordForm";

type WordReader = { getRecord(collection: "words", id: string): Word | undefined };

/** With `isDuplicate`, nothing was changed and `wordId` is that of the existing word. */
export type WordChangeResult = { wordId: string; isDuplicate: boolean };

/** Takes from the dictionary's `meaning` only what `word` lacks. */
export function mergeMeaning(word: Partial<Meaning>, meaning: Meaning): Meaning {
  return {
    translation: word.translation || meaning.translation,
    definition: word.definition ?? meaning.definition,
    base_form: word.base_form ?? meaning.base_form,
    reading: word.reading ?? meaning.reading,
    grammar_note: word.grammar_note ?? meaning.grammar_note,
  };
}

/** Adds a word in box 1, due now. A deleted word is revived as a new one. */
export function addWord(
  transaction: ChangeRecorder,
  store: WordReader,
  fields: Omit<NewFields<"words">, "due_at" | "created_at">,
): WordChangeResult {
  const { userId, now } = transaction;
  const wordId = deriveWordId(userId, fields.lang, fields.term);
  if (store.getRecord("words", wordId)) return { wordId, isDuplicate: true };

  transaction.create("words", wordId, { ...fields, due_at: now, created_at: now });
  return { wordId, isDuplicate: false };
}

/** Ids derive from terms, so a different term moves the word and its progress to a new id. */
export function editWord(
  transaction: ChangeRecorder,
  store: WordReader,
  word: Word,
  values: WordFormValues,
): WordChangeResult {
  const wordId = deriveWordId(transaction.userId, word.lang, values.term);
  const existingWord = store.getRecord("words", wordId);
  if (existingWord && wordId !== word.id) return { wordId, isDuplicate: true };

  if (existingWord) {
    // An unchanged field is left out, so that it cannot overwrite an edit from another device.
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => value !== word[name as keyof WordFormValues],
    );
    if (changedEntries.length > 0) {
      transaction.update("words", wordId, Object.fromEntries(changedEntries));
    }
  } else {
    const fields = wordFieldsSchema.strip().parse(word);
    transaction.delete("words", word.id);
    transaction.create("words", wordId, {
      ...fields,
      ...values,
      base_form: null,
      grammar_note: null,
    });
  }
  return { wordId, isDuplicate: false };
}
