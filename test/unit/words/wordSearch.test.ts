import { expect, test } from "vitest";

import { EMPTY_WORD_FILTER, filterWords, searchWords } from "@/core/words/wordSearch";

function searchTerms(terms, query) {
  const words = terms.map((term) => ({ term, translation: "" }));
  return searchWords(words, query).map((word) => word.term);
}

test.each([
  ["arbol", "árbol"],
  [" ÁRBOL ", "arbol"],
  ["strasse", "Straße"],
  ["isik", "IŞIK"],
  ["ISIK", "ışık"],
  ["zolw", "żółw"],
  ["arc en ciel", "arc-en-ciel"],
  ["coeur", "cœur"],
  ["can't", "can’t"],
  ["don´t", "don't"],
  ["ждет", "ждёт"],
  ["كتب", "كَتَبَ"],
  ["اكل", "أكل"],
  ["पढता", "पढ़ता"],
  ["ぱん", "パン"],
  ["ネコ", "ねこ"],
  ["こーひー", "ｺｰﾋｰ"],
  ["مدرسه", "مدرسة"],
  ["مياة", "مياه"],
])("%s finds %s", (query, term) => {
  expect(searchTerms([term, "otro"], query)).toEqual([term]);
});

test.each([
  ["학교", ["ㅎ", "하", "학", "학ㄱ"]],
  ["하나", ["한"]],
  ["사과", ["삭", "사고"]],
  ["달걀", ["닭", "달갸"]],
  ["읽다", ["일", "읽ㄷ"]],
])("%s is found while it is being composed", (term, queries) => {
  for (const query of queries) expect(searchTerms([term, "otro"], query)).toEqual([term]);
});

test.each([
  ["かき", "かぎ"],
  ["はん", "パン"],
  ["하나", "한아름"],
  ["कम", "काम"],
  [".*", "gato"],
])("%s does not find %s", (query, term) => {
  expect(searchTerms([term], query)).toEqual([]);
});

test("año and ano are both found, as two words", () => {
  expect(searchTerms(["año", "ano"], "ano")).toEqual(["año", "ano"]);
});

test("an exact match comes first, then prefixes, then the rest", () => {
  expect(searchTerms(["girasol", "soldado", "sol"], "sol")).toEqual(["sol", "soldado", "girasol"]);
});

test.each(["at once", "mashang", "ma shang"])(
  "%s finds a word by translation or reading",
  (query) => {
    const word = { term: "马上", translation: "At once", reading: "mǎ shàng" };

    expect(searchWords([word], query)).toEqual([word]);
  },
);

test.each([
  [{}, ["chat", "perro", "gato"]],
  [{ box: 2 }, ["chat", "perro"]],
  [{ lang: "es" }, ["perro", "gato"]],
  [{ isStarredOnly: true }, ["chat", "gato"]],
  [{ box: 2, lang: "es", isStarredOnly: true }, []],
])("the filter %j lists %j, newest first", (filter, expected) => {
  const words = [
    { term: "gato", lang: "es", box: 1, starred: true, created_at: 1 },
    { term: "perro", lang: "es", box: 2, starred: false, created_at: 2 },
    { term: "chat", lang: "fr", box: 2, starred: true, created_at: 3 },
  ];

  expect(filterWords(words, { ...EMPTY_WORD_FILTER, ...filter }).map((word) => word.term)).toEqual(
    expected,
  );
});
