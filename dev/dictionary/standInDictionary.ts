import type { Dictionary } from "@/functions/dictionary/Dictionary";

import { standInGlossary } from "./standInGlossary";

/** Answers in English from the glossaries, ignoring context. It never guesses an unknown term. */
export function createStandInDictionary(): Dictionary {
  return {
    async lookUpWord({ term, lang }) {
      const entry = standInGlossary.findWord(term, lang);
      if (!entry) return null;
      return {
        translation: entry.translation,
        base_form: entry.baseForm,
        grammar_note: entry.grammarNote,
        definition: null,
        reading: null,
      };
    },

    translateSentence: ({ text, lang }) => standInGlossary.translateText(text, lang),
  };
}
