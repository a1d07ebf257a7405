import type { ItemPlan, SourceMaterial, SourceWord } from "@/core/exercises/planItems";
import { shuffleValues } from "@/core/exercises/shuffle";
import type { LanguageCode } from "@/core/languages";
import { truncateText } from "@/core/text/characters";
import { findRanges, sliceRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";
import { containsTerm } from "@/core/text/termRanges";
import { standInGlossary } from "@/dev/dictionary/standInGlossary";
import { getLearnerLines, getLineText } from "@/dev/tutor/tutorScripts";
import { tokenize } from "@/functions/text/tokenize";

import { EXERCISE_TEMPLATES, fillTemplate, FRAME_QUESTIONS } from "./exerciseTemplates";

const MAX_MEANING_LENGTH = 60;
const TERMS_PER_SENTENCE = 2;
const SPARE_PASSAGE_COUNT = 3;
const QUOTATION_MARKS = /["“”„«»「」]/g;

/** A term in a sentence, which is what the stand-in makes an item from. */
export type Usage = {
  term: string;
  sentence: string;
  meaning?: string;
  translation?: string;
  /** The part of a lesson or document that `sentence` is from. */
  passage?: string;
  /** A question on `sentence` whose answer is `term`. */
  question?: string;
};

/** Omits a sentence that holds only one end of a quotation. */
function getSentences(text: string, lang: LanguageCode): string[] {
  return splitSentences(text, lang)
    .map((range) => sliceRange(text, range))
    .filter((sentence) => findRanges(sentence, QUOTATION_MARKS).length % 2 === 0);
}

export function getScriptedSentences(lang: LanguageCode): string[] {
  return getLearnerLines(lang).map((line) => getLineText(line, "polite"));
}

/** Returns the sentences in which the learner met `word`, then template sentences that quote it. */
function getWordUsages(word: SourceWord, lang: LanguageCode, passage?: string): Usage[] {
  const { term, example } = word;
  const meaning =
    truncateText(word.translation.trim(), MAX_MEANING_LENGTH) ||
    standInGlossary.findWord(term, lang)?.translation;

  const metUsages = getSentences(passage ?? example ?? "", lang)
    .filter((sentence) => containsTerm(sentence, term, lang))
    .map((sentence) => ({
      sentence,
      passage,
      translation: standInGlossary.findSentence(sentence, lang),
    }));
  const framedUsages = EXERCISE_TEMPLATES[lang].wordFrames.map((frame, index) => ({
    sentence: fillTemplate(frame, { term }),
    translation: fillTemplate(EXERCISE_TEMPLATES.en.wordFrames[index], { term: meaning ?? term }),
    question: FRAME_QUESTIONS[index],
  }));
  return [...metUsages, ...shuffleValues(framedUsages, Math.random)].map((usage) => ({
    ...usage,
    term,
    meaning,
  }));
}

/** Takes the longest words of `sentence`, which are the likeliest to carry its meaning. */
async function getSentenceUsages(
  sentence: string,
  lang: LanguageCode,
  passage?: string,
): Promise<Usage[]> {
  const translation = standInGlossary.findSentence(sentence, lang);
  return (await tokenize(sentence, lang))
    .map((token) => {
      const term = sliceRange(sentence, token);
      const meaning = standInGlossary.findWord(token.lemma ?? term, lang)?.translation;
      return { term, sentence, meaning, translation, passage };
    })
    .sort((a, b) => b.term.length - a.term.length)
    .slice(0, TERMS_PER_SENTENCE);
}

async function getTextUsages(
  sentences: string[],
  lang: LanguageCode,
  passage?: string,
): Promise<Usage[]> {
  const usages = await Promise.all(
    sentences.map((sentence) => getSentenceUsages(sentence, lang, passage)),
  );
  return shuffleValues(usages.flat(), Math.random);
}

/** Lists the usages of the planned word and passage, then of the rest of the source, then scripted ones. */
export async function listUsages(
  { word, passage }: ItemPlan,
  { lang, words, passages }: SourceMaterial,
): Promise<Usage[]> {
  const sparePassages = shuffleValues(passages, Math.random).slice(0, SPARE_PASSAGE_COUNT);
  const usageGroups = await Promise.all([
    word ? getWordUsages(word, lang, passage ?? undefined) : [],
    ...[passage ?? "", ...sparePassages].map((text) =>
      getTextUsages(getSentences(text, lang), lang, text),
    ),
    ...shuffleValues(words, Math.random).map((otherWord) => getWordUsages(otherWord, lang)),
    getTextUsages(getScriptedSentences(lang), lang),
  ]);
  return usageGroups.flat();
}
