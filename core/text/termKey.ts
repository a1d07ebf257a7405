import type { LanguageCode } from "@/core/languages";

// Soft hyphens, joiners, direction marks, variation selectors and the tatweel only affect layout.
const LAYOUT_CHARACTERS = /[\uFE00-\uFE0F\p{Cf}\u{E0100}-\u{E01EF}\u0640]/gu;
export const APOSTROPHES = /[\u00B4\u2018\u2019\u02BC]/g;
const TYPOGRAPHIC_HYPHEN = /\u2010/g;
const RUSSIAN_STRESS_MARKS = /[\u0300\u0301]/g;
const LOWERCASE_LATIN_WORD = /^[a-zß-öø-ÿ]+$/;

function applyLanguageRules(term: string, lang: LanguageCode): string {
  if (lang === "tr") return term.replaceAll("İ", "i").replaceAll("I", "ı");
  if (lang === "ru") return term.normalize("NFD").replace(RUSSIAN_STRESS_MARKS, "");
  return term;
}

/** Returns a key that is equal for two spellings of the same term. Word ids derive from it. */
export function termKey(term: string, lang: LanguageCode): string {
  // Most words of a page are already their own key, and normalization is slow on Hermes.
  if (LOWERCASE_LATIN_WORD.test(term)) return term;

  const normalizedTerm = term
    .replace(LAYOUT_CHARACTERS, "")
    // Before NFKC, which decomposes U+00B4 into a space and a combining accent.
    .replace(APOSTROPHES, "'")
    .normalize("NFKC")
    .replace(TYPOGRAPHIC_HYPHEN, "-")
    .replace(/\s+/g, " ")
    .trim();
  return applyLanguageRules(normalizedTerm, lang).toLowerCase().normalize("NFC");
}
