import { z } from "zod";

import { countCharacters, truncateText } from "@/core/text/characters";
import { formatNumber } from "@/core/text/format";

import { optionalTitleSchema } from "./items";
import { normalizePastedText } from "./normalizePastedText";

export const MAX_TEXT_CHARACTERS = 100_000;
const MAX_SUGGESTED_TITLE_LENGTH = 48;
const TITLE_SEARCH_LENGTH = 500;
const LETTER = /\p{L}/u;

/** A Windows line break counts as one character, as it does in an editor. */
export function countPastedCharacters(text: string): number {
  return countCharacters(text.trim().replaceAll("\r\n", "\n"));
}

/** Returns the first line with a letter, shortened at a clause or word boundary if it is long. */
export function suggestTitle(text: string): string {
  const lines = normalizePastedText(text.trimStart().slice(0, TITLE_SEARCH_LENGTH)).split("\n");
  const firstLine = lines.find((line) => LETTER.test(line)) ?? lines[0];
  const heading = firstLine.replace(/^#+ /, "");
  if (heading.length <= MAX_SUGGESTED_TITLE_LENGTH) return heading.replace(/(?<=.)[.,;:。、]$/, "");

  const opening = truncateText(heading, MAX_SUGGESTED_TITLE_LENGTH);
  const firstClause = opening.match(/^.{10,}?(?=[.,;:،।] |[。、，])/u)?.[0];
  return firstClause ?? `${opening.replace(/ \S*$/, "")}…`;
}

export const textImportSchema = z
  .object({
    title: optionalTitleSchema,
    text: z
      .string()
      .regex(LETTER, "Paste some text to read.")
      .refine(
        (text) => countPastedCharacters(text) <= MAX_TEXT_CHARACTERS,
        `A text can have up to ${formatNumber(MAX_TEXT_CHARACTERS)} characters. Import it in parts.`,
      ),
  })
  .transform(({ title, text }) => ({ title: title || suggestTitle(text), text }));
