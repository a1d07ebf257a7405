import { expect, test, vi } from "vitest";

import { WordSelection } from "@/src/components/text/WordSelection";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createWord } from "@/test/fixtures/records";

const PASSAGE = {
  id: "page",
  text: "El gato negro duerme. Otro Gato come.",
  lang: "es",
  encodedTokens: null,
  source: { source_position: 5 },
};
const WORD_RANGE = { start: 3, end: 7 };
const PHRASE_RANGE = { start: 3, end: 13 };

async function createSelection({ shouldSaveOnSelect = true, existingWord } = {}) {
  const store = await openMemoryStore();
  if (existingWord)
    await store.write((transaction) => createWord(transaction, "gato", existingWord));
  const onError = vi.fn();
  const selection = new WordSelection(store, { shouldSaveOnSelect, onError });
  return {
    store,
    selection,
    onError,
    tapWord: (word) => selection.select(PASSAGE, PASSAGE.text.indexOf(word)),
    // Reading inside a write waits for the writes before it.
    getWords: () => store.write(() => store.getRecords("words")),
  };
}

test("a tap saves the word with its sentence and source", async () => {
  const { tapWord, getWords } = await createSelection();

  tapWord("gato");

  expect(await getWords()).toMatchObject([
    { term: "gato", example: "El gato negro duerme.", source_position: 5, box: 1 },
  ]);
});

test("Undo deletes the word that the tap added, also after a double tap", async () => {
  const { selection, tapWord, getWords } = await createSelection();

  tapWord("gato");
  tapWord("gato");
  await selection.undo();

  expect(await getWords()).toEqual([]);
});

test("Undo keeps a word that was there before", async () => {
  const { selection, tapWord, getWords } = await createSelection({ existingWord: { box: 4 } });

  tapWord("Gato");
  await selection.undo();

  expect(await getWords()).toMatchObject([{ term: "gato", box: 4 }]);
});

test("Undo keeps the word of an earlier tap", async () => {
  const { selection, tapWord, getWords } = await createSelection();

  tapWord("gato");
  tapWord("negro");
  await selection.undo();

  expect(await getWords()).toMatchObject([{ term: "gato" }]);
});

test("a phrase replaces the word that the tap added", async () => {
  const { selection, tapWord, getWords } = await createSelection();

  tapWord("gato");
  selection.resize(PHRASE_RANGE);

  expect(await getWords()).toMatchObject([{ term: "gato negro" }]);
});

test("a phrase inherits the star of the word that it replaces", async () => {
  const { store, selection, tapWord, getWords } = await createSelection();
  tapWord("gato");
  const [{ id }] = await getWords();
  await store.write((transaction) => transaction.update("words", id, { starred: true }));

  selection.resize(PHRASE_RANGE);

  expect(await getWords()).toMatchObject([{ term: "gato negro", starred: true }]);
});

test("a phrase does not replace a word that the learner went on to edit", async () => {
  const { selection, tapWord, getWords } = await createSelection({ shouldSaveOnSelect: false });
  tapWord("gato");
  await selection.save();

  selection.keepWord();
  selection.resize(PHRASE_RANGE);

  expect(await getWords()).toMatchObject([{ term: "gato" }, { term: "gato negro" }]);
});

test("resizing through an existing word leaves it alone", async () => {
  const { selection, tapWord, getWords } = await createSelection({ existingWord: { box: 4 } });

  tapWord("gato");
  [PHRASE_RANGE, WORD_RANGE, PHRASE_RANGE].forEach((range) => selection.resize(range));

  expect(await getWords()).toMatchObject([{ term: "gato", box: 4 }, { term: "gato negro" }]);
});

test("resizing after Undo saves nothing", async () => {
  const { selection, tapWord, getWords } = await createSelection();

  tapWord("gato");
  await selection.undo();
  selection.resize(PHRASE_RANGE);

  expect(await getWords()).toEqual([]);
});

test("without shouldSaveOnSelect, only Save adds a word", async () => {
  const { selection, tapWord, getWords } = await createSelection({ shouldSaveOnSelect: false });

  tapWord("gato");
  tapWord("negro");
  await selection.save();

  expect(await getWords()).toMatchObject([{ term: "negro" }]);
});

test("a failed save is reported", async () => {
  const { store, selection, onError, tapWord } = await createSelection({
    shouldSaveOnSelect: false,
  });
  const error = new Error("disk full");
  vi.spyOn(store, "write").mockRejectedValue(error);

  tapWord("gato");
  await selection.save();

  expect(onError).toHaveBeenCalledWith(error);
});
