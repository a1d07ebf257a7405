import { describe, expect, test } from "vitest";

import { MAX_EXAMPLE_LENGTH } from "@/core/records/word";
import { sliceRange } from "@/core/text/ranges";
import { encodeTokens } from "@/core/text/tokens";
import { describeSelection, getSelectionSteps } from "@/core/words/selection";

const CHINESE_SOURCE = {
  text: "他从马上下来。",
  lang: "zh",
  encodedTokens: ",1,tā|,1,cóng|,2,mǎ shàng|,2,xià lái",
};

function createSource(text, lang = "es") {
  return { text, lang, encodedTokens: null };
}

function findRange({ text }, selectedText) {
  const start = text.indexOf(selectedText);
  return { start, end: start + selectedText.length };
}

function describeText(source, selectedText) {
  return describeSelection(source, findRange(source, selectedText));
}

function getStepResults(source, selectedText) {
  const steps = getSelectionSteps(source, findRange(source, selectedText));
  return steps.map((step) => sliceRange(source.text, step.range));
}

describe("the saved term", () => {
  test("keeps its letter case, and has its sentence as the example", () => {
    const source = createSource("Es regnet. Der Hund schläft. Gut.", "de");

    expect(describeText(source, "Hund")).toEqual({
      term: "Hund",
      reading: null,
      example: "Der Hund schläft.",
    });
  });

  test("loses a soft hyphen", () => {
    expect(describeText(createSource("Zei\u00ADtung", "de"), "Zei\u00ADtung").term).toBe("Zeitung");
  });

  test.each([
    ["食べませんでした", "食べる", "たべませんでした", "たべる"],
    ["高くなかった", "高い", "たかくなかった", "たかい"],
    ["来ました", "来る", "きました", "くる"],
    ["出来ない", "出来る", "できない", "できる"],
  ])("for %s is the base form %s with its reading", (text, lemma, reading, expectedReading) => {
    const encodedTokens = encodeTokens([{ start: 0, end: text.length, lemma, reading }]);

    expect(describeText({ text, lang: "ja", encodedTokens }, text)).toMatchObject({
      term: lemma,
      reading: expectedReading,
    });
  });

  test("has the pinyin of only the selected characters", () => {
    expect(describeText(CHINESE_SOURCE, "从马").reading).toBe("cóng mǎ");
  });

  test("stays inside the example when the sentence is too long to store", () => {
    const filler = "palabra ".repeat(300);

    const { example } = describeText(createSource(`${filler}gato ${filler}`), "gato");

    expect(example).toMatch(/^(palabra )+gato( palabra)+$/);
    expect(example.length).toBeLessThanOrEqual(MAX_EXAMPLE_LENGTH);
  });
});

describe("a selection", () => {
  test("extends and shrinks by one word at either edge", () => {
    const source = createSource("Ya no levantaban la vista.");

    expect(getStepResults(source, "levantaban la")).toEqual([
      "no levantaban la",
      "la",
      "levantaban",
      "levantaban la vista",
    ]);
  });

  test("does not extend beyond its sentence", () => {
    expect(getStepResults(createSource("Llegó. Silencio. Se fue."), "Silencio")).toEqual([]);
  });

  test("shrinks by character inside a Chinese word", () => {
    expect(getStepResults(CHINESE_SOURCE, "马上")).toEqual(["从马上", "上", "马", "马上下来"]);
  });

  test("extends from a character back to its whole word", () => {
    expect(getStepResults(CHINESE_SOURCE, "马")).toEqual(["从马", "马上"]);
  });
});
