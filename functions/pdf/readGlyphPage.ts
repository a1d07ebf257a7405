import type { Methods, WrappedPdfiumModule } from "@embedpdf/pdfium";

import type { PdfiumDocument } from "./pdfium";
import { mergeClusters } from "../../core/pdf/layout/clusters";
import type { Box, Glyph, GlyphPage } from "../../core/pdf/layout/types";

/** Fits the largest output parameter, an FS_MATRIX of six floats. */
const OUTPUT_BYTE_COUNT = 24;

/** PDFium reports a hyphen at the end of a line as this code point. */
const LINE_END_HYPHEN_CODE = 2;
const MAX_CODE_POINT = 0x10ffff;

/** Reads an FS_RECTF, whose y axis points up. */
function readBox({ pdfium }: WrappedPdfiumModule, pointer: number): Box {
  const floats = pdfium.HEAPF32;
  const index = pointer / floats.BYTES_PER_ELEMENT;
  return {
    left: floats[index],
    top: -floats[index + 1],
    right: floats[index + 2],
    bottom: -floats[index + 3],
  };
}

function decodeCharacter(codePoint: number): string {
  if (codePoint === LINE_END_HYPHEN_CODE) return "-";
  if (codePoint < 0 || codePoint > MAX_CODE_POINT) return "\uFFFD";
  return String.fromCodePoint(codePoint).trim() || " ";
}

function readCharacter(
  library: WrappedPdfiumModule,
  textPage: number,
  index: number,
  output: number,
): Glyph {
  const { pdfium } = library;
  // The wrapped functions convert their arguments, which takes far longer than these calls do.
  const wasm = pdfium.wasmExports as typeof pdfium.wasmExports & Methods;

  wasm.FPDFText_GetLooseCharBox(textPage, index, output);
  const { left, right, top, bottom } = readBox(library, output);

  wasm.FPDFText_GetCharOrigin(textPage, index, output, output + 8);
  const originX = pdfium.HEAPF64[output / 8];
  const baseline = -pdfium.HEAPF64[output / 8 + 1];

  wasm.FPDFText_GetMatrix(textPage, index, output);
  const a = pdfium.HEAPF32[output / 4];
  const b = pdfium.HEAPF32[output / 4 + 1];
  const c = pdfium.HEAPF32[output / 4 + 2];
  const d = pdfium.HEAPF32[output / 4 + 3];
  const verticalScale = Math.abs(a * d - b * c) / Math.sqrt(a * a + b * b);

  return {
    text: decodeCharacter(wasm.FPDFText_GetUnicode(textPage, index)),
    left,
    right,
    top,
    bottom,
    originX,
    baseline,
    fontSize: Math.abs(wasm.FPDFText_GetFontSize(textPage, index)) * verticalScale,
    angle: (360 - Math.round((Math.atan2(b, a) * 180) / Math.PI)) % 360,
    followsInferredSpace: false,
  };
}

/** A page that PDFium cannot load has no glyphs. */
export function readGlyphPage({ library, handle }: PdfiumDocument, pageIndex: number): GlyphPage {
  const page = library.FPDF_LoadPage(handle, pageIndex);
  if (!page) return { glyphs: [], bounds: { left: 0, right: 0, top: 0, bottom: 0 } };

  const textPage = library.FPDFText_LoadPage(page);
  const output = library.pdfium.wasmExports.malloc(OUTPUT_BYTE_COUNT);
  library.FPDF_GetPageBoundingBox(page, output);
  const bounds = readBox(library, output);
  const characters = Array.from({ length: library.FPDFText_CountChars(textPage) }, (_, index) =>
    readCharacter(library, textPage, index, output),
  );

  library.pdfium.wasmExports.free(output);
  library.FPDFText_ClosePage(textPage);
  library.FPDF_ClosePage(page);
  return { glyphs: mergeClusters(characters), bounds };
}
