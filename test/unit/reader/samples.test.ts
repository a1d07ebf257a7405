import { expect, test } from "vitest";

import { assertEnoughText } from "@/core/exercises/sourceLimits";
import { sliceRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";
import { GlossaryIndex } from "@/dev/dictionary/GlossaryIndex";
import { SAMPLE_TEXT_GLOSSARY } from "@/dev/samples/glossary";
import { readSamplePages, SAMPLE_DOCUMENTS } from "@/dev/samples/sampleDocuments";
import { tokenize } from "@/functions/text/tokenize";

const SAMPLES = Object.entries(SAMPLE_DOCUMENTS);
const glossary = new GlossaryIndex([SAMPLE_TEXT_GLOSSARY]);

async function readSampleText(name) {
  return (await readSamplePages(name)).join("\n\n");
}

test.each(SAMPLES)("the glossary has every word of sample %s", async (name, { lang }) => {
  const text = await readSampleText(name);
  const terms = (await tokenize(text, lang)).map((token) => token.lemma ?? sliceRange(text, token));
  expect(terms.filter((term) => !glossary.findWord(term, lang))).toEqual([]);
});

test.each(SAMPLES)("the glossary has every sentence of sample %s", async (name, { lang }) => {
  const text = await readSampleText(name);
  const sentences = splitSentences(text, lang).map((range) => sliceRange(text, range));
  expect(sentences.filter((sentence) => !glossary.findSentence(sentence, lang))).toEqual([]);
});

test.each(SAMPLES)("sample %s is long enough to make exercises from", async (name) => {
  const text = (await readSamplePages(name)).join("");

  expect(() => assertEnoughText(text)).not.toThrow();
});
