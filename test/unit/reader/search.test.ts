import { describe, expect, test } from "vitest";

import { buildSearchIndex, findMatches, locateMatch } from "@/core/reader/search";
import { createMatchSnippet, createPageSnippet } from "@/core/reader/snippets";
import { sliceRange } from "@/core/text/ranges";

function searchPages(pages, query) {
  return findMatches(buildSearchIndex(pages), query).map(locateMatch);
}

describe("search", () => {
  test.each([
    ["arbol", "El Árbol y el árbol.", ["Árbol", "árbol"]],
    [" faro ", "Un faro.", ["faro"]],
    ["cafe", "Un cafe\u0301… y otro café.", ["cafe\u0301", "café"]],
    ["strasse", "Die große Straße endet.", ["Straße"]],
    ["can't", "We can’t stay.", ["can’t"]],
    ["verde viento", "Verde\nviento.\n\nVerdes ramas.", ["Verde\nviento"]],
    ["الولد", "كَتَبَ الوَلَدُ، ثم نام", ["الوَلَدُ"]],
    ["猫", "😀白い猫と黒い猫", ["猫", "猫"]],
    ["a.*", "casa (a.*)", ["a.*"]],
    ["  ", "Un faro.", []],
  ])("%j in %j finds %j", (query, text, expected) => {
    const matches = searchPages([{ page_no: 1, text }], query);
    expect(matches.map(({ range }) => sliceRange(text, range))).toEqual(expected);
  });

  test("matches are in page order", () => {
    const pages = [10, 2, 7].map((page_no) => ({ page_no, text: "luz" }));
    expect(searchPages(pages, "luz").map(({ pageNumber }) => pageNumber)).toEqual([2, 7, 10]);
  });
});

describe("snippets", () => {
  test("a match's context starts at a whole word", () => {
    const text = "Los pescadores miraban el faro.\n\nLlovía.";
    expect(createMatchSnippet(text, { start: 26, end: 30 })).toEqual({
      before: "…miraban el ",
      match: "faro",
      after: ". Llovía.",
    });
  });

  test("a long page is truncated between characters", () => {
    expect(createPageSnippet(`a${"😀".repeat(200)}`)).toMatch(/^a😀+…$/u);
  });
});
