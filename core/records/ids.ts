import { v5 as uuidV5 } from "uuid";

import type { LanguageCode } from "../languages";
import { termKey } from "../text/termKey";

// Part of the stored format: a different namespace would give existing records new ids.
const ID_NAMESPACE = "7f1d6f0e-52b4-4c55-9a3e-0c8f4f6b9d21";

/** Derives a UUID from `parts`, so that two devices creating the same thing create one record. */
export function deriveId(...parts: (string | number)[]): string {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

export function deriveProfileId(userId: string): string {
  return deriveId("profile", userId);
}

export function deriveWordId(userId: string, lang: LanguageCode, term: string): string {
  return deriveId("word", userId, lang, termKey(term, lang));
}

export function deriveGrammarPatternId(userId: string, lang: LanguageCode, key: string): string {
  return deriveId("grammarPattern", userId, lang, key);
}

/** The id of the assistant's answer to a message, or of the opening turn of a conversation. */
export function deriveReplyId(messageOrConversationId: string): string {
  return deriveId("reply", messageOrConversationId);
}
