import fc from "fast-check";
import { expect, test } from "vitest";

import { sliceRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";

import { languageArbitrary, textArbitrary } from "./arbitraries";

function getSentences(text, lang) {
  return splitSentences(text, lang).map((range) => sliceRange(text, range));
}

test.each([
  ["en", ["Mr. J. Smith paid 3.50.", "“Why?” she asked.", "So did I.", "Fine"]],
  ["es", ["—¿Qué escribes? —le preguntó la Sra. Ruiz.", "¡Nada!"]],
  ["fr", ["« Tu viens ? »", "M. Martin attend…", "Oui."]],
  ["de", ["Am 3. Mai kam z. B. Dr. Weiß.", "»Komm!«", "Er ging."]],
  ["it", ["Il dott. Rossi è qui.", "Entra!"]],
  ["pt", ["A Dra. Lima saiu.", "Volta já?"]],
  ["nl", ["Dhr. Smit komt.", "Echt?"]],
  ["pl", ["Mieszka przy ul. Długiej.", "Tak."]],
  ["ru", ["Это А. С. Пушкин.", "Кто-то ждёт."]],
  ["tr", ["Dr. Kaya 2. Cadde'de.", "İyi."]],
  ["ar", ["هل كتب الولد؟", "نعم، كتب."]],
  ["hi", ["बच्चा पढ़ता है।", "क्या तुम पढ़ते हो?"]],
  ["ko", ["학교에 가요.", "같이 갈까요?"]],
])("splits %s sentences", (lang, sentences) => {
  expect(getSentences(sentences.join(" "), lang)).toEqual(sentences);
});

test.each([
  ["ja", ["「行きます。」と言った。", "本当！？", "「はい。」"]],
  ["zh", ["他说：“好。”", "你呢?", "走吧！"]],
])("splits %s sentences without spaces", (lang, sentences) => {
  expect(getSentences(sentences.join(""), lang)).toEqual(sentences);
});

test("a line break ends a sentence", () => {
  expect(getSentences("Título\n\nverde que te\r\nquiero", "es")).toEqual([
    "Título",
    "verde que te",
    "quiero",
  ]);
});

test("the sentences of any text hold all of it but whitespace", () => {
  fc.assert(
    fc.property(textArbitrary, languageArbitrary, (text, lang) => {
      expect(getSentences(text, lang).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});
