import { APOSTROPHES } from "./termKey";

// Accents, Arabic vowel signs and tatweel, the nukta, and format characters. Devanagari vowel
// signs and kana voicing marks are kept, because they distinguish letters.
const IGNORED_CHARACTERS = /[\u0300-\u036F\u064B-\u065F\u0670\u0640\u093C\p{Cf}]/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Letters and signs that Unicode does not decompose. */
// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", ı: "i", ى: "ي", "\u2010": "-",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/**
 * Folds case and accents, so that `toSearchKey(text).includes(toSearchKey(query))` finds "Árbol"
 * for "arbol". Whitespace is kept. The key's length can differ from that of `text`.
 */
export function toSearchKey(text: string): string {
  // Normalization is a call into the platform on Hermes, and most translations do not need it.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .normalize("NFC");
}
