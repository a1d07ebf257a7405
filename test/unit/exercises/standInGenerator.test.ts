import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { summarizeItem } from "@/core/exercises/items";
import { splitPassages } from "@/core/exercises/sourceText";
import { LANGUAGE_CODES } from "@/core/languages";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { getGrammarPatterns } from "@/core/tutor/grammar";
import { EXERCISE_TEMPLATES } from "@/dev/exercises/exerciseTemplates";
import { createStandInExerciseGenerator } from "@/dev/exercises/standInExerciseGenerator";
import { generateItems } from "@/functions/exercises/generateItems";
import { createMaterial, createSourceWords } from "@/test/fixtures/exercises";

const TERMS = {
  ar: "مطرقة سلحفاة وسادة برتقالة",
  de: "Hammer Schildkröte Kissen Gurke",
  en: "hammer tortoise pillow cucumber",
  es: "martillo tortuga almohada pepino",
  fr: "marteau tortue oreiller concombre",
  hi: "हथौड़ा कछुआ तकिया खीरा",
  it: "martello tartaruga cuscino cetriolo",
  ja: "金槌 亀 枕 きゅうり",
  ko: "망치 거북이 베개 오이",
  nl: "hamer schildpad kussen komkommer",
  pl: "młotek żółw poduszka ogórek",
  pt: "martelo tartaruga travesseiro pepino",
  ru: "молоток черепаха подушка огурец",
  tr: "çekiç kaplumbağa yastık salatalık",
  zh: "锤子 乌龟 枕头 黄瓜",
};

function generateSet(types, materialFields) {
  return generateItems(
    createStandInExerciseGenerator(),
    { material: createMaterial(materialFields) },
    types,
  );
}

describe.each(LANGUAGE_CODES)("in %s", (lang) => {
  test("four bare words give items of all eight types", async () => {
    const words = createSourceWords(TERMS[lang].split(" "));

    const items = await generateSet(EXERCISE_TYPES, { lang, words, starredWords: [words[0]] });

    // A grammar drill has no room for an arbitrary word.
    const wordTypes = items
      .filter(({ type, word_id }) => word_id || type === "grammar")
      .map(({ type }) => type);
    expect(wordTypes.slice(0, 8)).toEqual(EXERCISE_TYPES);
  });

  test("every tracked pattern has drills", () => {
    expect(Object.keys(EXERCISE_TEMPLATES[lang].drills)).toEqual(
      getGrammarPatterns(lang).map(({ key }) => key),
    );
  });
});

test.each(["ar", "en", "es", "ja", "ko", "zh"])(
  "gap fills for the %s sample text are its own sentences",
  async (lang) => {
    const text = readFileSync(`dev/samples/texts/${lang}.txt`, "utf8");

    const items = await generateSet(["gap_fill"], { lang, passages: splitPassages(text, lang) });

    for (const item of items) expect(text).toContain(summarizeItem(item).solution[0].text);
  },
);

describe("a set for a grammar pattern", () => {
  const patterns = [
    { key: "gustar", label: "Verbs like gustar", example: "Me gustan los trenes." },
  ];

  test("starts with the learner's own sentence", async () => {
    const [item] = await generateSet(["grammar"], { patterns });

    expect(item.content).toMatchObject({
      sentence: "Me gusta los trenes.",
      answer: "Me gustan los trenes.",
    });
  });

  test("has 10 different sentences", async () => {
    const items = await generateSet(["grammar"], { patterns });

    expect(new Set(items.map(({ content }) => content.sentence)).size).toBe(10);
  });
});

test("terms that fit no sentence still give a full set", async () => {
  const words = createSourceWords(["x".repeat(200), "???", "😀", "la"]);

  expect(await generateSet(EXERCISE_TYPES, { words, starredWords: words })).toHaveLength(10);
});

test("a text that is one long word still gives a full set", async () => {
  const passages = ["a".repeat(200)];

  expect(await generateSet(["reading_match", "info_extract"], { passages })).toHaveLength(10);
});
