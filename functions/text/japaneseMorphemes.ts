/** An IPADIC entry. An unknown word has only `surface` and `partOfSpeech`. */
export type Morpheme = {
  surface: string;
  partOfSpeech: string;
  partOfSpeechSubcategory1?: string;
  partOfSpeechSubcategory2?: string;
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
const NUMERAL = "数";
const COUNTER = "助数詞";
const NATIVE_COUNT_READINGS: Partial<Record<string, string>> = { 一人: "ヒトリ", 二人: "フタリ" };

export function isInflectable(morpheme: Morpheme): boolean {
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
export function groupMorphemes(morphemes: Morpheme[]): Morpheme[][] {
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

function isNumeral(morpheme: Morpheme | undefined): morpheme is Morpheme {
  return morpheme?.partOfSpeechSubcategory1 === NUMERAL || /^\d+$/.test(morpheme?.surface ?? "");
}

/**
 * IPADIC reads a numeral and its counter apart, which misses their sound changes (一本 is いっぽん,
 * not いちほん). They get no reading, except in the few cases that are certain.
 */
export function correctCounterReadings(morphemes: Morpheme[]): Morpheme[] {
  const result: Morpheme[] = [];
  for (const morpheme of morphemes) {
    const numeral = result.at(-1);
    const isMonth = morpheme.surface === "月";
    if (!(isMonth || morpheme.partOfSpeechSubcategory2 === COUNTER) || !isNumeral(numeral)) {
      result.push(morpheme);
      continue;
    }
    result.pop();
    const surface = numeral.surface + morpheme.surface;
    const reading = NATIVE_COUNT_READINGS[surface];
    if (reading && !isNumeral(result.at(-1))) {
      result.push({ ...morpheme, surface, reading });
    } else {
      result.push(
        { ...numeral, reading: undefined },
        { ...morpheme, reading: isMonth ? "ガツ" : undefined },
      );
    }
  }
  return result;
}
