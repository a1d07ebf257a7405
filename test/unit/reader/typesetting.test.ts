import { describe, expect, test } from "vitest";

import { groupSpansByParagraph, splitParagraphs } from "@/core/reader/paragraphs";
import { createRubySegments } from "@/core/reader/ruby";
import {
  convertKoreanPunctuation,
  shouldIndent,
  splitByOrientation,
} from "@/core/reader/verticalText";
import { sliceRange } from "@/core/text/ranges";

describe("paragraphs", () => {
  test("verse keeps its lines within one paragraph", () => {
    const text = "Verde viento.\nVerdes ramas.\n\nEl barco.";
    const paragraphs = splitParagraphs(text).map((range) => sliceRange(text, range));
    expect(paragraphs).toEqual(["Verde viento.\nVerdes ramas.", "El barco."]);
  });

  test("punctuation around a blank line goes to its own paragraph", () => {
    const spans = [
      { start: 0, end: 1, text: "猫" },
      { start: 1, end: 5, text: "。\n\n「" },
      { start: 5, end: 6, text: "犬" },
    ];
    const paragraphs = groupSpansByParagraph("猫。\n\n「犬", spans);
    expect(paragraphs.map((paragraph) => paragraph.spans.map(({ text }) => text))).toEqual([
      ["猫", "。"],
      ["「", "犬"],
    ]);
  });
});

describe("ruby", () => {
  test.each([
    ["ja", "灯台", "とうだい", "灯台(とうだい)"],
    ["ja", "食べませんでした", "たべませんでした", "食(た)べませんでした"],
    ["ja", "女の子", "おんなのこ", "女(おんな)の子(こ)"],
    ["ja", "お茶", "おちゃ", "お茶(ちゃ)"],
    ["ja", "可愛い", "かわいい", "可愛(かわい)い"],
    ["ja", "消しゴム", "けしごむ", "消(け)しゴム"],
    ["ja", "人々", "ひとびと", "人々(ひとびと)"],
    ["ja", "思ふ", "おもう", "思ふ(おもう)"],
    ["zh", "图书馆", "tú shū guǎn", "图(tú)书(shū)馆(guǎn)"],
  ])("%s %s (%s) is set as %s", (lang, word, reading, expected) => {
    const notation = createRubySegments(word, reading, lang)
      .map(({ text, annotation }) => (annotation ? `${text}(${annotation})` : text))
      .join("");
    expect(notation).toBe(expected);
  });
});

describe("vertical text", () => {
  test.each([
    ["12月3日", { 12: "combined", 3: "combined" }],
    ["えっ!?", { "!?": "combined" }],
    ["2027年のNHK", { 2027: "upright", NHK: "upright" }],
    ["3.14とMP3とcoffee", {}],
  ])("in %s, the runs that stand upright are %j", (text, expected) => {
    const uprightRuns = splitByOrientation(text).filter((run) => run.orientation !== "mixed");
    const orientations = Object.fromEntries(uprightRuns.map((run) => [run.text, run.orientation]));
    expect(orientations).toEqual(expected);
  });

  test.each([
    ["“네, 맞아요.”", "『네、맞아요。』"],
    ["3.5와 1,000...", "3.5와 1,000..."],
  ])("Korean %s is punctuated as %s", (text, expected) => {
    expect(convertKoreanPunctuation(text)).toBe(expected);
  });

  test.each([
    ["猫が眠っています。", true],
    ["「おはよう。」", false],
    ["古池や\n蛙飛び込む", false],
  ])("%j is indented: %s", (paragraph, expected) => {
    expect(shouldIndent(paragraph)).toBe(expected);
  });
});
