import type { LanguageCode } from "@/core/languages";
import { sliceRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";
import { termKey } from "@/core/text/termKey";
import { tokenize } from "@/functions/text/tokenize";

import type { Glossary } from "./Glossary";

const OUTER_PUNCTUATION = /^[\p{P}\s]+|[\p{P}\s]+$/gu;

type GlossaryEntry = { translation: string; baseForm: string | null; grammarNote: string | null };
type LanguageIndex = { words: Map<string, GlossaryEntry>; sentences: Map<string, string> };

function toSentenceKey(sentence: string, lang: LanguageCode): string {
  return termKey(sentence, lang).replace(OUTER_PUNCTUATION, "");
}

function buildLanguageIndex(glossaries: Glossary[], lang: LanguageCode): LanguageIndex {
  const index: LanguageIndex = { words: new Map(), sentences: new Map() };
  for (const { words, sentences = {} } of glossaries.flatMap((glossary) => glossary[lang] ?? [])) {
    for (const [term, value] of Object.entries(words)) {
      const [translation, baseForm, grammarNote] = [value].flat();
      const entry = { translation, baseForm: baseForm || null, grammarNote: grammarNote || null };
      index.words.set(termKey(term, lang), entry);
    }
    for (const [sentence, translation] of Object.entries(sentences)) {
      index.sentences.set(toSentenceKey(sentence, lang), translation);
    }
  }
  return index;
}

/** Looks words and sentences up in several glossaries, of which the later ones take precedence. */
export class GlossaryIndex {
  private readonly languageIndexes = new Map<LanguageCode, LanguageIndex>();

  constructor(private readonly glossaries: Glossary[]) {}

  findWord(term: string, lang: LanguageCode): GlossaryEntry | undefined {
    return this.getLanguageIndex(lang).words.get(termKey(term, lang));
  }

  findSentence(sentence: string, lang: LanguageCode): string | undefined {
    return this.getLanguageIndex(lang).sentences.get(toSentenceKey(sentence, lang));
  }

  /** Translates each sentence of `text`. One that no glossary has is marked "Word by word:". */
  async translateText(text: string, lang: LanguageCode): Promise<string> {
    const wholeTranslation = this.findSentence(text, lang);
    if (wholeTranslation) return wholeTranslation;

    const translations = splitSentences(text, lang).map(async (range) => {
      const sentence = sliceRange(text, range);
      return this.findSentence(sentence, lang) ?? this.translateWordByWord(sentence, lang);
    });
    return (await Promise.all(translations)).join(" ").trim();
  }

  /** Gives the first sense of each word, and an unknown word untranslated in brackets. */
  private async translateWordByWord(sentence: string, lang: LanguageCode): Promise<string> {
    const glosses = (await tokenize(sentence, lang)).map((token) => {
      const surface = sliceRange(sentence, token);
      const entry = this.findWord(surface, lang) ?? this.findWord(token.lemma ?? surface, lang);
      return entry?.translation.split(/[,;] /)[0] ?? `[${surface}]`;
    });
    return glosses.length > 0 ? `Word by word: ${glosses.join(" · ")}.` : sentence;
  }

  private getLanguageIndex(lang: LanguageCode): LanguageIndex {
    const index = this.languageIndexes.get(lang) ?? buildLanguageIndex(this.glossaries, lang);
    this.languageIndexes.set(lang, index);
    return index;
  }
}
