import { findRanges, sliceRange } from "../../core/text/ranges";
import { getTokens, type Token } from "../../core/text/tokens";

const HANZI = /\p{Script=Han}/u;
const HANZI_RUN = /\p{Script=Han}+/gu;

// Intl.Segmenter keeps frequent phrases such as 我不, 很好 and 去了 whole.
const LEADING_FUNCTION_WORD =
  /^(?:[我你您他她它][们們]?(?![们們好国國人])|很|也(?![许許])|[这這那都](?=是))(?=.)/u;
const TRAILING_PARTICLE = /(?<=[^目真似是为為除不罢罷])[的了]$/u;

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

function splitWords(hanzi: string): string[] {
  return [...segmenter.segment(hanzi)].flatMap(({ segment }) => {
    const firstWord = segment.match(LEADING_FUNCTION_WORD)?.[0];
    if (firstWord) return [firstWord, ...splitWords(segment.slice(firstWord.length))];
    return TRAILING_PARTICLE.test(segment) ? [segment.slice(0, -1), segment.slice(-1)] : segment;
  });
}

function tokenizeRun(hanzi: string, offset: number, romanize: Romanizer): Token[] {
  const syllables = romanize(hanzi);
  let end = offset;
  return splitWords(hanzi).map((word) => {
    const start = end;
    end += word.length;
    const reading = syllables.splice(0, [...word].length).join(" ");
    return { start, end, ...(!HANZI.test(reading) && { reading }) };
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
