const VARIANT_CHARACTERS = /[ァ-ヶة가-힣]/g;
const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);

/** NFKD turns the letters of a keyboard into initial consonants and vowels. */
function splitJamo(letters: string): string[] {
  return letters.normalize("NFKD").split(" ");
}

// The keys that type each part of a Hangul syllable, in Unicode order.
const INITIAL_KEYS = splitJamo("ㄱ ㄲ ㄴ ㄷ ㄸ ㄹ ㅁ ㅂ ㅃ ㅅ ㅆ ㅇ ㅈ ㅉ ㅊ ㅋ ㅌ ㅍ ㅎ");
const VOWEL_KEYS = splitJamo(
  "ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ",
);
const FINAL_KEYS = [
  "",
  ...splitJamo(
    "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ",
  ),
];

function toKeystrokes(syllable: string): string {
  const index = syllable.charCodeAt(0) - "가".charCodeAt(0);
  const openSyllableIndex = Math.floor(index / FINAL_KEYS.length);
  return (
    INITIAL_KEYS[Math.floor(openSyllableIndex / VOWEL_KEYS.length)] +
    VOWEL_KEYS[openSyllableIndex % VOWEL_KEYS.length] +
    FINAL_KEYS[index % FINAL_KEYS.length]
  );
}

function foldCharacter(character: string): string {
  if (character === "ة") return "ه";
  if (character >= "가") return toKeystrokes(character);
  return String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET);
}

/**
 * Folds katakana to hiragana, ة to ه, and Hangul to its keystrokes, so that 한 is a prefix of 하나
 * as it is while typing. Separate from `toSearchKey`, which also grades typed answers.
 */
export function foldSpellingVariants(searchKey: string): string {
  return searchKey.replace(VARIANT_CHARACTERS, foldCharacter);
}
