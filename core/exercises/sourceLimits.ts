import { AppError } from "../errors";
import { countCharacters } from "../text/characters";

export const MIN_SOURCE_WORD_COUNT = 4;
export const MIN_SOURCE_CHARACTER_COUNT = 200;

export function assertEnoughWords(words: readonly unknown[]): void {
  if (words.length < MIN_SOURCE_WORD_COUNT) throw new AppError("source_too_small");
}

export function assertEnoughText(text: string): void {
  if (countCharacters(text.trim()) < MIN_SOURCE_CHARACTER_COUNT)
    throw new AppError("source_too_small");
}
