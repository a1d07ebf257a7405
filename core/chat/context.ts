import {
  CONTEXT_MESSAGE_COUNT,
  MAX_SOURCE_EXCERPT_LENGTH,
  type ConversationContext,
} from "@/core/contracts/tutor";
import type { Conversation, GrammarPattern, Message, Profile, Word } from "@/core/records/types";
import { getDueWords } from "@/core/scheduling/dueWords";
import { truncateText } from "@/core/text/characters";

const DUE_TERM_COUNT = 8;
const WEAK_PATTERN_COUNT = 3;

type ContextSources = {
  conversation: Conversation;
  profile: Profile;
  /** Oldest first. */
  earlierMessages: readonly Message[];
  words: readonly Word[];
  patterns: readonly GrammarPattern[];
  /** Text of the library item that the conversation is about; empty without one. */
  sourceText: string;
  now: number;
};

/** Laplace smoothing, so that 1 mistake in 1 use does not outrank 9 mistakes in 10. */
function estimateErrorRate({ correct, wrong }: GrammarPattern): number {
  return (wrong + 1) / (wrong + correct + 2);
}

function selectWeakPatterns(patterns: readonly GrammarPattern[]): GrammarPattern[] {
  return patterns
    .filter(({ wrong }) => wrong > 0)
    .sort((a, b) => estimateErrorRate(b) - estimateErrorRate(a))
    .slice(0, WEAK_PATTERN_COUNT);
}

/** Selects what the partner is told about the learner and the conversation so far. */
export function buildConversationContext(sources: ContextSources): ConversationContext {
  const { conversation, profile, earlierMessages, sourceText, now } = sources;
  const { lang, formality, topic } = conversation;
  const words = sources.words.filter((word) => word.lang === lang);
  const patterns = sources.patterns.filter((pattern) => pattern.lang === lang);

  return {
    lang,
    formality,
    topic,
    native_lang: profile.native_lang,
    level: profile.level,
    source_excerpt: truncateText(sourceText, MAX_SOURCE_EXCERPT_LENGTH) || null,
    due_terms: getDueWords(words, now)
      .slice(0, DUE_TERM_COUNT)
      .map(({ term }) => term),
    weak_pattern_keys: selectWeakPatterns(patterns).map(({ key }) => key),
    history: earlierMessages
      .filter(({ status }) => status === "sent")
      .slice(-CONTEXT_MESSAGE_COUNT)
      .map(({ role, text }) => ({ role, text })),
  };
}
