import type { ItemDraft } from "@/core/exercises/items";
import { DISTRACTOR_COUNT } from "@/core/exercises/options";
import type { ItemPlan } from "@/core/exercises/planItems";
import { shuffleValues } from "@/core/exercises/shuffle";
import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";
import type { ExerciseType } from "@/core/records/exercise";
import { formatCount } from "@/core/text/format";
import { containsTerm } from "@/core/text/termRanges";
import { tokenize } from "@/functions/text/tokenize";

import { EXERCISE_TEMPLATES, fillTemplate } from "./exerciseTemplates";
import { writeGrammarDrafts } from "./grammarDrafts";
import type { Usage } from "./usages";

const MAX_CONTRAST_LENGTH = 120;

type WriterContext = { lang: LanguageCode; plan: ItemPlan; usages: Usage[] };

/** Returns the drafts that can be made from `usage`, best first. */
export type DraftWriter<T extends ExerciseType> = (
  usage: Usage,
  context: WriterContext,
) => ItemDraft<T>[] | Promise<ItemDraft<T>[]>;

/** Completes "The word ...". Without a known meaning, it describes the spelling. */
function describeTerm({ term, meaning }: Usage): string {
  const characters = Array.from(term);
  return meaning
    ? `means “${meaning}”`
    : `starts with “${characters[0]}” and has ${formatCount(characters.length, "character")}`;
}

function explainTerm({ term, meaning }: Usage): string {
  return meaning
    ? `The word “${term}” means “${meaning}”.`
    : `The sentence has the word “${term}”.`;
}

/** Picks usages that cannot be mistaken for `usage` or for each other. */
function pickContrasts(usage: Usage, { usages, lang }: WriterContext): Usage[] {
  const areConfusable = (first: Usage, second: Usage): boolean =>
    describeTerm(first) === describeTerm(second) ||
    (first.question !== undefined && first.question === second.question) ||
    containsTerm(first.sentence, second.term, lang) ||
    containsTerm(second.sentence, first.term, lang);

  const contrasts: Usage[] = [];
  for (const candidate of usages) {
    if (contrasts.length === DISTRACTOR_COUNT) break;
    const isShort = candidate.sentence.length <= MAX_CONTRAST_LENGTH;
    if (isShort && ![usage, ...contrasts].some((picked) => areConfusable(picked, candidate))) {
      contrasts.push(candidate);
    }
  }
  return contrasts;
}

function createTermChoice(
  usage: Usage,
  contrasts: Usage[],
): { answer: string; distractors: string[]; explanation: string } {
  return {
    answer: usage.term,
    distractors: contrasts.map(({ term }) => term),
    explanation: explainTerm(usage),
  };
}

function shuffleSentences(usages: Usage[]): string[] {
  return shuffleValues(usages, Math.random).map(({ sentence }) => sentence);
}

async function splitWords(sentence: string, lang: LanguageCode): Promise<string[]> {
  if (!isUnspacedLanguage(lang)) return sentence.split(" ");
  const starts = [0, ...(await tokenize(sentence, lang)).map(({ start }) => start)];
  return starts.map((start, index) =>
    sentence.slice(start, starts[index + 1]).replace(/\p{P}/gu, ""),
  );
}

function writeTimetableDraft(usage: Usage, context: WriterContext): ItemDraft<"info_extract"> {
  const { title, line } = EXERCISE_TEMPLATES[context.lang].timetable;
  const rows = shuffleValues([usage, ...pickContrasts(usage, context)], Math.random);
  const lines = rows.map(({ term }, index) =>
    fillTemplate(line, { term, time: `${9 + index}:30`, room: `${index + 2}` }),
  );
  const question = `When is the class on the word that ${describeTerm(usage)}?`;
  return {
    title,
    lines,
    question,
    answer: lines[rows.indexOf(usage)],
    explanation: explainTerm(usage),
  };
}

export const DRAFT_WRITERS: { [T in ExerciseType]: DraftWriter<T> } = {
  gap_fill: (usage, context) => [
    {
      sentence: usage.sentence,
      hint: `The missing word ${describeTerm(usage)}.`,
      ...createTermChoice(usage, pickContrasts(usage, context)),
    },
  ],

  reading_comp(usage, context) {
    const contrasts = pickContrasts(usage, context);
    const passage = usage.passage ?? shuffleSentences([usage, ...contrasts.slice(1)]).join(" ");
    const question = usage.question ?? `Which word in the passage ${describeTerm(usage)}?`;
    return [{ passage, question, ...createTermChoice(usage, contrasts) }];
  },

  listening_comp: (usage, context) => [
    {
      passage: usage.sentence,
      question: usage.question ?? "Which of these words did you hear?",
      ...createTermChoice(usage, pickContrasts(usage, context)),
    },
  ],

  async word_order(usage, { lang }) {
    const { sentence, translation } = usage;
    const words = (await splitWords(sentence, lang)).filter(Boolean);
    const meaning = translation ?? `Rebuild the sentence that starts with “${words[0]}”.`;
    return [{ sentence, words, alternatives: [], meaning, explanation: explainTerm(usage) }];
  },

  starred(usage, { plan }) {
    if (usage.term !== plan.word?.term) return [];
    const clue = usage.meaning ?? `The word ${describeTerm(usage)}.`;
    return [{ clue, sentence: usage.sentence, explanation: explainTerm(usage) }];
  },

  reading_match(usage, context) {
    const pairs = shuffleValues(
      [usage, ...pickContrasts(usage, context).slice(0, 2)],
      Math.random,
    ).map(({ sentence, translation, meaning, term }) => ({
      text: sentence,
      meaning: translation ?? `Mentions “${meaning ?? term}”`,
    }));
    return [{ pairs, explanation: explainTerm(usage) }];
  },

  info_extract(usage, context) {
    const timetableDraft = writeTimetableDraft(usage, context);
    if (!usage.passage || !usage.meaning) return [timetableDraft];
    const lines = shuffleSentences([usage, ...pickContrasts(usage, context)]);
    const question = `Which line mentions “${usage.meaning}”?`;
    return [
      { title: "", lines, question, answer: usage.sentence, explanation: explainTerm(usage) },
      timetableDraft,
    ];
  },

  grammar: ({ sentence }, { plan, lang }) => writeGrammarDrafts(sentence, plan.pattern, lang),
};
