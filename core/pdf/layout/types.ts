/** In points, with `y` growing downward. */
export type Box = { left: number; right: number; top: number; bottom: number };

/** One drawn glyph. The `text` of a ligature or a syllable cluster has several characters. */
export type Glyph = Box & {
  text: string;
  originX: number;
  baseline: number;
  fontSize: number;
  /** Clockwise, in whole degrees from 0 to 359. */
  angle: number;
  /** Whether PDFium inferred a space before this glyph. Spaces that the file draws are glyphs. */
  followsInferredSpace: boolean;
};

/** The glyphs of a page, in drawing order. */
export type GlyphPage = { glyphs: Glyph[]; bounds: Box };

/** Consecutive glyphs on one baseline with no wide gap: a line of a column, or a table cell. */
export type Fragment = Box & { glyphs: Glyph[]; baseline: number; fontSize: number };

/**
 * A line in reading coordinates: in every writing direction, its text runs from `left` to `right`
 * and the next line has a larger `baseline`.
 */
export type Line = {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  hasTrailingSpace: boolean;
  isTableRow: boolean;
  /** The distances of the line's upper and lower edge from the top of the printed page. */
  pageTop: number;
  pageBottom: number;
};

/** The lines of a page, in reading order. */
export type PageLayout = { lines: Line[]; height: number };
