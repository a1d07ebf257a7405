const CONSONANT = "[\\u0915-\\u0939\\u0958-\\u095F]\\u093C?";
const VOWEL_SIGN_I = "\u093F";
const SIGN_BEFORE_CLUSTER = new RegExp(
  `${VOWEL_SIGN_I}((?:${CONSONANT}\\u094D)*${CONSONANT})`,
  "g",
);
const SIGN_AT_WORD_START = new RegExp(`(?<=^|\\s)${VOWEL_SIGN_I}`, "g");

/** Up to this ratio, signs at the start of a word are taken for typing errors. */
const MAX_MISPLACED_SIGN_RATIO = 0.1;

/**
 * The vowel sign i is drawn before its consonant but encoded after it. Files that keep the drawing
 * order are recognised by words that start with the sign.
 */
export function restoreDevanagariOrder(text: string): string {
  const signCount = text.split(VOWEL_SIGN_I).length - 1;
  const misplacedCount = text.match(SIGN_AT_WORD_START)?.length ?? 0;
  if (misplacedCount <= MAX_MISPLACED_SIGN_RATIO * signCount) return text;
  return text.replace(SIGN_BEFORE_CLUSTER, `$1${VOWEL_SIGN_I}`);
}
