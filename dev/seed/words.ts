import { millisecondsInDay } from "date-fns/constants";

import type { LanguageCode } from "@/core/languages";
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
import { standInGlossary } from "@/dev/dictionary/standInGlossary";
import { readSamplePages, SAMPLE_DOCUMENTS, type SampleName } from "@/dev/samples/sampleDocuments";
import { queryRecords } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

import { deriveSampleItemId } from "./library";

/** The terms saved from each sample: one space-separated list for each box, from box 1. */
const TERM_LISTS: Partial<Record<SampleName, string[]>> = {
  pdf: [
    "muelle oxidada bolsillo niebla apagado",
    "faro cuchara tormenta monedas fantasma",
    "noticia periódicos lápiz pesca delante esperanza rocas descubrió debajo",
    "acordarse triste biblioteca abuela ahorradas enfría cuidaba sonreían",
    "playa pueblo",
  ],
  es: [
    "esquina",
    "costumbre prisa trozo",
    "cesta elegir huele descansar aceitunas",
    "receta temprano postre cebollas vecinos",
    "mercado naranja queso dulce mediodía",
  ],
  ja: ["大雪", "近づく", "駅長 毎朝", "座る 猫"],
  ko: ["", "시골", "함께 혼자 조금"],
  zh: ["", "热闹", "茶馆 下棋 绿茶"],
};
const LESSON_TERM_LISTS = ["", "pleut", "fromager quartier conseil", "marché"];
const CONVERSATION_TERM_LISTS = ["tarta cocinar"];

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
const DAYS_PER_LAPSE = 7;
// prettier-ignore
const DUE_TERMS = [
  "muelle", "oxidada", "bolsillo", "niebla", "esquina", "faro", "tormenta", "costumbre", "prisa",
  "noticia", "elegir", "acordarse", "temprano", "mediodía", "tarta", "cocinar",
];

type WordSource = {
  sourceIds: Pick<NewFields<"words">, "source_item_id" | "source_conversation_id">;
  lang: LanguageCode;
  termLists: string[];
  /** `position` is a page number, a cue's start in milliseconds, or null for a message. */
  passages: { text: string; position: number | null }[];
};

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
    created_at: dueAt - (scheduledDays + lapses * DAYS_PER_LAPSE) * millisecondsInDay,
  };
}

/** Returns what a tap on the first occurrence of `term` and its look-up would have saved. */
async function describeTerm(
  term: string,
  { lang, passages }: WordSource,
): Promise<Omit<NewFields<"words">, "due_at" | "created_at">> {
  const entry = standInGlossary.findWord(term, lang);
  for (const { text, position } of passages) {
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
      source_position: position,
    };
  }
  throw new Error(`Term "${term}" is missing from its "${lang}" sample or from its glossary`);
}

async function loadDocumentSource(userId: string, name: SampleName): Promise<WordSource> {
  const pageTexts = await readSamplePages(name);
  return {
    sourceIds: { source_item_id: deriveSampleItemId(userId, name) },
    lang: SAMPLE_DOCUMENTS[name].lang,
    termLists: TERM_LISTS[name] ?? [],
    passages: pageTexts.map((text, index) => ({ text, position: index + 1 })),
  };
}

async function loadLessonSource(userId: string, itemId: string): Promise<WordSource> {
  const cues = await queryRecords(userId, "transcriptCues");
  const passages = cues.map(({ text, start_ms }) => ({ text, position: start_ms }));
  return {
    sourceIds: { source_item_id: itemId },
    lang: "fr",
    termLists: LESSON_TERM_LISTS,
    passages,
  };
}

async function loadLatestConversationSource(userId: string): Promise<WordSource> {
  const conversations = await queryRecords(userId, "conversations");
  const [{ id, lang }] = conversations.sort((a, b) => b.last_message_at - a.last_message_at);
  const passages = (await queryRecords(userId, "messages"))
    .filter(({ conversation_id }) => conversation_id === id)
    .map(({ text }) => ({ text, position: null }));
  return {
    sourceIds: { source_conversation_id: id },
    lang,
    termLists: CONVERSATION_TERM_LISTS,
    passages,
  };
}

function createSampleWords(source: WordSource): Promise<NewFields<"words">[]> {
  const words = source.termLists.flatMap((termList, boxIndex) =>
    termList
      .split(" ")
      .filter(Boolean)
      .map(async (term, index) => ({
        ...(await describeTerm(term, source)),
        ...createReviewHistory(term, boxIndex + 1, index),
        ...source.sourceIds,
        starred: STARRED_TERMS.includes(term),
      })),
  );
  return Promise.all(words);
}

/** Needs the seeded library, lesson and conversations, from which the words are saved. */
export async function seedWords(userId: string, lessonId: string): Promise<void> {
  const names = Object.keys(TERM_LISTS) as SampleName[];
  const sources = await Promise.all([
    ...names.map((name) => loadDocumentSource(userId, name)),
    loadLessonSource(userId, lessonId),
    loadLatestConversationSource(userId),
  ]);
  const wordsBySample = await Promise.all(sources.map(createSampleWords));
  await runRecordTransaction(userId, (transaction) => {
    for (const word of wordsBySample.flat()) {
      transaction.create("words", deriveWordId(userId, word.lang, word.term), word);
    }
  });
}
