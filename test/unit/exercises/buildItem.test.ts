import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { gradeItem, parseItems } from "@/core/exercises/items";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { buildDraft, DRAFTS } from "@/test/fixtures/exercises";

const wordArbitrary = fc.stringMatching(/^[a-zñé]{1,8}$/);
const randomArbitrary = fc
  .infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }))
  .map((values) => () => values.next().value);

describe.each(EXERCISE_TYPES)("a valid %s draft", (type) => {
  test("becomes an item that tests the learner's word", () => {
    const result = buildDraft(type, {}, { word: { id: "word-id", term: "faro" } });

    expect(result).toEqual({ item: expect.objectContaining({ type, word_id: "word-id" }) });
  });

  test("is unchanged after storing and parsing", () => {
    const { item } = buildDraft(type);

    expect(parseItems(JSON.stringify([item]))).toEqual([item]);
  });
});

test.each([
  ["gap_fill", { distractors: [" FARO.", "gato", "mesa"] }, "options_not_distinct"],
  ["gap_fill", { distractors: ["gato"] }, "invalid_fields"],
  ["gap_fill", { sentence: "Los faros guían a los barcos." }, "answer_not_once_in_sentence"],
  ["gap_fill", { sentence: "Un faro es un faro." }, "answer_not_once_in_sentence"],
  ["gap_fill", { sentence: "¡Faro!" }, "answer_not_once_in_sentence"],
  ["gap_fill", { explanation: " " }, "invalid_fields"],
  ["reading_comp", { question: "" }, "invalid_fields"],
  ["listening_comp", { passage: "faro ".repeat(200) }, "invalid_fields"],
  ["word_order", { words: ["Hoy", "visitamos", "faro"] }, "tiles_differ_from_sentence"],
  ["word_order", { words: ["Hoy visitamos", "el faro"] }, "invalid_fields"],
  ["starred", { clue: "" }, "invalid_fields"],
  [
    "reading_match",
    { pairs: DRAFTS.reading_match.pairs.map(({ text }) => ({ text, meaning: "Visits" })) },
    "options_not_distinct",
  ],
  ["info_extract", { answer: "Faro: 4 euros" }, "answer_not_among_options"],
  ["info_extract", { answer: "euros" }, "answer_not_among_options"],
  ["grammar", { answer: "El faro es en la costa" }, "answer_equals_sentence"],
  ["grammar", { alternatives: ["El faro es en la costa."] }, "answer_equals_sentence"],
])("rejects defective draft %#, of type %s", (type, changes, expectedDefect) => {
  expect(buildDraft(type, changes)).toEqual({ defect: expectedDefect });
});

test("an item on another word gives the learner's word no credit", () => {
  expect(buildDraft("gap_fill", { answer: "luz" })).toMatchObject({
    item: { word_id: null },
    defect: "word_not_tested",
  });
});

test("a repeat of an accepted item is a duplicate", () => {
  const acceptedItems = [buildDraft("gap_fill").item];

  expect(buildDraft("gap_fill", {}, { acceptedItems }).defect).toBe("duplicate_item");
});

test("a gap that the model wrote itself is accepted", () => {
  const { item } = buildDraft("gap_fill", { sentence: "Veo el ____ blanco." });

  expect(item.content.cloze).toEqual({ before: "Veo el ", hidden: "faro", after: " blanco." });
});

test("a quoted fact stands for the one line that holds it", () => {
  expect(buildDraft("info_extract", { answer: "3 euros" }).item.content.answer).toBe(
    "Faro: 3 euros",
  );
});

test("a starred item drops a sentence that would show its answer", () => {
  expect(buildDraft("starred", { sentence: "Un faro es un faro." }).item.content.cloze).toBeNull();
});

test("the answer appears at every index of the options", () => {
  const answerIndexes = fc
    .sample(randomArbitrary, 100)
    .map((random) => buildDraft("gap_fill", {}, { random }).item.content.options.indexOf("faro"));

  expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
});

test("exactly one option of an accepted item is right", () => {
  const optionArbitrary = fc.oneof(fc.constantFrom("sí", "Sí.", " sí", ""), wordArbitrary);
  fc.assert(
    fc.property(optionArbitrary, fc.array(optionArbitrary), (answer, distractors) => {
      const { item } = buildDraft("reading_comp", { answer, distractors });
      fc.pre(item !== undefined);

      const verdicts = item.content.options.map((option) => gradeItem(item, option, "es"));
      expect(verdicts.filter((verdict) => verdict === "correct")).toHaveLength(1);
    }),
  );
});

describe("tiles", () => {
  const wordsArbitrary = fc.uniqueArray(wordArbitrary, { minLength: 3, maxLength: 12 });
  const buildTiles = (words, random) =>
    buildDraft("word_order", { sentence: words.join(" "), words }, { random }).item.content.tiles;

  test("are exactly the words of the sentence", () => {
    fc.assert(
      fc.property(wordsArbitrary, randomArbitrary, (words, random) => {
        expect(buildTiles(words, random).toSorted()).toEqual(words.toSorted());
      }),
    );
  });

  test("never start in the right order", () => {
    fc.assert(
      fc.property(wordsArbitrary, randomArbitrary, (words, random) => {
        expect(buildTiles(words, random)).not.toEqual(words);
      }),
    );
  });
});

test.each([
  "not JSON",
  "[]",
  '[{"type":"crossword","content":{},"explanation":"","word_id":null}]',
  '[{"type":"gap_fill","content":{},"explanation":"","word_id":null}]',
])("stored items %s are unreadable", (json) => {
  expect(parseItems(json)).toBeUndefined();
});
