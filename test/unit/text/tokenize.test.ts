import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";

import { MAX_PAGE_LENGTH } from "@/core/records/library";
import { sliceRange } from "@/core/text/ranges";
import { getTokens } from "@/core/text/tokens";
import { createEncodedTokens, tokenize } from "@/functions/text/tokenize";

import { languageArbitrary, textArbitrary } from "./arbitraries";

const DICTIONARY_LOAD_TIMEOUT_MS = 30_000;

async function splitWords(text, lang) {
  return (await tokenize(text, lang)).map((token) => sliceRange(text, token));
}

beforeAll(() => Promise.all([tokenize("", "ja"), tokenize("", "zh")]), DICTIONARY_LOAD_TIMEOUT_MS);

test.each([
  ["en", "'We can't stay,' she said.", "We can't stay she said"],
  ["fr", "L’école, l'école aujourd’hui", "L’ école l' école aujourd’hui"],
  ["fr", "jusqu'à l'arc-en-ciel", "jusqu' à l' arc-en-ciel"],
  ["it", "Dell'acqua e un’amica.", "Dell' acqua e un’ amica"],
  ["de", "Wie geht´s? Gibt‘s Tee?", "Wie geht´s Gibt‘s Tee"],
  ["ru", "Кто-то ждёт.", "Кто-то ждёт"],
  ["de", "Er rief:»Komm!«(leise)", "Er rief Komm leise"],
  ["de", "Zei\u00ADtung, Auf\u200Clage", "Zei\u00ADtung Auf\u200Clage"],
  ["hi", "बच्\u200Dचा हिंदी पढ़ता है।", "बच्\u200Dचा हिंदी पढ़ता है"],
  ["ar", "كَتَبَ الوَلَدُ،", "كَتَبَ الوَلَدُ"],
  ["ar", "ـــ نعم", "نعم"],
  ["es", "—¿Tienes 20 años?—dijo 😀", "Tienes años dijo"],
  ["pt", "Dá-me o guarda-chuva.", "Dá-me o guarda-chuva"],
  ["nl", "Twee auto's - één fiets", "Twee auto's één fiets"],
  ["pl", "„Zażółć” gęślą…", "Zażółć gęślą"],
  ["tr", "İstanbul'da mı?", "İstanbul'da mı"],
  ["ko", "“나는 3일에 가요.”", "나는 3일에 가요"],
  ["ja", "😀パンを食べませんでした。", "パン を 食べませんでした"],
  ["ja", "学生でした。本を読んでいます。", "学生 でした 本 を 読んでいます"],
  ["zh", "他从马上下来。", "他 从 马上 下来"],
  ["zh", "我不明白，他们去了Apple。", "我 不 明白 他们 去 了 Apple"],
])("splits %s: %s", async (lang, text, expected) => {
  expect(await splitWords(text, lang)).toEqual(expected.split(" "));
});

test("a Japanese verb carries its base form and reading", async () => {
  expect(await tokenize("食べませんでした", "ja")).toEqual([
    { start: 0, end: 8, lemma: "食べる", reading: "たべませんでした" },
  ]);
});

test.each([
  ["ja", "12月", ["がつ"]],
  ["ja", "一人", ["ひとり"]],
  ["ja", "三匹", [undefined, undefined]],
  ["zh", "银行", ["yín háng"]],
  ["zh", "銀行", ["yín háng"]],
])("reads %s %s as %j", async (lang, text, expected) => {
  expect((await tokenize(text, lang)).map((token) => token.reading)).toEqual(expected);
});

describe("stored tokens", () => {
  test("text without them is split by character, and Latin words stay whole", () => {
    const text = "𠮷野でiPadを。";

    const words = getTokens(text, "ja", null).map((token) => sliceRange(text, token));

    expect(words).toEqual(["𠮷", "野", "で", "iPad", "を"]);
  });

  test("a spaced language has none", async () => {
    expect(await createEncodedTokens("un gato", "es")).toBeNull();
  });

  test("tokens that would exceed the field's limit are not stored", async () => {
    expect(await createEncodedTokens("装装装装，".repeat(MAX_PAGE_LENGTH / 5), "zh")).toBeNull();
  });

  test("tokens beyond the text or malformed are ignored", () => {
    expect(getTokens("猫", "ja", ",1|,5|x,y")).toEqual([{ start: 0, end: 1 }]);
  });

  test("the app decodes the tokens that the server found", () =>
    fc.assert(
      fc.asyncProperty(textArbitrary, fc.constantFrom("ja", "zh"), async (text, lang) => {
        const encodedTokens = await createEncodedTokens(text, lang);
        expect(getTokens(text, lang, encodedTokens)).toEqual(await tokenize(text, lang));
      }),
    ));
});

test("every letter of any text is in exactly one word", () =>
  fc.assert(
    fc.asyncProperty(textArbitrary, languageArbitrary, async (text, lang) => {
      const words = await splitWords(text, lang);
      expect(words.join("").match(/\p{L}/gu)).toEqual(text.match(/\p{L}/gu));
    }),
  ));
