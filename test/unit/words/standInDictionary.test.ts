import { expect, test } from "vitest";

import { LANGUAGE_CODES } from "@/core/languages";
import commonWords from "@/dev/dictionary/commonWords.json";
import { GlossaryIndex } from "@/dev/dictionary/GlossaryIndex";
import { createStandInDictionary } from "@/dev/dictionary/standInDictionary";

const glossary = new GlossaryIndex([
  { es: { words: { faro: "beacon", bajaba: ["went down, descended", "bajar", "verb"] } } },
  { es: { words: { faro: "lighthouse" }, sentences: { "¿Qué tal?": "How are you?" } } },
]);

test("the common words cover every language", () => {
  expect(Object.keys(commonWords).sort()).toEqual([...LANGUAGE_CODES].sort());
});

test("an unknown word gets no meaning", async () => {
  expect(
    await createStandInDictionary().lookUpWord({ term: "constructor", lang: "de" }),
  ).toBeNull();
});

test("a word is found in any letter case, with its grammar", () => {
  expect(glossary.findWord("BAJABA", "es")).toEqual({
    translation: "went down, descended",
    baseForm: "bajar",
    grammarNote: "verb",
  });
});

test("a later glossary takes precedence", () => {
  expect(glossary.findWord("faro", "es").translation).toBe("lighthouse");
});

test("only an unknown sentence is translated word by word, and marked so", async () => {
  expect(await glossary.translateText("qué tal? Bajaba del faro.", "es")).toBe(
    "How are you? Word by word: went down · [del] · lighthouse.",
  );
});
