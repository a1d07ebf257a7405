import { describe, expect, test } from "vitest";

import {
  extractPage,
  typesetLines,
  typesetRightToLeft,
  typesetVertically,
} from "@/test/fixtures/typesetPdf";

describe("columns", () => {
  const left = typesetLines(["Cada mañana bajaba", "al muelle con un", "cuaderno bajo el"]);
  const right = typesetLines(["brazo y miraba los", "barcos que volvían", "despacio del mar."], {
    x: 200,
  });
  const expected =
    "Cada mañana bajaba al muelle con un cuaderno bajo el brazo y miraba los barcos que volvían despacio del mar.";

  test.each([
    ["one after the other", [...left, ...right]],
    ["right before left", [...right, ...left]],
    ["row by row", left.flatMap((run, index) => [run, right[index]])],
  ])("orders columns that are drawn %s", async (_name, runs) => {
    expect(await extractPage("es", runs)).toBe(expected);
  });

  test("puts a title that spans the columns first, although it is drawn last", async () => {
    const title = { text: "La llave del faro", x: 100, y: 170, size: 16 };

    expect(await extractPage("es", [...left, ...right, title])).toBe(
      `${title.text}\n\n${expected}`,
    );
  });

  test("moves the footnote of the first column after the second", async () => {
    const footnote = { text: "Un puerto.", x: 60, y: 400, size: 7 };

    expect(await extractPage("es", [...left, footnote, ...right])).toBe(
      `${expected}\n\nUn puerto.`,
    );
  });

  test("reads a table by rows", async () => {
    const phrases = typesetLines([
      "¿Dónde está el faro?",
      "Quiero ver el barco.",
      "Vamos a la escuela.",
    ]);
    const meanings = typesetLines(
      ["Where is the tower?", "I want to see it.", "We go to the school."],
      { x: 220 },
    );

    const text = await extractPage(
      "es",
      phrases.flatMap((run, index) => [run, meanings[index]]),
    );

    expect(text).toContain("¿Dónde está el faro? Where is the tower?\nQuiero");
  });

  test("reads the right column of Arabic first", async () => {
    const first = typesetRightToLeft(["ذهب الولد الصغير", "إلى المدرسة مع"]);
    const second = typesetRightToLeft(["صديقه في الصباح", "الباكر كل يوم."], { right: 400 });

    expect(await extractPage("ar", [...second, ...first])).toBe(
      "ذهب الولد الصغير إلى المدرسة مع صديقه في الصباح الباكر كل يوم.",
    );
  });
});

describe("vertical text", () => {
  const upperTier = typesetVertically(["毎朝、少女はノートを", "抱えて港へ下りて行き"]);

  test("reads lines from right to left", async () => {
    expect(await extractPage("ja", upperTier)).toBe("毎朝、少女はノートを抱えて港へ下りて行き");
  });

  test("reads tiers from top to bottom", async () => {
    const lowerTier = typesetVertically(["帰らない船の名前を一", "つずつ書いていた。"], { y: 330 });

    expect(await extractPage("ja", [...lowerTier, ...upperTier])).toBe(
      "毎朝、少女はノートを抱えて港へ下りて行き帰らない船の名前を一つずつ書いていた。",
    );
  });

  test("keeps a horizontal title in its own direction", async () => {
    const title = { text: "灯台の鍵", x: 460, y: 170, size: 14 };

    expect(await extractPage("ja", [...upperTier, title])).toMatch(/^灯台の鍵\n\n毎朝、/);
  });
});

describe("rotated text", () => {
  test("reads a page that is drawn sideways", async () => {
    const runs = ["con un amigo", "de la escuela."].map((text, index) => ({
      text,
      x: 200 + 13 * index,
      y: 600,
      angle: 90,
    }));

    expect(await extractPage("es", runs)).toBe("con un amigo de la escuela.");
  });

  test("drops a diagonal watermark", async () => {
    const watermark = { text: "COPIA", x: 60, y: 220, size: 40, angle: 45 };

    expect(await extractPage("es", [watermark, ...typesetLines(["Llovía mucho."])])).toBe(
      "Llovía mucho.",
    );
  });
});

test("drops text outside the page", async () => {
  const croppedRun = { text: "Otra página.", x: 700, y: 200 };

  expect(await extractPage("es", [croppedRun, ...typesetLines(["Hola."])])).toBe("Hola.");
});
