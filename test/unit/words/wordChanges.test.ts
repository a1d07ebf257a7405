import { describe, expect, test } from "vitest";

import { deriveWordId } from "@/core/records/ids";
import { addWord, editWord } from "@/core/words/wordChanges";
import { toWordFormInput, wordFormSchema } from "@/core/words/wordForm";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createWord } from "@/test/fixtures/records";

const PROGRESS = { box: 4, score: 68, reviews: 6, lapses: 1, due_at: 5000, starred: true };

function parseForm(input, word) {
  return wordFormSchema.safeParse({ ...toWordFormInput(word), ...input });
}

async function openStoreWithWord() {
  const store = await openMemoryStore();
  const fields = { ...PROGRESS, translation: "cat", grammar_note: "noun" };
  const wordId = await store.write((transaction) => createWord(transaction, "gato", fields));
  const word = store.getRecord("words", wordId);
  return {
    store,
    wordId,
    submitTerm: (term) =>
      store.write((transaction) => addWord(transaction, store, { lang: "es", term })),
    submitEdit: (input) =>
      store.write((transaction) => editWord(transaction, store, word, parseForm(input, word).data)),
  };
}

describe("adding", () => {
  test("a duplicate returns the existing word unchanged", async () => {
    const { store, wordId, submitTerm } = await openStoreWithWord();

    expect(await submitTerm("GATO")).toEqual({ wordId, isDuplicate: true });
    expect(store.getRecords("words")).toMatchObject([{ term: "gato", ...PROGRESS }]);
  });

  test("a deleted word revives it as new", async () => {
    const { store, wordId, submitTerm } = await openStoreWithWord();
    await store.write((transaction) => transaction.delete("words", wordId));

    await submitTerm("gato");

    expect(store.getRecord("words", wordId)).toMatchObject({ box: 1, reviews: 0, starred: false });
  });
});

describe("editing", () => {
  test("the term carries the progress to the new id, and drops the old grammar", async () => {
    const { store, submitEdit } = await openStoreWithWord();

    await submitEdit({ term: "gata" });

    expect(store.getRecords("words")).toMatchObject([
      {
        id: deriveWordId(store.userId, "es", "gata"),
        term: "gata",
        grammar_note: null,
        ...PROGRESS,
      },
    ]);
  });

  test("only the letter case keeps the id", async () => {
    const { store, wordId, submitEdit } = await openStoreWithWord();

    await submitEdit({ term: "Gato" });

    expect(store.getRecords("words")).toMatchObject([{ id: wordId, term: "Gato" }]);
  });

  test("into a duplicate returns the existing word and changes neither", async () => {
    const { store, submitTerm, submitEdit } = await openStoreWithWord();
    const { wordId } = await submitTerm("perro");
    const wordsBefore = store.getRecords("words");

    expect(await submitEdit({ term: "Perro" })).toEqual({ wordId, isDuplicate: true });
    expect(store.getRecords("words")).toEqual(wordsBefore);
  });

  test("syncs only the changed fields", async () => {
    const { store, submitEdit } = await openStoreWithWord();

    await submitEdit({ translation: "tomcat" });

    expect(store.createSyncRequest().entries.at(-1).change.fields).toEqual({
      translation: "tomcat",
    });
  });
});

describe("the form", () => {
  test("cleans a pasted term", () => {
    expect(parseForm({ term: "\uFEFF  Cafe\u0301\r\n solo " }).data.term).toBe("Café solo");
  });

  test.each([
    ["an empty", " \u200B ", "Type a word or a phrase."],
    ["a punctuation-only", "?!", "Type a word or a phrase."],
    ["an overlong", "a".repeat(201), "Use at most 200 characters."],
  ])("rejects %s term", (_name, term, message) => {
    expect(parseForm({ term }).error.issues).toMatchObject([{ path: ["term"], message }]);
  });
});
