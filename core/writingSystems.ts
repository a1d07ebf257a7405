/** Han, kana, and CJK punctuation: the characters that are written without spaces. */
export const UNSPACED_CHARACTER =
  /[\p{Script=Han}\u3001-\u30FF\uFE10-\uFE19\uFE30-\uFE4F\uFF01-\uFF9F]/u;

export const HANGUL_SYLLABLE = /[\uAC00-\uD7A3]/;

export const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}\u0640]/u;

export const SENTENCE_END = /[.!?…:。！？：؟।॥」』][\s"'”’“»«)）]*$/;
