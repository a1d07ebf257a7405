import { expect, test } from "vitest";

import { AppError } from "@/core/errors";
import { deriveProfileId } from "@/core/records/ids";
import {
  backfillMeaning,
  getWordsWithoutMeaning,
  SKIPPED_WORD_IDS,
} from "@/src/services/meaningBackfill";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createWord } from "@/test/fixtures/records";

const MEANING = {
  translation: "cats",
  definition: null,
  base_form: "gato",
  reading: null,
  grammar_note: "noun, plural",
};

async function openStoreWithWord() {
  const store = await openMemoryStore();
  const wordId = await store.write((transaction) => {
    const profile = { native_lang: "en", target_lang: "es", level: "B1" };
    transaction.create("profiles", deriveProfileId(store.userId), profile);
    return createWord(transaction, "gatos");
  });
  return { store, word: store.getRecord("words", wordId) };
}

function getPendingWords(store) {
  return getWordsWithoutMeaning(store.getRecords("words"), store.getLocalValue(SKIPPED_WORD_IDS));
}

test("a word without a translation gets its meaning", async () => {
  const { store, word } = await openStoreWithWord();

  await backfillMeaning(store, word, async () => MEANING);

  expect(store.getRecord("words", word.id)).toMatchObject(MEANING);
});

test.each([
  ["is unknown", async () => null],
  ["gets an unusable answer", () => Promise.reject(new AppError("ai_invalid_response"))],
])("a word that %s is not looked up again", async (_name, lookUpWord) => {
  const { store, word } = await openStoreWithWord();

  await backfillMeaning(store, word, lookUpWord);

  expect(getPendingWords(store)).toEqual([]);
});

test.each(["network_unavailable", "allowance_exceeded"])(
  "after %s the word stays pending",
  async (code) => {
    const { store, word } = await openStoreWithWord();

    const backfill = backfillMeaning(store, word, () => Promise.reject(new AppError(code)));

    await expect(backfill).rejects.toMatchObject({ code });
    expect(getPendingWords(store)).toEqual([word]);
  },
);

test("a translation typed during the look-up is kept", async () => {
  const { store, word } = await openStoreWithWord();

  await backfillMeaning(store, word, async () => {
    await store.write((transaction) =>
      transaction.update("words", word.id, { translation: "kitties" }),
    );
    return MEANING;
  });

  expect(store.getRecord("words", word.id).translation).toBe("kitties");
});
