import { getBoundingBox } from "./boxes";
import { isSpace } from "./fragments";
import type { Glyph } from "./types";
import { getAdjacentPairs, getMatchRatio, groupConsecutive } from "../../arrays";
import { RIGHT_TO_LEFT_LETTER } from "../../writingSystems";

const LAM_ALEF = /^ل[اأإآ]$/;

/** No ligature starts with a vowel mark, or with an alef that joins a lam. */
const IMPOSSIBLE_LIGATURE = /^\p{M}|^[اأإآ]ل$/u;

/** PDFium inserts spaces and line breaks of its own, which have no extent. */
function isInferredSpace(character: Glyph): boolean {
  return (
    isSpace(character) && character.left === character.right && character.top === character.bottom
  );
}

function sharesOrigin(first: Glyph, second: Glyph): boolean {
  return first.originX === second.originX && first.baseline === second.baseline;
}

function isReversedByPdfium(characters: Glyph[]): boolean {
  const letters = characters.filter(({ text }) => RIGHT_TO_LEFT_LETTER.test(text));
  return getMatchRatio(getAdjacentPairs(letters), ([a, b]) => b.originX <= a.originX) > 0.5;
}

/** PDFium expands a presentation form into letters after reversing, and gives each its width. */
function isExpandedPresentationForm([first, second]: Glyph[]): boolean {
  return first.left === second.left && first.right !== second.right;
}

/** Where PDFium reverses right-to-left text, it also reverses the letters inside each ligature. */
function getClusterText(cluster: Glyph[], isPageReversed: boolean): string {
  const texts = cluster.map((character) => character.text);
  const text = texts.join("");
  const isReversed =
    RIGHT_TO_LEFT_LETTER.test(text) &&
    !LAM_ALEF.test(text) &&
    (IMPOSSIBLE_LIGATURE.test(text) || (isPageReversed && !isExpandedPresentationForm(cluster)));
  return (isReversed ? texts.toReversed().join("") : text).replace(/ +/g, " ");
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
  const isPageReversed = isReversedByPdfium(drawnCharacters);

  return groupConsecutive(drawnCharacters, sharesOrigin).map((cluster) =>
    cluster.length === 1
      ? cluster[0]
      : {
          ...cluster[0],
          ...getBoundingBox(cluster),
          text: getClusterText(cluster, isPageReversed),
        },
  );
}
