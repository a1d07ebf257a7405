import fc from "fast-check";
import { expect, test } from "vitest";

import { prepareSpans } from "@/core/text/spans";
import { getTokens } from "@/core/text/tokens";

import { languageArbitrary, textArbitrary } from "./arbitraries";

function getSpans(text, lang, layers = {}) {
  return prepareSpans({
    text,
    lang,
    range: { start: 0, end: text.length },
    tokens: getTokens(text, lang, null),
    marks: [],
    selectedRange: null,
    highlights: [],
    ...layers,
  });
}

test("a saved phrase is marked across its spaces, and its words stay tappable", () => {
  const spans = getSpans("la vista.", "es", { marks: [{ start: 0, end: 8, box: 2 }] });

  expect(spans).toMatchObject([
    { text: "la", isWord: true, box: 2 },
    { text: " ", isWord: false, box: 2 },
    { text: "vista", isWord: true, box: 2 },
    { text: ".", isWord: false, box: undefined },
  ]);
});

test("a removed word precedes its replacement and cannot be tapped", () => {
  const highlights = [
    { kind: "removed", start: 0, end: 0, text: "voy" },
    { kind: "added", start: 0, end: 3 },
  ];

  expect(getSpans("fui", "es", { highlights })).toMatchObject([
    { text: "voy", isWord: false, highlight: "removed" },
    { text: " " },
    { text: "fui", isWord: true, highlight: "added" },
  ]);
});

test("a selection inside a Chinese word divides its pinyin", () => {
  const tokens = [{ start: 0, end: 2, reading: "mǎ shàng" }];

  expect(getSpans("马上", "zh", { tokens, selectedRange: { start: 0, end: 1 } })).toMatchObject([
    { text: "马", reading: "mǎ", isSelected: true },
    { text: "上", reading: "shàng", isSelected: false },
  ]);
});

test("the spans of a range spell it unchanged, whatever is selected", () => {
  const offsetsArbitrary = fc.tuple(fc.nat(60), fc.nat(60));
  fc.assert(
    fc.property(
      textArbitrary,
      languageArbitrary,
      offsetsArbitrary,
      offsetsArbitrary,
      (text, lang, ...offsetPairs) => {
        const [range, selectedRange] = offsetPairs.map((offsets) => ({
          start: Math.min(...offsets, text.length),
          end: Math.min(Math.max(...offsets), text.length),
        }));
        const spans = getSpans(text, lang, { range, selectedRange });
        expect(spans.map((span) => span.text).join("")).toBe(text.slice(range.start, range.end));
      },
    ),
  );
});
