import { describe, expect, test } from "vitest";

import {
  extractPage,
  typesetLines,
  typesetRightToLeft,
  typesetVertically,
} from "@/test/fixtures/typesetPdf";

describe("characters and spaces", () => {
  test.each([
    ["expands ligatures", "es", ["la oﬁcina"], "la oficina"],
    ["replaces Kangxi radicals", "ja", ["⽇本⼈"], "日本人"],
    ["removes spaces between Han characters", "zh", ["图 书", "馆"], "图书馆"],
    ["keeps a space in Korean", "ko", ["나는 학생"], "나는 학생"],
    ["keeps the space at a wrap between Korean words", "ko", ["나는", "학생"], "나는 학생"],
    ["joins a wrapped Korean word", "ko", ["나는 도서", "관에 간다."], "나는 도서관에 간다."],
    [
      "joins a Korean quotative ending",
      "ko",
      ["나는 도서", "관에 가지 않는", "다고 했다."],
      "나는 도서관에 가지 않는다고 했다.",
    ],
    [
      "joins a Korean particle after a bracket",
      "ko",
      ["도서관(2층)", "에 간다."],
      "도서관(2층)에 간다.",
    ],
    ["keeps Devanagari clusters whole", "hi", [["य", "ह", " ", "कि", "ता", "ब"]], "यह किताब"],
    ["moves a vowel sign drawn before its consonant", "hi", ["यह िकताब"], "यह किताब"],
  ])("%s", async (_name, lang, lines, expected) => {
    expect(await extractPage(lang, typesetLines(lines))).toBe(expected);
  });

  test("infers a space from a narrow gap", async () => {
    const runs = [
      { text: "in", x: 60, y: 200 },
      { text: "his", x: 73.8, y: 200 },
    ];

    expect(await extractPage("en", runs)).toBe("in his");
  });

  test("combines an accent that is drawn over its letter", async () => {
    const runs = [
      { text: "f¨", x: 60, y: 200 },
      { text: "ur", x: 66.1, y: 200 },
    ];

    expect(await extractPage("de", runs)).toBe("für");
  });

  test("keeps a footnote's number out of its word", async () => {
    const marker = { text: "2", x: 102, y: 196, size: 7 };

    expect(await extractPage("es", [...typesetLines(["El faro"]), marker])).toBe("El faro²");
  });
});

describe("readings", () => {
  test.each([
    ["furigana", "ja", "図書館で勉強します。", "としょかん"],
    ["pinyin", "zh", "图书馆很大。", "túshūguǎn"],
  ])("drops %s above a line", async (_name, lang, text, reading) => {
    const runs = [{ text: reading, x: 60, y: 190, size: 5 }, ...typesetLines([text])];

    expect(await extractPage(lang, runs)).toBe(text);
  });

  test("drops furigana beside a vertical line", async () => {
    const furigana = typesetVertically(["としょかん"], { x: 510, y: 197, size: 5 });

    expect(
      await extractPage("ja", [...typesetVertically(["図書館で勉強します。"]), ...furigana]),
    ).toBe("図書館で勉強します。");
  });

  test("keeps small kana that are not a reading", async () => {
    const runs = [...typesetLines(["図書館"]), { text: "おわり", x: 60, y: 240, size: 5 }];

    expect(await extractPage("ja", runs)).toBe("図書館\n\nおわり");
  });
});

describe("Arabic", () => {
  test.each([
    ["a lam-alef ligature", [..."الس", "لا", ..."م عليكم"], "السلام عليكم"],
    ["another ligature", [..."ذهب إلى ا", "لم", ..."درسة"], "ذهب إلى المدرسة"],
    ["vowel marks", ["كَ", "تَ", "بَ", ..." الولد"], "كَتَبَ الولد"],
    ["a number", "عندي 52 كتابا", "عندي 25 كتابا"],
    ["a Latin word", "أحب لغة avaJ كثيرا", "أحب لغة Java كثيرا"],
    ["brackets", "كتاب )جديد( هنا", "كتاب (جديد) هنا"],
  ])("restores the order of %s", async (_name, glyphs, expected) => {
    expect(await extractPage("ar", typesetRightToLeft([glyphs]))).toBe(expected);
  });
});
