import type { ItemDefect } from "@/core/exercises/ExerciseRules";
import { summarizeItem } from "@/core/exercises/items";
import type { LanguageCode } from "@/core/languages";
import { truncateText } from "@/core/text/characters";
import { findGrammarPattern } from "@/core/tutor/grammar";
import {
  describeLevel,
  getLanguageName,
  QUOTED_DATA_RULE,
  quoteData,
} from "@/functions/ai/prompts";

import type { DraftRequest, PendingItem } from "./ExerciseGenerator";
import { getTypeInstructions } from "./typeInstructions";

const MAX_EXAMPLE_LENGTH = 120;
const MAX_SUMMARY_LENGTH = 40;

const DEFECT_DESCRIPTIONS: Record<ItemDefect, string> = {
  invalid_fields: "a field was missing, empty or too long, or a list had the wrong length",
  options_not_distinct: "two of its options were the same",
  answer_not_among_options: "the answer was not an exact copy of one line",
  answer_not_once_in_sentence: "the sentence did not have the answer exactly once",
  tiles_differ_from_sentence: "the words, read in order, were not the sentence",
  answer_equals_sentence: "the answer was the same as the sentence",
  word_not_tested: "it did not test the given word exactly as written",
  duplicate_item: "it repeated another item",
};

export function buildSystemPrompt({ type, material, nativeLang, level }: DraftRequest): string {
  const target = getLanguageName(material.lang);
  const { task, fields } = getTypeInstructions(target, getLanguageName(nativeLang))[type];
  return [
    `You write ${target} exercises for a learner at ${describeLevel(level)}.`,
    task,
    "Use a given word exactly as written, without inflecting it. Keep to the subject and the facts of a given text, in words of the learner's level.",
    QUOTED_DATA_RULE,
    'Answer with a JSON object {"items": [...]} that has the requested items in order. Each item has these fields:',
    ...Object.entries(fields).map(([name, description]) => `- "${name}": ${description}`),
  ].join("\n");
}

function describeItem(
  { word, passage, pattern, defects }: PendingItem,
  lang: LanguageCode,
): string {
  const lastDefect = defects.at(-1);
  const details = {
    Word: word?.term,
    "Its meaning": word && truncateText(word.translation, MAX_SUMMARY_LENGTH),
    Text: passage,
    "Grammar pattern": pattern && (findGrammarPattern(lang, pattern.key) ?? pattern).label,
    "The learner's own use of it": pattern && truncateText(pattern.example, MAX_EXAMPLE_LENGTH),
  };
  const sentences = Object.entries(details).flatMap(([name, value]) =>
    value ? `${name}: ${quoteData(value)}.` : [],
  );
  if (lastDefect) sentences.push(`Your last attempt failed: ${DEFECT_DESCRIPTIONS[lastDefect]}.`);
  return sentences.join(" ");
}

export function buildUserPrompt({ material, pendingItems, acceptedItems }: DraftRequest): string {
  const lines = [
    `Number of items: ${pendingItems.length}.`,
    ...pendingItems.map((item, index) => `${index + 1}. ${describeItem(item, material.lang)}`),
  ];
  const usedSolutions = acceptedItems.map((item) =>
    truncateText(summarizeItem(item).solution[0].text, MAX_SUMMARY_LENGTH),
  );
  if (usedSolutions.length > 0) lines.push(`Already used, so avoid: ${quoteData(usedSolutions)}`);
  return lines.join("\n");
}
