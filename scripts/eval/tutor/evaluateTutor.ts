import type { ConversationContext } from "@/core/contracts/tutor";
import type { LanguageCode } from "@/core/languages";
import type { Tutor } from "@/functions/tutor/Tutor";

import type { CorrectionCase, Dataset } from "./dataset";
import { countEdits, type EditCounts } from "./editScores";
import { detectRegister, type DetectedRegister } from "./registerDetection";

/** The measurements of one model request. Those that do not apply to it are absent. */
export type Measurement = {
  hasFailed?: boolean;
  editCounts?: EditCounts;
  isCorrectSentenceChanged?: boolean;
  isRegisterKept?: boolean;
  isReplyInRegister?: boolean;
  analysisMs?: number;
  firstWordMs?: number;
};

type Sentence = { lang: LanguageCode; formality: DetectedRegister; text: string };

function createContext({ lang, formality }: Sentence): ConversationContext {
  return {
    lang,
    formality,
    native_lang: lang === "en" ? "es" : "en",
    level: "B1",
    topic: null,
    source_excerpt: null,
    due_terms: [],
    weak_pattern_keys: [],
    history: [],
  };
}

/** Returns the sentence as the tutor corrects it, or undefined if the analysis fails. */
async function correctSentence(tutor: Tutor, sentence: Sentence): Promise<string | undefined> {
  const turn = { text: sentence.text, is_spoken: false };
  const analysis = await tutor.analyzeTurn(createContext(sentence), turn).catch(() => undefined);
  if (!analysis || analysis.verdict === "unchecked") return undefined;
  return analysis.correction ?? sentence.text;
}

async function measureCorrection(tutor: Tutor, testCase: CorrectionCase): Promise<Measurement> {
  const { lang, text, references } = testCase;
  const startTime = performance.now();
  const hypothesis = await correctSentence(tutor, { lang, text, formality: "polite" });
  const analysisMs = performance.now() - startTime;

  // A failed analysis misses every expected edit.
  const editCounts = countEdits(testCase, hypothesis ?? text);
  if (hypothesis === undefined) return { editCounts, hasFailed: true };
  if (references.some((reference) => reference !== text)) return { editCounts, analysisMs };
  return { editCounts, analysisMs, isCorrectSentenceChanged: hypothesis !== text };
}

async function measureRegisterKept(
  tutor: Tutor,
  sentence: Sentence,
  markers: string[],
): Promise<Measurement> {
  const hypothesis = await correctSentence(tutor, sentence);
  if (hypothesis === undefined) return { hasFailed: true };
  return { isRegisterKept: markers.every((marker) => hypothesis.includes(marker)) };
}

async function measureReply(tutor: Tutor, sentence: Sentence): Promise<Measurement> {
  const startTime = performance.now();
  let firstWordMs: number | undefined;
  const reply = await tutor
    .replyToTurn(createContext(sentence), { text: sentence.text, is_spoken: false }, () => {
      firstWordMs ??= performance.now() - startTime;
    })
    .catch(() => undefined);
  if (!reply) return { hasFailed: true };

  const register = detectRegister(reply.text, sentence.lang);
  return { firstWordMs, isReplyInRegister: register && register === sentence.formality };
}

/** Sends one request at a time, so that latencies exclude queueing on the server. */
export async function evaluateLanguage(
  tutor: Tutor,
  dataset: Dataset,
  lang: LanguageCode,
): Promise<Measurement[]> {
  const measurements: Measurement[] = [];
  for (const testCase of dataset.correctionCases.filter((entry) => entry.lang === lang)) {
    measurements.push(await measureCorrection(tutor, testCase));
  }
  for (const testCase of dataset.registerCases.filter((entry) => entry.lang === lang)) {
    const casual: Sentence = { lang, formality: "casual", text: testCase.informal };
    const polite: Sentence = { lang, formality: "polite", text: testCase.formal };
    measurements.push(
      await measureRegisterKept(tutor, casual, testCase.informal_markers),
      await measureRegisterKept(tutor, polite, testCase.formal_markers),
      await measureReply(tutor, casual),
      await measureReply(tutor, polite),
    );
  }
  return measurements;
}
