import type { Tokenizer } from "lindera-wasm-nodejs-ipadic";

import {
  correctCounterReadings,
  groupMorphemes,
  isInflectable,
  type Morpheme,
} from "./japaneseMorphemes";
import { hasLetter, type Token } from "../../core/text/tokens";

const KANJI = /\p{Script=Han}/u;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

let tokenizerPromise: Promise<Tokenizer> | undefined;

async function loadTokenizer(): Promise<Tokenizer> {
  const { TokenizerBuilder } = await import("lindera-wasm-nodejs-ipadic");
  const builder = new TokenizerBuilder();
  builder.setDictionary("embedded://ipadic");
  // With whitespace kept, the surfaces add up to the input, which gives the UTF-16 offsets.
  builder.setKeepWhitespace(true);
  return builder.build();
}

function getReading(group: Morpheme[]): string | undefined {
  if (!group.every((morpheme) => morpheme.reading)) return undefined;
  return group
    .map((morpheme) => morpheme.reading)
    .join("")
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export async function tokenizeJapanese(text: string): Promise<Token[]> {
  const tokenizer = await (tokenizerPromise ??= loadTokenizer());
  const morphemes = correctCounterReadings(tokenizer.tokenize(text));
  let end = 0;
  return groupMorphemes(morphemes).flatMap((group) => {
    const surface = group.map((morpheme) => morpheme.surface).join("");
    const start = end;
    end += surface.length;
    if (!hasLetter(surface)) return [];

    const lemma = isInflectable(group[0]) ? group[0].baseForm : undefined;
    const reading = KANJI.test(surface) ? getReading(group) : undefined;
    return { start, end, ...(lemma && { lemma }), ...(reading && { reading }) };
  });
}
