import type { ConversationContext } from "@/core/contracts/tutor";
import { FORMALITIES, type Formality } from "@/core/formality";
import { MAX_STORED_TEXT_LENGTH } from "@/core/records/conversation";
import { truncateText } from "@/core/text/characters";
import { standInGlossary } from "@/dev/dictionary/standInGlossary";
import {
  UNCHECKED_ANALYSIS,
  type Analysis,
  type LearnerTurn,
  type TranslatedText,
  type Tutor,
} from "@/functions/tutor/Tutor";

import { applyErrorRules, matchCorrectForms } from "./grammarRules";
import { getLearnerLines, getLineText, TUTOR_SCRIPTS, type ScriptLine } from "./tutorScripts";

const ENGLISH_COLLATOR = new Intl.Collator("en", { sensitivity: "base", ignorePunctuation: true });

function renderLine(line: ScriptLine, formality: Formality): TranslatedText {
  return { text: getLineText(line, formality), translation: line.translation };
}

/** Returns the index of the partner's last question, or 0 if its last message is not a scripted one. */
function findQuestionIndex({ lang, history }: ConversationContext): number {
  const lastText = history.findLast(({ role }) => role === "assistant")?.text;
  const index = TUTOR_SCRIPTS[lang].questions.findIndex((question) =>
    FORMALITIES.some((formality) => getLineText(question, formality) === lastText),
  );
  return Math.max(index, 0);
}

/** Asks the scripted questions in order, then for a due word, and then starts again. */
function selectReply(context: ConversationContext): TranslatedText {
  const { questions, dueTermPrompt } = TUTOR_SCRIPTS[context.lang];
  const nextQuestion = questions.at(findQuestionIndex(context) + 1);
  if (nextQuestion) return renderLine(nextQuestion, context.formality);

  const dueTerm = context.due_terms.at(0);
  if (!dueTerm) return renderLine(questions[1], context.formality);

  const { text, translation } = renderLine(dueTermPrompt, context.formality);
  const insertTerm = (template: string): string => template.replace("{term}", () => dueTerm);
  return { text: insertTerm(text), translation: insertTerm(translation) };
}

async function analyzeTurn(
  { lang, formality }: ConversationContext,
  { text }: LearnerTurn,
): Promise<Analysis> {
  const translatedLine = getLearnerLines(lang).find(
    ({ translation }) => ENGLISH_COLLATOR.compare(translation, text) === 0,
  );
  if (translatedLine && lang !== "en") {
    const correction = getLineText(translatedLine, formality);
    return { ...UNCHECKED_ANALYSIS, verdict: "native_language", correction };
  }

  const { correctedText, fixes } = applyErrorRules(text, lang);
  const translation = await standInGlossary.translateText(correctedText, lang);
  const analysis = {
    ...UNCHECKED_ANALYSIS,
    translation: truncateText(translation, MAX_STORED_TEXT_LENGTH),
  };
  if (fixes.length > 0)
    return { ...analysis, verdict: "corrected", correction: correctedText, fixes };

  const correctPatternKeys = matchCorrectForms(text, lang);
  return correctPatternKeys ? { ...analysis, verdict: "correct", correctPatternKeys } : analysis;
}

/** A scripted partner. A turn that none of its rules can judge stays "unchecked". */
export function createStandInTutor(): Tutor {
  return {
    async openConversation({ lang, formality, topic }, onText) {
      const { questions, title } = TUTOR_SCRIPTS[lang];
      const opening = renderLine(questions[0], formality);
      onText(opening.text);
      return { ...opening, title: topic ?? title };
    },

    async replyToTurn(context, _turn, onText) {
      const reply = selectReply(context);
      onText(reply.text);
      return reply;
    },

    analyzeTurn,

    async suggestReplies(context) {
      const { answers } = TUTOR_SCRIPTS[context.lang].questions[findQuestionIndex(context)];
      return answers.map((answer) => renderLine(answer, context.formality));
    },
  };
}
