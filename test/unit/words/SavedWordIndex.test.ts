import fc from "fast-check";
import { expect, test } from "vitest";

import { sliceRange } from "@/core/text/ranges";
import { findTermOrStem } from "@/core/text/termRanges";
import { getTokens } from "@/core/text/tokens";
import { SavedWordIndex } from "@/core/words/SavedWordIndex";
import { createMarksSelector } from "@/src/components/text/savedMarks";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createWord } from "@/test/fixtures/records";

function findMarks(wordLists, text, lang, encodedTokens = null) {
  const index = new SavedWordIndex(lang);
  wordLists.forEach((words) => index.update(words));
  return index.findMarks(text, getTokens(text, lang, encodedTokens));
}

test.each([
  ["a word in any case, but not inside another", "es", ["sol"], "Sol y solo", null, ["Sol"]],
  [
    "the longest phrase",
    "es",
    ["la", "a la", "a la vez"],
    "a la vez, la",
    null,
    ["a la vez", "la"],
  ],
  ["an elided phrase", "fr", ["d'accord"], "D’accord !", null, ["D’accord"]],
  ["an inflected Japanese verb", "ja", ["食べる"], "食べた", ",3,,食べる", ["食べた"]],
  ["a word in Chinese text not yet split", "zh", ["马上"], "他马上来", null, ["马上"]],
])("marks %s", (_name, lang, terms, text, encodedTokens, expected) => {
  const words = terms.map((term) => ({ lang, term, box: 1 }));

  const marks = findMarks([words], text, lang, encodedTokens);

  expect(marks.map((mark) => sliceRange(text, mark))).toEqual(expected);
});

test("does not mark a word of another language", () => {
  expect(findMarks([[{ lang: "pt", term: "gato", box: 1 }]], "gato", "es")).toEqual([]);
});

test("any series of updates gives the marks of a fresh index", () => {
  const words = ["a", "b", "c", "a b", "b c d"].flatMap((term) =>
    [1, 2].map((box) => ({ lang: "es", term, box })),
  );
  const wordListArbitrary = fc.uniqueArray(fc.constantFrom(...words), {
    selector: (word) => word.term,
  });
  const text = "a b c d a c b";
  fc.assert(
    fc.property(fc.array(wordListArbitrary), (wordLists) => {
      expect(findMarks(wordLists, text, "es")).toEqual(findMarks(wordLists.slice(-1), text, "es"));
    }),
  );
});

test("a paragraph's marks keep their identity when a word outside it is saved", async () => {
  const store = await openMemoryStore();
  const selectMarks = createMarksSelector("un gato", "es", getTokens("un gato", "es", null));
  await store.write((transaction) => createWord(transaction, "gato"));
  const marks = selectMarks(store);

  await store.write((transaction) => createWord(transaction, "perro"));

  expect(marks).toEqual([{ start: 3, end: 7, box: 1 }]);
  expect(selectMarks(store)).toBe(marks);
});

test.each([
  ["es", "sol", "Solo vio el Sol.", "Sol"],
  ["ja", "食べる", "パンを食べた。", "食べ"],
])("finds the %s term %s in its example", (lang, term, example, expected) => {
  expect(sliceRange(example, findTermOrStem(example, term, lang))).toBe(expected);
});
