import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { gradeItem } from "@/core/exercises/items";
import { gradeTypedAnswer } from "@/core/exercises/typedAnswers";
import { joinMeanings } from "@/core/exercises/types/readingMatch";
import { LANGUAGE_CODES } from "@/core/languages";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { buildDraft } from "@/test/fixtures/exercises";

describe("a typed answer", () => {
  test.each([
    ["es", "dónde está", "¿Dónde está?", "correct"],
    ["es", "arbol", "árbol", "accent_mismatch"],
    ["es", "árboles", "árbol", "incorrect"],
    ["fr", "l'école", "l’école", "correct"],
    ["fr", "cafe\u0301 !", "café", "correct"],
    ["de", "strasse", "Straße", "accent_mismatch"],
    ["tr", "IŞIK", "ışık", "correct"],
    ["tr", "isik", "ışık", "accent_mismatch"],
    ["pl", "zolty", "żółty", "accent_mismatch"],
    ["ru", "дорога", "доро\u0301га", "correct"],
    ["ru", "еще", "ещё", "accent_mismatch"],
    ["ru", "мои", "мой", "incorrect"],
    ["ar", "كتب", "كَتَبَ", "correct"],
    ["ar", "اكل", "أكل", "accent_mismatch"],
    ["hi", "है", "है।", "correct"],
    ["hi", "कम", "काम", "incorrect"],
    ["ja", "パンを　食べる", "パンを食べる。", "correct"],
    ["ja", "かき", "かぎ", "incorrect"],
  ])("in %s, %s for %s is %s", (lang, response, answer, expectedVerdict) => {
    expect(gradeTypedAnswer(response, [answer], lang)).toBe(expectedVerdict);
  });

  const phraseArbitrary = fc.stringMatching(/^[a-záéñ]{1,8}( [a-záéñ]{1,8}){0,3}$/);

  test("is right in any case, spacing and end punctuation", () => {
    fc.assert(
      fc.property(phraseArbitrary, fc.stringMatching(/^[ .!?…。]{0,3}$/), (answer, ending) => {
        const response = ` ${answer.toUpperCase().replaceAll(" ", "  ")}${ending}`;
        expect(gradeTypedAnswer(response, [answer], "es")).toBe("correct");
      }),
    );
  });

  test("is wrong with an extra letter", () => {
    fc.assert(
      fc.property(phraseArbitrary, fc.nat(30), (answer, index) => {
        const response = `${answer.slice(0, index)}x${answer.slice(index)}`;
        expect(gradeTypedAnswer(response, [answer], "es")).toBe("incorrect");
      }),
    );
  });

  test("is right in either Unicode normalization form", () => {
    fc.assert(
      fc.property(
        fc.string({ unit: "grapheme" }),
        fc.constantFrom(...LANGUAGE_CODES),
        (answer, lang) => {
          expect(gradeTypedAnswer(answer.normalize("NFD"), [answer], lang)).toBe("correct");
        },
      ),
    );
  });
});

describe("applied grammar", () => {
  test.each([
    ["El faro es aquí.", "El faro está aquí.", "el faro está aquí", "correct"],
    ["El faro es aquí.", "El faro está aquí.", "El faro esta aquí.", "accent_mismatch"],
    ["El faro es aquí.", "El faro está aquí.", "el faro es aquí", "incorrect"],
    ["Ayer él hablo.", "Ayer él habló.", "ayer él habló", "correct"],
    ["Ayer él hablo.", "Ayer él habló.", "ayer el hablo", "incorrect"],
    ["Vivo en madrid.", "Vivo en Madrid.", "Vivo en Madrid", "correct"],
    ["Vivo en madrid.", "Vivo en Madrid.", "vivo en madrid", "incorrect"],
  ])("from %s to %s, the response %s is %s", (sentence, answer, response, expectedVerdict) => {
    const { item } = buildDraft("grammar", { sentence, answer });

    expect(gradeItem(item, response, "es")).toBe(expectedVerdict);
  });

  test("accepts an alternative answer", () => {
    const { item } = buildDraft("grammar", { alternatives: ["El faro queda en la costa."] });

    expect(gradeItem(item, "el faro queda en la costa", "es")).toBe("correct");
  });
});

test.each([
  ["Hoy visitamos el faro", "correct"],
  ["visitamos el faro Hoy", "correct"],
  ["Hoy el visitamos faro", "incorrect"],
])("the word order %s is %s", (response, expectedVerdict) => {
  expect(gradeItem(buildDraft("word_order").item, response, "es")).toBe(expectedVerdict);
});

test("a matching is right only if every pair is", () => {
  const { item } = buildDraft("reading_match");
  const { meanings } = item.content;
  fc.assert(
    fc.property(fc.shuffledSubarray(meanings, { minLength: meanings.length }), (choices) => {
      const isInOrder = choices.every((choice, index) => choice === meanings[index]);
      expect(gradeItem(item, joinMeanings(choices), "es") === "correct").toBe(isInOrder);
    }),
  );
});

test.each(EXERCISE_TYPES)("a skipped %s item is wrong", (type) => {
  expect(gradeItem(buildDraft(type).item, "", "es")).toBe("incorrect");
});
