import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { normalizePastedText } from "@/core/library/normalizePastedText";
import { suggestTitle, textImportSchema } from "@/core/library/textImportSchema";

const PARAGRAPHS = [
  "Cada mañana, antes de que saliera el sol, la niña bajaba al muelle con un cuaderno bajo el brazo y se sentaba a mirar los barcos que volvían despacio del mar abierto con las redes llenas.",
  "El viejo guardó silencio durante un rato largo y después sacó del bolsillo una llave oxidada que dejó sobre la página abierta como quien deja una pregunta sin responder.",
];
const CLEAN_TEXT = PARAGRAPHS.join("\n\n");

function wrapText(text, width) {
  return text.replace(new RegExp(`(?![^\\n]{1,${width}}$)([^\\n]{1,${width}}) `, "gm"), "$1\n");
}

describe("normalizePastedText", () => {
  test.each([
    ["CRLF line ends", CLEAN_TEXT.replaceAll("\n", "\r\n")],
    ["a byte order mark", `\uFEFF${CLEAN_TEXT}`],
    ["runs of blank lines", `\n\n${PARAGRAPHS.join("\n \n\t\n\n")}\n\n`],
    ["stray spaces", `  ${CLEAN_TEXT.replaceAll(", ", ",   ")} `],
    ["one paragraph per line", PARAGRAPHS.join("\n")],
    ["soft hyphens", CLEAN_TEXT.replace("cuaderno", "cua\u00ADder\u00ADno")],
    ["direction marks", `\u202B${PARAGRAPHS.join("\u202C\n\u200F\n")}`],
    ["image placeholders", `\uFFFC\n${CLEAN_TEXT}`],
    ["runs of no-break spaces", CLEAN_TEXT.replaceAll(", ", ",\u00A0 ")],
    ["indents in place of blank lines", wrapText(CLEAN_TEXT, 100).replace("\n\n", "\n    ")],
    ["decomposed accents", CLEAN_TEXT.normalize("NFD")],
  ])("text with %s reads like clean text", (_description, pastedText) => {
    expect(normalizePastedText(pastedText)).toBe(CLEAN_TEXT);
  });

  test("prose wrapped at any usual width is unwrapped", () => {
    fc.assert(
      fc.property(fc.integer({ min: 34, max: 120 }), (width) => {
        expect(normalizePastedText(wrapText(CLEAN_TEXT, width))).toBe(CLEAN_TEXT);
      }),
    );
  });

  test.each([
    ["Pasamos toda la tarde del domingo en la biblio-\nteca del barrio.", "biblioteca del"],
    ["Pasamos toda la tarde del domingo en la biblio\u00AD\nteca del barrio.", "biblioteca del"],
    ["Wir fuhren den ganzen Tag auf der neuen Nord-\nSüd-Strecke nach Hause.", "Nord-Süd-Strecke"],
    ["毎朝、日が昇る前に、少女はノートを抱えて図書\n館へ歩いていった。", "図書館"],
  ])("a word split by a wrap is joined in %j", (pastedText, expectedText) => {
    expect(normalizePastedText(pastedText)).toContain(expectedText);
  });

  test.each([
    ["en", "We spent the whole afternoon reading a well-\nknown story aloud.", "well-known"],
    ["es", "Pasamos toda la tarde leyendo las páginas 10-\n20 del libro nuevo.", "10-20"],
  ])("a hyphen that belongs to %s text survives a wrap", (lang, pastedText, expectedText) => {
    expect(normalizePastedText(pastedText, lang)).toContain(expectedText);
  });

  test.each([
    ["short verse", "La luz del faro\nse duerme en el agua\ny nadie la llama"],
    [
      "capitalized verse",
      "The harbour lights are burning low and blue\nAnd all the boats have turned their heads for home\nWhile I sit waiting on the wall for you",
    ],
    [
      "punctuated verse",
      "Sobre el agua dormida va la barca sola,\nsin remos y sin velas, buscando la orilla;\nla luna la acompaña.",
    ],
    [
      "dialogue with dashes",
      "—¿Qué escribes tanto? —le preguntó un día el viejo del faro.\n—Los nombres de los barcos que no vuelven —dijo ella.",
    ],
    [
      "dialogue with speakers",
      "Anna: Guten Morgen, ich hätte gern zwei Brötchen und ein Brot.\nBäcker: Sehr gern, darf es sonst noch etwas sein?",
    ],
    ["a list", "- dos kilos de tomates bien maduros para la salsa\n- una docena de huevos"],
  ])("%s keeps its lines", (_description, pastedText) => {
    expect(normalizePastedText(pastedText)).toBe(pastedText);
  });
});

test.each([
  ["\uFEFF\r\n# La llave del faro\r\n\r\nCada mañana…", "La llave del faro"],
  ["* * *\n\nEl faro\n\nCada mañana…", "El faro"],
  [CLEAN_TEXT, "Cada mañana"],
  [PARAGRAPHS[1], "El viejo guardó silencio durante un rato largo…"],
])("suggestTitle case %#", (text, expectedTitle) => {
  expect(suggestTitle(text)).toBe(expectedTitle);
});

test.each([
  ["100,000 characters", "a".repeat(100_000), true],
  ["100,000 characters with an emoji and a CRLF", `${"a".repeat(99_997)}😀\r\nb`, true],
  ["100,001 characters", "a".repeat(100_001), false],
  ["only whitespace", " \n\t", false],
])("the import form given %s", (_description, text, isAccepted) => {
  expect(textImportSchema.safeParse({ title: "", text }).success).toBe(isAccepted);
});
