import { findRanges, sliceRange } from "@/core/text/ranges";
import { getTokens, type Token } from "@/core/text/tokens";

const HANZI = /\p{Script=Han}/u;
const HANZI_RUN = /\p{Script=Han}+/gu;

/** Returns one pinyin syllable per character, or the character itself when it has no reading. */
type Romanizer = (hanzi: string) => string[];

const segmenter = new Intl.Segmenter("zh", { granularity: "word" });
let romanizerPromise: Promise<Romanizer> | undefined;

async function loadRomanizer(): Promise<Romanizer> {
  const [{ pinyin }, { Converter }] = await Promise.all([
    import("pinyin-pro"),
    import("opencc-js/t2cn"),
  ]);
  // pinyin-pro resolves characters with several readings only in Simplified words.
  const toSimplified = Converter({ from: "tw", to: "cn" });
  return (hanzi) => pinyin(toSimplified(hanzi), { type: "array" });
}

function tokenizeRun(hanzi: string, offset: number, romanize: Romanizer): Token[] {
  const syllables = romanize(hanzi);
  return Array.from(segmenter.segment(hanzi), ({ segment, index }) => {
    const start = offset + index;
    const reading = syllables.splice(0, [...segment].length).join(" ");
    return { start, end: start + segment.length, ...(!HANZI.test(reading) && { reading }) };
  });
}

export async function tokenizeChinese(text: string): Promise<Token[]> {
  const romanize = await (romanizerPromise ??= loadRomanizer());
  // Segmenting run by run avoids Intl.Segmenter's quadratic cost in the length of its input.
  const chineseWords = findRanges(text, HANZI_RUN).flatMap((run) =>
    tokenizeRun(sliceRange(text, run), run.start, romanize),
  );
  const foreignText = text.replace(HANZI_RUN, (run) => " ".repeat(run.length));
  const foreignWords = getTokens(foreignText, "en", null);
  return [...chineseWords, ...foreignWords].sort((first, second) => first.start - second.start);
}
