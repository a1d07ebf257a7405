import type { LanguageCode } from "../languages";
import type { ItemDefect } from "./ExerciseRules";
import { getExerciseRules, summarizeItem, type ExerciseItem, type ItemDraft } from "./items";
import type { Random } from "./shuffle";
import { getAnswerKey } from "./typedAnswers";
import type { ExerciseType } from "../records/exercise";
import type { Word } from "../records/types";
import { truncateText } from "../text/characters";

const MAX_EXPLANATION_LENGTH = 500;

type BuildOptions = {
  lang: LanguageCode;
  word: Pick<Word, "id" | "term"> | null;
  /** The set's other items of the same type. */
  acceptedItems: ExerciseItem[];
  random: Random;
};

/** An `item` can always be answered. With a `defect` too, it is usable only as a last resort. */
export type BuildResult = { item?: ExerciseItem; defect?: ItemDefect };

function getItemKey(item: ExerciseItem, lang: LanguageCode): string {
  const { question, solution } = summarizeItem(item);
  return getAnswerKey([question, ...solution.map(({ text }) => text)].join("|"), lang);
}

/** Turns a generator's draft into a checked item with shuffled options. */
export function buildItem<T extends ExerciseType>(
  type: T,
  draft: ItemDraft<T>,
  { lang, word, acceptedItems, random }: BuildOptions,
): BuildResult {
  const rules = getExerciseRules(type);
  const explanation = truncateText(draft.explanation.trim(), MAX_EXPLANATION_LENGTH);
  const { data: content } = rules.contentSchema.safeParse(
    rules.buildContent(draft, { lang, term: word?.term ?? null, random }),
  );
  if (!content || !explanation) return { defect: "invalid_fields" };

  const defect = rules.findDefect(content, lang);
  if (defect) return { defect };

  const word_id = word && rules.isTermTested(content, word.term, lang) ? word.id : null;
  const item: ExerciseItem = { type, content, explanation, word_id };
  const itemKey = getItemKey(item, lang);
  const isDuplicate = acceptedItems.some((accepted) => getItemKey(accepted, lang) === itemKey);
  if (isDuplicate) return { item, defect: "duplicate_item" };
  return word && !word_id ? { item, defect: "word_not_tested" } : { item };
}
