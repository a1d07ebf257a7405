import {
  CONTEXT_MESSAGE_COUNT,
  MAX_SOURCE_EXCERPT_LENGTH,
  type ConversationContext,
} from "@/core/contracts/tutor";
import { sortWeakestFirst } from "@/core/exercises/patternStrength";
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

/** Selects what the partner is told about the learner and the conversation so far. */
export function buildConversationContext(sources: ContextSources): ConversationContext {
  const { conversation, profile, earlierMessages, sourceText, now } = sources;
  const { lang, formality, topic } = conversation;
  const words = sources.words.filter((word) => word.lang === lang);
  const weakPatterns = sources.patterns.filter(
    (pattern) => pattern.lang === lang && pattern.wrong > 0,
  );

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
    weak_pattern_keys: sortWeakestFirst(weakPatterns)
      .slice(0, WEAK_PATTERN_COUNT)
      .map(({ key }) => key),
    history: earlierMessages
      .filter(({ status }) => status === "sent")
      .slice(-CONTEXT_MESSAGE_COUNT)
      .map(({ role, text }) => ({ role, text })),
  };
}
