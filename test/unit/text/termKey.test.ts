import fc from "fast-check";
import { expect, test } from "vitest";

import { termKey } from "@/core/text/termKey";
import { cleanTerm } from "@/core/words/terms";

import { languageArbitrary, textArbitrary } from "./arbitraries";

test.each([
  ["tr", "IŞIK", "ışık"],
  ["tr", "İZ", "iz"],
  ["de", "STRAẞE", "Straße"],
  ["de", "Zei\u00ADtung", "Zeitung"],
  ["de", "Auf\u200Clage", "Auflage"],
  ["fr", "cafe\u0301", "café"],
  ["fr", "arc\u2011en\u2010ciel", "arc-en-ciel"],
  ["ru", "доро\u0301га", "дорога"],
  ["ar", "كتـــاب", "كتاب"],
  ["en", "can’t", "can't"],
  ["en", "don´t", "don't"],
  ["es", " gato ", "gato"],
  ["ja", "葛\u{E0100}城", "葛城"],
  ["ja", "ｺｰﾋｰ", "コーヒー"],
])("%s: %s and %s are one term", (lang, first, second) => {
  expect(termKey(first, lang)).toBe(termKey(second, lang));
});

test.each([
  ["tr", "kır", "kir"],
  ["de", "Maße", "Masse"],
  ["fr", "café", "cafe"],
  ["ru", "мой", "мои"],
  ["es", "año", "ano"],
])("%s: %s and %s are two terms", (lang, first, second) => {
  expect(termKey(first, lang)).not.toBe(termKey(second, lang));
});

test.each([
  ["its own key", (text, lang) => termKey(text, lang)],
  ["its decomposed form", (text) => text.normalize("NFD")],
  ["its stored form", (text) => cleanTerm(text)],
])("any term has the same key as %s", (_name, transform) => {
  fc.assert(
    fc.property(textArbitrary, languageArbitrary, (text, lang) => {
      expect(termKey(transform(text, lang), lang)).toBe(termKey(text, lang));
    }),
  );
});
