import type { Tokenizer } from "lindera-wasm-nodejs-ipadic";

import { hasLetter, type Token } from "@/core/text/tokens";

/** An IPADIC entry. An unknown word has only `surface` and `partOfSpeech`. */
type Morpheme = {
  surface: string;
  partOfSpeech: string;
  partOfSpeechSubcategory1?: string;
  conjugationForm?: string;
  baseForm?: string;
  reading?: string;
};

const VERB = "動詞";
const ADJECTIVE = "形容詞";
const AUXILIARY = "助動詞";
const PARTICLE = "助詞";
const SUFFIX = "接尾";
const COPULA_CONJUGATIONS = ["特殊・ダ", "特殊・デス"];
const ENDING_PARTICLES = ["て", "で", "ば", "たり", "だり"];
/** The progressive いる, and verbs that are contracted with the て before them. */
const ENDING_VERBS = ["いる", "てる", "でる", "ちゃう", "じゃう", "とく"];
const DEPENDENT = "非自立";
const CASE_PARTICLE = "格助詞";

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

function isInflectable(morpheme: Morpheme): boolean {
  return [VERB, ADJECTIVE, AUXILIARY].includes(morpheme.partOfSpeech);
}

function isEnding(morpheme: Morpheme, previous: Morpheme): boolean {
  const { surface, baseForm = "", conjugationForm = "" } = morpheme;
  const category = morpheme.partOfSpeechSubcategory1;
  switch (morpheme.partOfSpeech) {
    case AUXILIARY:
      // The copula is a word of its own, except in the polite negative past ませんでした.
      return !COPULA_CONJUGATIONS.includes(conjugationForm) || previous.surface === "ん";
    case VERB:
      return category === SUFFIX || (category === DEPENDENT && ENDING_VERBS.includes(baseForm));
    case PARTICLE:
      return category !== CASE_PARTICLE && ENDING_PARTICLES.includes(surface);
    default:
      return false;
  }
}

/** Groups each verb or adjective with its endings. Every other morpheme is a group of one. */
function groupMorphemes(morphemes: Morpheme[]): Morpheme[][] {
  const groups: Morpheme[][] = [];
  morphemes.forEach((morpheme, index) => {
    const group = groups.at(-1);
    if (group && isInflectable(group[0]) && isEnding(morpheme, morphemes[index - 1])) {
      group.push(morpheme);
    } else {
      groups.push([morpheme]);
    }
  });
  return groups;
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
  let end = 0;
  return groupMorphemes(tokenizer.tokenize(text)).flatMap((group) => {
    const surface = group.map((morpheme) => morpheme.surface).join("");
    const start = end;
    end += surface.length;
    if (!hasLetter(surface)) return [];

    const lemma = isInflectable(group[0]) ? group[0].baseForm : undefined;
    const reading = KANJI.test(surface) ? getReading(group) : undefined;
    return { start, end, ...(lemma && { lemma }), ...(reading && { reading }) };
  });
}
