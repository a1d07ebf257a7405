import type { Glossary } from "@/dev/dictionary/Glossary";

import arabic from "./glossaries/ar.json";
import english from "./glossaries/en.json";
import spanishSentences from "./glossaries/es-sentences.json";
import spanishVerbs from "./glossaries/es-verbs.json";
import spanishWords from "./glossaries/es-words.json";
import japanese from "./glossaries/ja.json";
import korean from "./glossaries/ko.json";
import chinese from "./glossaries/zh.json";

/** Every word and sentence of the sample texts and the sample PDF. English is paraphrased. */
export const SAMPLE_TEXT_GLOSSARY: Glossary = {
  es: { words: { ...spanishWords, ...spanishVerbs }, sentences: spanishSentences },
  ja: japanese,
  ko: korean,
  zh: chinese,
  ar: arabic,
  en: english,
};
