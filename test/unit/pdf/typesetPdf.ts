import { PDFDocument } from "pdf-lib";

import { extractPdfPages } from "@/functions/pdf/extractPdfPages";

const PAGE_WIDTH = 600;
const PAGE_HEIGHT = 800;
const FIRST_CODE = 65;
const WIDE_CHARACTER = /[\u2E80-\uD7A3\uFF01-\uFF60]/;

function getAdvance(glyph) {
  return WIDE_CHARACTER.test(glyph) ? 1 : 0.6;
}

function formatCode(index) {
  return `<${(FIRST_CODE + index).toString(16)}>`;
}

/** Maps Courier's codes to `glyphs`, so that any script can be drawn without a font file. */
function createFont(context, glyphs) {
  const mappings = glyphs.map(
    (glyph, index) =>
      `${formatCode(index)} <${Buffer.from(glyph, "utf16le").swap16().toString("hex")}>`,
  );
  const cMap = `${glyphs.length} beginbfchar ${mappings.join(" ")} endbfchar`;
  return context.obj({
    Type: "Font",
    Subtype: "Type1",
    BaseFont: "Courier",
    FirstChar: FIRST_CODE,
    Widths: glyphs.map((glyph) => 1000 * getAdvance(glyph)),
    ToUnicode: context.register(context.stream(cMap)),
  });
}

/** `text` is a string, or an array with the text of each glyph. `y` grows downward. */
function drawRun(page, { text, x, y, size = 10, angle = 0 }) {
  const { context } = page.doc;
  const glyphs = [...new Set(text)];
  const font = page.node.newFontDictionary("Font", context.register(createFont(context, glyphs)));
  const codes = [...text].map((glyph) => formatCode(glyphs.indexOf(glyph)));
  const [cos, sin] = [Math.cos, Math.sin].map((fn) => fn((angle * Math.PI) / 180).toFixed(3));
  const matrix = `${cos} ${sin} ${-sin} ${cos} ${x} ${PAGE_HEIGHT - y}`;
  const operators = `BT ${font} ${size} Tf ${matrix} Tm [${codes.join("")}] TJ ET`;
  page.node.addContentStream(context.register(context.stream(operators)));
}

/** Returns a PDF with one page for each array of runs. */
export async function createTypesetPdf(pages) {
  const document = await PDFDocument.create();
  for (const runs of pages) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    runs.forEach((run) => drawRun(page, run));
  }
  return document.save();
}

export async function extractPages(lang, pages) {
  return extractPdfPages(await createTypesetPdf(pages), lang);
}

export async function extractPage(lang, runs) {
  return (await extractPages(lang, [runs]))[0];
}

/** Returns one run for each line. An empty line only leaves its space. */
export function typesetLines(lines, { x = 60, y = 200, size = 10 } = {}) {
  return lines
    .map((text, index) => ({ text, x, y: y + index * 1.3 * size, size }))
    .filter(({ text }) => text.length > 0);
}

/** Returns one run for each character, in lines that run downward and follow leftward. */
export function typesetVertically(lines, { x = 500, y = 200, size = 10 } = {}) {
  return lines.flatMap((line, lineIndex) =>
    [...line].map((text, index) => ({
      text,
      x: x - lineIndex * 1.8 * size,
      y: y + index * size,
      size,
    })),
  );
}

/** Takes glyphs in logical order, and draws them from left to right as producers do. */
export function typesetRightToLeft(lines, { right = 540, y = 200 } = {}) {
  return typesetLines(lines, { y }).map((run) => ({
    ...run,
    text: [...run.text].reverse(),
    x: right - run.text.length * 6,
  }));
}
