import type { LookupRequest, Meaning, TranslationRequest } from "@/core/contracts/dictionary";

export type Dictionary = {
  /** Returns the meaning that the term has in its example, or null if the term is unknown. */
  lookUpWord(request: LookupRequest): Promise<Meaning | null>;
  translateSentence(request: TranslationRequest): Promise<string>;
};
