import fc from "fast-check";
import { expect, test } from "vitest";

import { assertEnoughText } from "@/core/exercises/sourceLimits";
import {
  MAX_SOURCE_PASSAGE_LENGTH,
  selectExcerpt,
  splitPassages,
} from "@/core/exercises/sourceText";
import { sliceRange } from "@/core/text/ranges";
import { findTermRanges } from "@/core/text/termRanges";

test("an excerpt is the current page with its neighbours", () => {
  const pages = [..."abcdefg"].map((letter) => letter.repeat(1000));

  expect(selectExcerpt(pages, 3)).toEqual(pages.slice(2, 5));
});

test("an excerpt extends past blank pages", () => {
  expect(selectExcerpt(["", "", "", "Capítulo uno"], 0)).toContain("Capítulo uno");
});

test("passages keep every sentence, in order", () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^Hoy( [a-z]{5,8}){1,20}\.$/)), (sentences) => {
      const text = sentences.join(" ");
      expect(splitPassages(text, "es").join(" ")).toBe(text);
    }),
  );
});

test("text without punctuation cannot exceed the passage length", () => {
  expect(splitPassages("palabra ".repeat(500), "es")[0]).toHaveLength(MAX_SOURCE_PASSAGE_LENGTH);
});

test("a text of 200 characters is enough", () => {
  expect(() => assertEnoughText("a".repeat(200))).not.toThrow();
});

test("a text of 199 characters is too small, however many UTF-16 code units it has", () => {
  expect(() => assertEnoughText("𠮷".repeat(199))).toThrow("source_too_small");
});

test.each([
  ["es", "El Sol sale solo.", "sol", ["Sol"]],
  ["es", "Te echo de menos.", "echo de menos", ["echo de menos"]],
  ["fr", "Je vais à l’école.", "école", ["école"]],
  ["tr", "IŞIK yandı.", "ışık", ["IŞIK"]],
  ["de", "Die Zei\u00ADtung ist da.", "Zeitung", ["Zei\u00ADtung"]],
  ["ja", "毎朝パンを食べる。", "パン", ["パン"]],
  ["ko", "선물을 받고 물을 마셔요.", "물", ["물"]],
  ["es", "¿Qué?", "?", []],
])("in %s, %s has the term %s at %j", (lang, text, term, expectedMatches) => {
  expect(findTermRanges(text, term, lang).map((range) => sliceRange(text, range))).toEqual(
    expectedMatches,
  );
});
