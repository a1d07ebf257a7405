import { getBoundingBox, rotateBox } from "./boxes";
import type { Glyph, GlyphPage } from "./types";
import { getAdjacentPairs, getMatchRatio, groupConsecutive } from "../../arrays";
import { HANGUL_SYLLABLE, UNSPACED_CHARACTER } from "../../writingSystems";

/** The OCR layer of a scan is slightly skewed. */
const MAX_SKEW_DEGREES = 10;

/** In ems. A narrower horizontal run, such as "12", stands in one cell of a vertical line. */
const MIN_HORIZONTAL_RUN_WIDTH = 1.8;

export function hasAngle(glyph: Glyph, angle: number): boolean {
  const difference = Math.abs(glyph.angle - angle);
  return Math.min(difference, 360 - difference) <= MAX_SKEW_DEGREES;
}

function rotateGlyph(glyph: Glyph): Glyph {
  return {
    ...glyph,
    ...rotateBox(glyph),
    originX: glyph.baseline,
    baseline: -glyph.originX,
    angle: (glyph.angle + 270) % 360,
  };
}

/** Rotates a page that is drawn sideways or upside down. */
export function rotateUpright(page: GlyphPage): GlyphPage {
  const isRotated = [90, 180, 270].some(
    (angle) => getMatchRatio(page.glyphs, (glyph) => hasAngle(glyph, angle)) > 0.7,
  );
  if (!isRotated) return page;
  return rotateUpright({ glyphs: page.glyphs.map(rotateGlyph), bounds: rotateBox(page.bounds) });
}

function isDirectlyBelow(previous: Glyph, glyph: Glyph): boolean {
  const step = (glyph.baseline - previous.baseline) / glyph.fontSize;
  const drift = Math.abs(glyph.originX - previous.originX) / glyph.fontSize;
  return drift < 0.2 && step > 0.4 && step < 1.6;
}

function isDirectlyRight(previous: Glyph, glyph: Glyph): boolean {
  const gap = Math.abs(glyph.left - previous.right) / glyph.fontSize;
  const drift = Math.abs(glyph.baseline - previous.baseline) / glyph.fontSize;
  return drift < 0.05 && gap < 0.4 && glyph.fontSize === previous.fontSize;
}

export function isVerticalText(glyphs: Glyph[]): boolean {
  const eastAsianGlyphs = glyphs.filter(
    ({ text }) => UNSPACED_CHARACTER.test(text) || HANGUL_SYLLABLE.test(text),
  );
  return (
    eastAsianGlyphs.length > glyphs.length / 5 &&
    getMatchRatio(getAdjacentPairs(eastAsianGlyphs), (pair) => isDirectlyBelow(...pair)) > 0.5
  );
}

/** Finds the headers and captions that run horizontally on a page of vertical text. */
export function findHorizontalGlyphs(glyphs: Glyph[]): Set<Glyph> {
  const runs = groupConsecutive(glyphs, isDirectlyRight).filter((run) => {
    const { left, right } = getBoundingBox(run);
    return run.length > 1 && right - left > MIN_HORIZONTAL_RUN_WIDTH * run[0].fontSize;
  });
  return new Set(runs.flat());
}

/** Maps a glyph of vertical text to the coordinates of horizontal text. */
export function transposeVerticalGlyph(glyph: Glyph): Glyph {
  const box = rotateBox(glyph);
  // Fonts disagree on the origin of a vertical glyph, but all are centred on their line.
  return { ...glyph, ...box, originX: box.left, baseline: (box.top + box.bottom) / 2 };
}
