import Papa from "papaparse";

import { LANGUAGES } from "@/core/languages";
import type { Word } from "@/core/records/types";

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

// Anki maps columns to note fields by name, and would import a plain header row as a note.
const ANKI_HEADER_LINES = [
  "#separator:Comma",
  "#html:false",
  "#columns:Front,Back,Reading,Example,Tags",
  "#tags column:5",
];
const SPREADSHEET_HEADER = [
  "Term",
  "Translation",
  "Reading",
  "Example",
  "Language",
  "Box",
  "Score",
];

function formatRows(rows: unknown[][]): string {
  // Quoting also keeps Anki from reading a term that starts with # as a comment.
  const shouldQuote = (value: unknown): boolean => typeof value === "string";
  return Papa.unparse(rows, { quotes: shouldQuote, escapeFormulae: FORMULA_START });
}

function getTextCells({ term, translation, reading, example, lang }: Word): (string | null)[] {
  return [term, translation, reading, example, LANGUAGES[lang].name];
}

export function formatAnkiCsv(words: Word[]): string {
  return [...ANKI_HEADER_LINES, formatRows(words.map(getTextCells))].join("\r\n");
}

export function formatSpreadsheetCsv(words: Word[]): string {
  const rows = words.map((word) => [...getTextCells(word), word.box, word.score]);
  return BYTE_ORDER_MARK + formatRows([SPREADSHEET_HEADER, ...rows]);
}
