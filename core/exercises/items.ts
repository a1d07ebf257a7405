import { z } from "zod";

import type { LanguageCode } from "../languages";
import { parseJson } from "../parseJson";
import type { ExerciseRules, ItemSummary, Verdict } from "./ExerciseRules";
import { EXERCISE_TYPES, type ExerciseType } from "../records/exercise";
import { idSchema } from "../records/fields";
import { APPLIED_GRAMMAR_RULES } from "./types/appliedGrammar";
import { COMPREHENSION_RULES } from "./types/comprehension";
import { GAP_FILL_RULES } from "./types/gapFill";
import { INFO_EXTRACT_RULES } from "./types/infoExtract";
import { READING_MATCH_RULES } from "./types/readingMatch";
import { STARRED_RULES } from "./types/starred";
import { WORD_ORDER_RULES } from "./types/wordOrder";

const RULES_BY_TYPE = {
  gap_fill: GAP_FILL_RULES,
  reading_comp: COMPREHENSION_RULES,
  listening_comp: COMPREHENSION_RULES,
  word_order: WORD_ORDER_RULES,
  starred: STARRED_RULES,
  reading_match: READING_MATCH_RULES,
  info_extract: INFO_EXTRACT_RULES,
  grammar: APPLIED_GRAMMAR_RULES,
} satisfies Record<ExerciseType, unknown>;

type Drafts = { [T in ExerciseType]: z.infer<(typeof RULES_BY_TYPE)[T]["draftSchema"]> };
type Contents = { [T in ExerciseType]: z.infer<(typeof RULES_BY_TYPE)[T]["contentSchema"]> };

export type ItemDraft<T extends ExerciseType> = Drafts[T];
export type ItemContent<T extends ExerciseType> = Contents[T];

export type ExerciseItem<T extends ExerciseType = ExerciseType> = {
  type: T;
  content: ItemContent<T>;
  /** Why the answer is right, in the learner's native language. */
  explanation: string;
  /** The word for which a right answer counts as Knew. */
  word_id: string | null;
};

export function getExerciseRules<T extends ExerciseType>(
  type: T,
): ExerciseRules<ItemDraft<T>, ItemContent<T>> {
  // The mapped type lets the compiler relate a generic `type` to its draft and content.
  const rules: { [K in ExerciseType]: ExerciseRules<Drafts[K], Contents[K]> } = RULES_BY_TYPE;
  return rules[type];
}

function createItemSchema(type: ExerciseType): z.ZodType<ExerciseItem> {
  return z.object({
    type: z.literal(type),
    content: getExerciseRules(type).contentSchema,
    explanation: z.string(),
    word_id: idSchema.nullable(),
  });
}

const itemsSchema = z.array(z.union(EXERCISE_TYPES.map(createItemSchema))).min(1);

/** Parses the `items` of a set. Returns undefined if this release cannot read one of them. */
export function parseItems(json: string): ExerciseItem[] | undefined {
  return parseJson(json, itemsSchema);
}

/** An empty `response` means that the learner skipped the item. */
export function gradeItem(item: ExerciseItem, response: string, lang: LanguageCode): Verdict {
  if (response.trim() === "") return "incorrect";
  return getExerciseRules(item.type).gradeResponse(item.content, response, lang);
}

export function summarizeItem(item: ExerciseItem): ItemSummary {
  return getExerciseRules(item.type).summarizeContent(item.content);
}
