import { CONTEXT_MESSAGE_COUNT, type ConversationContext } from "@/core/contracts/tutor";
import { findGrammarPattern, getRegister } from "@/core/tutor/grammar";
import type { Prompt } from "@/functions/ai/modelClient";
import type { ModelTurn } from "@/functions/ai/modelTurns";
import {
  describeLevel,
  getLanguageName,
  QUOTED_DATA_RULE,
  quoteData,
} from "@/functions/ai/prompts";

import type { LearnerTurn } from "./Tutor";

export const SUGGESTION_COUNT = 3;
const SUGGESTION_CONTEXT_MESSAGE_COUNT = 6;

function describeStyle({ lang, level, formality }: ConversationContext): string[] {
  const { forms, example } = getRegister(lang, formality);
  return [
    `Level: ${describeLevel(level)}.`,
    `Register: ${formality}, whatever earlier turns used. ${forms} Example: ${example}`,
  ];
}

function describeSubject({ topic, source_excerpt }: ConversationContext): string[] {
  const lines: string[] = [];
  if (topic) lines.push(`The topic is ${quoteData(topic)}.`);
  if (source_excerpt) lines.push(`The learner is studying this text: ${quoteData(source_excerpt)}`);
  return lines;
}

function describePracticeGoals({
  lang,
  due_terms,
  weak_pattern_keys,
}: ConversationContext): string[] {
  const labels = weak_pattern_keys.flatMap((key) => findGrammarPattern(lang, key)?.label ?? []);
  const lines: string[] = [];
  if (due_terms.length > 0) {
    lines.push(`Where it is natural, use one of these words per turn: ${quoteData(due_terms)}.`);
  }
  if (labels.length > 0) {
    lines.push(`Prefer questions whose answers need this grammar: ${labels.join("; ")}.`);
  }
  return lines;
}

function describePartner(context: ConversationContext): string[] {
  const language = getLanguageName(context.lang);
  return [
    `You are a warm, curious conversation partner for a learner of ${language}.`,
    `Write only in ${language}, even when the learner does not.`,
    "Write one to three short sentences of plain text: react to the learner, then ask one question.",
    "If the topic is a situation, play the other person in it.",
    "Never correct or mention mistakes, because they are shown separately.",
    ...describeStyle(context),
    ...describeSubject(context),
    ...describePracticeGoals(context),
    QUOTED_DATA_RULE,
    "Answer with one JSON object that has these keys, in this order:",
    `"reply": what you say, in ${language}.`,
    `"translation": the reply in ${getLanguageName(context.native_lang)}.`,
  ];
}

/** Goes in the last turn, because models drift from the system prompt as a history grows. */
function buildReminder({ lang, level, formality }: ConversationContext): string {
  return `(Answer in JSON. Reply in ${getLanguageName(lang)}, level ${level}, ${formality} register.)`;
}

export function buildOpeningPrompt(context: ConversationContext): Prompt {
  const titleField = `"title": two to four words in ${getLanguageName(context.lang)} that name the topic.`;
  const instruction = context.topic
    ? "Greet the learner and open the conversation on the topic."
    : "Greet the learner and open the conversation on an everyday topic of your choice.";
  return {
    systemPrompt: [...describePartner(context), titleField].join("\n"),
    turns: [{ role: "user", content: `${instruction}\n\n${buildReminder(context)}` }],
  };
}

export function buildReplyPrompt(context: ConversationContext, turn: LearnerTurn): Prompt {
  const earlierTurns = context.history
    .slice(-(CONTEXT_MESSAGE_COUNT - 1))
    .map(({ role, text }): ModelTurn => ({ role, content: text }));
  return {
    systemPrompt: describePartner(context).join("\n"),
    turns: [
      ...earlierTurns,
      { role: "user", content: `${turn.text}\n\n${buildReminder(context)}` },
    ],
  };
}

export function buildSuggestionsPrompt(context: ConversationContext): Prompt {
  const language = getLanguageName(context.lang);
  const systemLines = [
    `A learner of ${language} does not know what to say next in a conversation.`,
    `Suggest ${SUGGESTION_COUNT} different one-sentence messages that the learner could send.`,
    "Answer the partner's last message, and make the last suggestion a question.",
    ...describeStyle(context),
    ...describeSubject(context),
    QUOTED_DATA_RULE,
    'Answer with one JSON object whose key "suggestions" is an array of objects with these keys:',
    `"text": the message, in ${language}.`,
    `"translation": the message in ${getLanguageName(context.native_lang)}.`,
  ];
  // Sent as a transcript, because a model given real turns answers as the partner.
  const transcriptLines = context.history
    .slice(-SUGGESTION_CONTEXT_MESSAGE_COUNT)
    .map(({ role, text }) => `${role === "user" ? "Learner" : "Partner"}: ${quoteData(text)}`);
  return {
    systemPrompt: systemLines.join("\n"),
    turns: [
      { role: "user", content: [...transcriptLines, "What can the learner say?"].join("\n") },
    ],
  };
}
