import Papa from "papaparse";
import { expect, test } from "vitest";

import { formatAnkiCsv, formatSpreadsheetCsv } from "@/core/words/wordsCsv";

const WORD = {
  lang: "es",
  term: "árbol",
  translation: "tree, mast",
  reading: null,
  example: 'Dijo "árbol".\nY calló.',
  box: 2,
  score: 25,
};

test("a spreadsheet gets a header row and each word's text unchanged", () => {
  expect(Papa.parse(formatSpreadsheetCsv([WORD])).data).toEqual([
    ["Term", "Translation", "Reading", "Example", "Language", "Box", "Score"],
    ["árbol", "tree, mast", "", WORD.example, "Spanish", "2", "25"],
  ]);
});

test("a spreadsheet is told that the file is UTF-8", () => {
  expect(formatSpreadsheetCsv([WORD])).toMatch(/^\uFEFF/);
});

test.each(["=1+1", "+1", "-ito", "@casa", "=1+\n1"])("%j stays text", (term) => {
  const [, [termCell]] = Papa.parse(formatSpreadsheetCsv([{ ...WORD, term }])).data;

  expect(termCell).toBe(`'${term}`);
});

test("Anki is told the separator and the field names", () => {
  expect(formatAnkiCsv([WORD])).toMatch(/^#separator:Comma\r\n#html:false\r\n#columns:Front,Back,/);
});

test("Anki gets one note per word, also for a term that starts like a comment", () => {
  const csv = formatAnkiCsv([{ ...WORD, term: "#árbol" }]);

  expect(Papa.parse(csv, { comments: "#" }).data).toEqual([
    ["#árbol", "tree, mast", "", WORD.example, "Spanish"],
  ]);
});
