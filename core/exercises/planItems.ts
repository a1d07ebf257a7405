import type { LanguageCode } from "../languages";
import { EXERCISE_TYPES, ITEMS_PER_SET, type ExerciseType } from "../records/exercise";
import type { GrammarPattern, Word } from "../records/types";
import { containsTerm } from "../text/termRanges";

export type SourceWord = Pick<Word, "id" | "term" | "translation" | "example">;
export type SourcePattern = Pick<GrammarPattern, "key" | "label" | "example">;

/** What a set is made from. Words and patterns are listed most urgent first. */
export type SourceMaterial = {
  lang: LanguageCode;
  words: SourceWord[];
  starredWords: SourceWord[];
  /** Empty unless the source is a lesson or a document. */
  passages: string[];
  patterns: SourcePattern[];
};

/** The subject of the item at `index` of a set. */
export type ItemPlan = {
  index: number;
  type: ExerciseType;
  word: SourceWord | null;
  passage: string | null;
  pattern: SourcePattern | null;
};

function getCyclic<T>(values: T[], index: number): T | null {
  return values.length > 0 ? values[index % values.length] : null;
}

/** Gives each item the least used word. Starred items choose first, since they have fewer. */
function assignWords(types: ExerciseType[], material: SourceMaterial): (SourceWord | null)[] {
  const useCounts = new Map<string, number>();
  const getUseCount = (word: SourceWord): number => useCounts.get(word.id) ?? 0;
  const takeWord = (candidates: SourceWord[]): SourceWord | null => {
    const word = [...candidates].sort((a, b) => getUseCount(a) - getUseCount(b)).at(0);
    if (word) useCounts.set(word.id, getUseCount(word) + 1);
    return word ?? null;
  };
  // A text has more to ask about than its saved words, so there no word is used twice.
  const isAvailable = (word: SourceWord): boolean =>
    material.passages.length === 0 || getUseCount(word) === 0;

  return types
    .map((type) => (type === "starred" ? takeWord(material.starredWords) : null))
    .map((starredWord) => starredWord ?? takeWord(material.words.filter(isAvailable)));
}

/** Spreads the items of a set evenly over `chosenTypes`, and over as many words as it can. */
export function planItems(chosenTypes: ExerciseType[], material: SourceMaterial): ItemPlan[] {
  const { lang, passages, patterns } = material;
  const typeCycle = EXERCISE_TYPES.filter((type) => chosenTypes.includes(type));
  const types = Array.from(
    { length: ITEMS_PER_SET },
    (_, index) => typeCycle[index % typeCycle.length],
  );

  return assignWords(types, material).map((word, index) => {
    const type = types[index];
    const cycleIndex = Math.floor(index / typeCycle.length);
    const passage = word
      ? passages.find((text) => containsTerm(text, word.term, lang))
      : passages.at(Math.floor((index * passages.length) / ITEMS_PER_SET));
    const pattern = type === "grammar" ? getCyclic(patterns, cycleIndex) : null;
    return { index, type, word, passage: passage ?? null, pattern };
  });
}
