import { millisecondsInDay } from "date-fns/constants";

import { deriveWordId } from "@/core/records/ids";
import type { NewFields, Word } from "@/core/records/types";
import {
  BOXES,
  calculateScore,
  getIntervalDays,
  type ReviewState,
} from "@/core/scheduling/leitner";
import { sliceRange } from "@/core/text/ranges";
import { getTokens } from "@/core/text/tokens";
import { describeSelection } from "@/core/words/selection";
import { GlossaryIndex } from "@/dev/dictionary/GlossaryIndex";
import { SAMPLE_TEXT_GLOSSARY } from "@/dev/samples/glossary";
import { readSamplePages, SAMPLE_DOCUMENTS, type SampleName } from "@/dev/samples/sampleDocuments";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

import { deriveSampleItemId } from "./library";

/** The terms saved from each sample: one space-separated list for each box, from box 1. */
const TERM_LISTS: Partial<Record<SampleName, string[]>> = {
  pdf: [
    "muelle oxidada bolsillo ahorradas niebla apagado enfría cuidaba sonreían",
    "faro cuchara tormenta monedas fantasma rocas descubrió debajo",
    "noticia periódicos lápiz pesca delante esperanza",
    "acordarse triste biblioteca abuela",
    "playa pueblo",
  ],
  es: [
    "esquina aceitunas",
    "costumbre prisa trozo",
    "cesta elegir huele descansar",
    "receta temprano postre cebollas vecinos",
    "mercado naranja queso dulce mediodía",
  ],
  ja: ["大雪 近づく 駅長", "毎朝 座る", "猫"],
  ko: ["시골", "함께"],
  zh: ["热闹", "茶馆"],
};

const STARRED_TERMS = [
  "muelle",
  "faro",
  "niebla",
  "acordarse",
  "costumbre",
  "elegir",
  "receta",
  "猫",
];
const LAPSED_TERMS = ["apagado", "esquina", "cuchara", "prisa", "huele", "acordarse"];
// prettier-ignore
const DUE_TERMS = [
  "muelle", "oxidada", "bolsillo", "niebla", "esquina", "faro", "tormenta", "costumbre", "prisa",
  "noticia", "elegir", "acordarse", "temprano", "mediodía",
];

const glossary = new GlossaryIndex([SAMPLE_TEXT_GLOSSARY]);

/** `index` spreads the words of one box over the days of its interval. */
function createReviewHistory(
  term: string,
  box: number,
  index: number,
): ReviewState & Pick<Word, "created_at"> {
  const lapses = LAPSED_TERMS.includes(term) ? 1 : 0;
  const daysUntilDue = DUE_TERMS.includes(term) ? 0 : 1 + ((index * 3) % getIntervalDays(box));
  const dueAt = Date.now() + daysUntilDue * millisecondsInDay;
  const scheduledDays = BOXES.slice(0, box).reduce((sum, each) => sum + getIntervalDays(each), 0);
  return {
    box,
    lapses,
    reviews: box - 1 + lapses,
    score: calculateScore(box, lapses),
    due_at: dueAt,
    created_at: dueAt - scheduledDays * millisecondsInDay,
  };
}

/** Returns what a tap on the first occurrence of `term` and its look-up would have saved. */
async function describeTerm(
  term: string,
  name: SampleName,
  pageTexts: string[],
): Promise<Omit<NewFields<"words">, "due_at" | "created_at">> {
  const { lang } = SAMPLE_DOCUMENTS[name];
  const entry = glossary.findWord(term, lang);
  for (const [pageIndex, text] of pageTexts.entries()) {
    const encodedTokens = await createEncodedTokens(text, lang);
    const token = getTokens(text, lang, encodedTokens).find(
      (candidate) => (candidate.lemma ?? sliceRange(text, candidate).toLowerCase()) === term,
    );
    if (!token || !entry) continue;
    return {
      ...describeSelection({ text, lang, encodedTokens }, token),
      lang,
      term,
      translation: entry.translation,
      base_form: entry.baseForm,
      grammar_note: entry.grammarNote,
      source_position: pageIndex + 1,
    };
  }
  throw new Error(`Term "${term}" is missing from sample "${name}" or from its glossary`);
}

async function createSampleWords(userId: string, name: SampleName): Promise<NewFields<"words">[]> {
  const pageTexts = await readSamplePages(name);
  const words = (TERM_LISTS[name] ?? []).flatMap((termList, boxIndex) =>
    termList.split(" ").map(async (term, index) => ({
      ...(await describeTerm(term, name, pageTexts)),
      ...createReviewHistory(term, boxIndex + 1, index),
      source_item_id: deriveSampleItemId(userId, name),
      starred: STARRED_TERMS.includes(term),
    })),
  );
  return Promise.all(words);
}

export async function seedWords(userId: string): Promise<void> {
  const names = Object.keys(TERM_LISTS) as SampleName[];
  const wordsBySample = await Promise.all(names.map((name) => createSampleWords(userId, name)));
  await runRecordTransaction(userId, (transaction) => {
    for (const word of wordsBySample.flat()) {
      transaction.create("words", deriveWordId(userId, word.lang, word.term), word);
    }
  });
}
