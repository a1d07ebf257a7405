import type { z } from "zod";

import type { LanguageCode } from "../languages";
import type { Random } from "./shuffle";

/** `accent_mismatch` counts as right, and is pointed out to the learner. */
export type Verdict = "correct" | "accent_mismatch" | "incorrect";

/** Why an item is generated again. */
export type ItemDefect =
  | "invalid_fields"
  | "options_not_distinct"
  | "answer_not_among_options"
  | "answer_not_once_in_sentence"
  | "tiles_differ_from_sentence"
  | "answer_equals_sentence"
  | "word_not_tested"
  | "duplicate_item";

type BuildContext = {
  lang: LanguageCode;
  /** The learner's word that the item should test. */
  term: string | null;
  random: Random;
};

/** `text` is in the language being studied, and `meaning` in the native language. */
export type SolutionLine = { text: string; meaning?: string };

/** An item in short, for feedback and results. */
export type ItemSummary = {
  /** In the learner's native language; empty if the item asks nothing in words. */
  question: string;
  solution: SolutionLine[];
};

type ExerciseSchemas<Draft, Content> = {
  /** Only strings and arrays, without bounds, which every model server can enforce. */
  draftSchema: z.ZodType<Draft>;
  /** Holds the bounds: content outside them is an `invalid_fields` defect. */
  contentSchema: z.ZodType<Content>;
};

/** The rules of one exercise type. A generator writes a `Draft`; its `Content` is stored. */
export type ExerciseRules<Draft, Content> = ExerciseSchemas<Draft, Content> & {
  buildContent(draft: Draft, context: BuildContext): Content;
  findDefect(content: Content, lang: LanguageCode): ItemDefect | undefined;
  isTermTested(content: Content, term: string, lang: LanguageCode): boolean;
  gradeResponse(content: Content, response: string, lang: LanguageCode): Verdict;
  summarizeContent(content: Content): ItemSummary;
};

/** Infers `Draft` and `Content` from the schemas. */
export function defineExerciseRules<Draft extends { explanation: string }, Content>(
  rules: ExerciseSchemas<Draft, Content> & NoInfer<ExerciseRules<Draft, Content>>,
): ExerciseRules<Draft, Content> {
  return rules;
}
