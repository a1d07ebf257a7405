import type { LanguageCode } from "@/core/languages";

/** A part of a word, with the furigana or pinyin to set beside it. */
type RubySegment = { text: string; annotation?: string };

const KANJI_RUN = /([\p{Script=Han}ヶ]+)/u;
const HIRAGANA_ONLY = /^\p{Script=Hiragana}*$/u;

/** Anchors the reading on the word's own hiragana, so 食べ物 (たべもの) gives 食 (た), べ, 物 (もの). */
function alignFurigana(word: string, reading: string): RubySegment[] | undefined {
  const runs = word.split(KANJI_RUN).filter(Boolean);
  const patterns = runs.map((run) => {
    if (KANJI_RUN.test(run)) return "(.+)";
    return HIRAGANA_ONLY.test(run) ? `(${run})` : `(.{${run.length}})`;
  });
  const runReadings = reading.match(`^${patterns.join("")}$`)?.slice(1);
  return runReadings?.map((annotation, index) =>
    KANJI_RUN.test(runs[index]) ? { text: runs[index], annotation } : { text: runs[index] },
  );
}

function alignPinyin(word: string, reading: string): RubySegment[] | undefined {
  const characters = [...word];
  const syllables = reading.split(" ");
  if (characters.length !== syllables.length) return undefined;
  return characters.map((text, index) => ({ text, annotation: syllables[index] }));
}

/** A reading that cannot be aligned with the word's characters annotates the whole word. */
export function createRubySegments(
  word: string,
  reading: string,
  lang: LanguageCode,
): RubySegment[] {
  const segments = lang === "ja" ? alignFurigana(word, reading) : alignPinyin(word, reading);
  return segments ?? [{ text: word, annotation: reading }];
}
