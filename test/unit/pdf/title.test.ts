import { expect, test } from "vitest";

import { choosePdfTitle } from "@/core/pdf/title";
import { MAX_TITLE_LENGTH } from "@/core/records/library";

test("prefers the title in the metadata", () => {
  expect(choosePdfTitle(" La llave\r\ndel faro\0", "scan01.pdf")).toBe("La llave del faro");
});

test.each([
  "",
  "Untitled-1",
  "Sin título",
  "Microsoft Word - Documento1",
  "tesis.tex",
  "C:\\Users\\ines\\cuento",
  "about:blank",
  "9788437604947",
])("uses the file name instead of the metadata title %j", (metadataTitle) => {
  expect(choosePdfTitle(metadataTitle, "Mis_cuentos.PDF")).toBe("Mis cuentos");
});

test("has a title for a file without a name", () => {
  expect(choosePdfTitle("", ".pdf")).toBe("Untitled PDF");
});

test("truncates a long title", () => {
  expect(choosePdfTitle("z".repeat(999), "")).toHaveLength(MAX_TITLE_LENGTH);
});
