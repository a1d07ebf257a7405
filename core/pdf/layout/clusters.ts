import { groupConsecutive } from "../arrays";
import { RIGHT_TO_LEFT_LETTER } from "../scripts";
import { getBoundingBox } from "./boxes";
import { isSpace } from "./fragments";
import type { Glyph } from "./types";

/** An alef never joins the next letter, so this can only be the lam-alef ligature reversed. */
const REVERSED_LAM_ALEF = /^[اأإآ]ل$/;

/** PDFium inserts spaces and line breaks of its own, which have no extent. */
function isInferredSpace(character: Glyph): boolean {
  return (
    isSpace(character) && character.left === character.right && character.top === character.bottom
  );
}

function sharesOrigin(first: Glyph, second: Glyph): boolean {
  return first.originX === second.originX && first.baseline === second.baseline;
}

function getClusterText(cluster: Glyph[]): string {
  const texts = cluster.map((character) => character.text);
  const text = texts.join("");
  // PDFium reverses right-to-left text by character, and with it the letters of each ligature.
  // Those share one box, unlike the letters of an ActualText span, which it leaves in order.
  const isLigature = cluster.every(
    ({ left, right }) => left === cluster[0].left && right === cluster[0].right,
  );
  const isReversed =
    REVERSED_LAM_ALEF.test(text) ||
    (isLigature && RIGHT_TO_LEFT_LETTER.test(text) && !/^ل[اأإآ]$/.test(text));
  return (isReversed ? texts.reverse().join("") : text).trim() || " ";
}

/** Merges PDFium's characters into glyphs: those of a ligature or a syllable share one origin. */
export function mergeClusters(characters: Glyph[]): Glyph[] {
  const drawnCharacters = characters
    .map((character, index) =>
      index > 0 && isInferredSpace(characters[index - 1])
        ? { ...character, followsInferredSpace: true }
        : character,
    )
    .filter((character) => character.fontSize > 0 && !isInferredSpace(character));

  return groupConsecutive(drawnCharacters, sharesOrigin).map((cluster) =>
    cluster.length === 1
      ? cluster[0]
      : { ...cluster[0], ...getBoundingBox(cluster), text: getClusterText(cluster) },
  );
}
