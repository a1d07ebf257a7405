import { describe, expect, test } from "vitest";

import { extractPage, extractPages, typesetLines } from "@/test/fixtures/typesetPdf";

describe("line-end hyphens", () => {
  test.each([
    ["a split word", "es", ["Fui a la biblio-", "teca."], "Fui a la biblioteca."],
    ["a capitalised compound", "de", ["Die Achse Nord-", "Süd."], "Die Achse Nord-Süd."],
    [
      "a suspended hyphen",
      "de",
      ["Hier ist der Ein-", "und Ausgang."],
      "Hier ist der Ein- und Ausgang.",
    ],
    ["a longer compound", "fr", ["Un arc-en-", "ciel."], "Un arc-en-ciel."],
    ["a productive compound", "ru", ["Там был кто-", "нибудь?"], "Там был кто-нибудь?"],
    ["a compound used elsewhere", "en", ["Drug-made or drug-", "made?"], "Drug-made or drug-made?"],
    ["soft hyphens", "de", ["Die Zei\u00ADtungs\u00AD-", "frau."], "Die Zeitungsfrau."],
  ])("resolves %s", async (_name, lang, lines, expected) => {
    expect(await extractPage(lang, typesetLines(lines))).toBe(expected);
  });

  test("completes a word that is split across two pages on the first", async () => {
    const pages = [typesetLines(["Fui a la biblio-"]), typesetLines(["teca, y leí un libro."])];

    expect(await extractPages("es", pages)).toEqual(["Fui a la biblioteca,", "y leí un libro."]);
  });
});

describe("paragraphs", () => {
  test.each([
    ["a wrapped sentence flows", ["con un amigo", "de la escuela."], "con un amigo de la escuela."],
    [
      "a full line that ends a sentence flows",
      ["Llovía mucho.", "Nadie salió."],
      "Llovía mucho. Nadie salió.",
    ],
    [
      "a gap starts a paragraph",
      ["Llovía en toda", "la gran ciudad.", "", "Nadie salió."],
      "Llovía en toda la gran ciudad.\n\nNadie salió.",
    ],
    [
      "an indent starts a paragraph",
      ["Llovía mucho.", "  Nadie salió", "de su casa."],
      "Llovía mucho.\n\nNadie salió de su casa.",
    ],
    [
      "a short last line ends a paragraph",
      ["Fin.", "Nadie salió de su casa."],
      "Fin.\n\nNadie salió de su casa.",
    ],
    [
      "a dialogue dash starts a paragraph",
      ["—¿Vienes hoy?", "—No, mañana."],
      "—¿Vienes hoy?\n\n—No, mañana.",
    ],
    ["a bullet starts a paragraph", ["• pan y sal", "• té y miel"], "• pan y sal\n\n• té y miel"],
    [
      "verse keeps its lines",
      ["La luna", "Sobre el agua del puerto"],
      "La luna\nSobre el agua del puerto",
    ],
    [
      "a table of contents keeps its lines",
      ["El faro.......3", "La llave......9"],
      "El faro … 3\nLa llave … 9",
    ],
  ])("%s", async (_name, lines, expected) => {
    expect(await extractPage("es", typesetLines(lines))).toBe(expected);
  });
});

describe("running headers", () => {
  const BODY_TEXTS = ["Inés bajaba cada mañana al muelle.", "El viejo del faro guardó silencio."];

  function extractWithMargins(getMarginRuns) {
    const pages = BODY_TEXTS.map((text, index) => [
      ...getMarginRuns(index),
      ...typesetLines([text]),
    ]);
    return extractPages("es", pages);
  }

  test.each([
    ["a repeated header", () => ({ text: "La llave del faro", y: 100 })],
    ["a page number", (index) => ({ text: `- ${index + 7} -`, y: 720 })],
    ["a numbered footer", (index) => ({ text: `Página ${index + 1} de 2`, y: 720 })],
    [
      "a changing header with a page number",
      (index) => ({ text: ["8 Muelle", "Faro 9"][index], y: 100 }),
    ],
  ])("removes %s", async (_name, getRun) => {
    expect(await extractWithMargins((index) => [{ x: 60, ...getRun(index) }])).toEqual(BODY_TEXTS);
  });

  test("removes the page number at the top of a blank page", async () => {
    const pages = [typesetLines(["El faro."]), [{ text: "ii", x: 60, y: 100 }]];

    expect(await extractPages("es", pages)).toEqual(["El faro.", ""]);
  });

  test("keeps numbered headings", async () => {
    const pageTexts = await extractWithMargins((index) => [
      { text: `Lección ${index + 1}`, x: 60, y: 100, size: 16 },
    ]);

    expect(pageTexts[1]).toBe(`Lección 2\n\n${BODY_TEXTS[1]}`);
  });

  test("keeps the only line of a page", async () => {
    const pages = ["Hoja 1", "Hoja 2"].map((text) => typesetLines([text], { y: 60 }));

    expect(await extractPages("es", pages)).toEqual(["Hoja 1", "Hoja 2"]);
  });
});
