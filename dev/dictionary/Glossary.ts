import type { LanguageCode } from "@/core/languages";

/**
 * English translations for the stand-ins. Keys match in any letter case, and sentences with or
 * without their outer punctuation. A JSON file of this shape can be assigned without a cast:
 *
 *     { "es": {
 *       "words": { "faro": "lighthouse", "bajaba": ["went down", "bajar", "verb, imperfect"] },
 *       "sentences": { "El viejo guardó silencio.": "The old man kept silent." } } }
 *
 * Japanese words are keyed by base form (食べる); all others as they appear in the text.
 */
export type Glossary = Partial<Record<LanguageCode, LanguageGlossary>>;

export type LanguageGlossary = {
  /** A translation, or `[translation, base form, grammar note]` with "" for no base form. */
  words: Record<string, string | string[]>;
  sentences?: Record<string, string>;
};
