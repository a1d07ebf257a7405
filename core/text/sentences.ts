import type { LanguageCode } from "@/core/languages";

import { findRanges, sliceRange, type TextRange } from "./ranges";

// French sets a space before a closing guillemet; in German the same sign opens a quotation.
const SPACED_TERMINATOR = String.raw`(?<![.!?…؟।॥])[.!?…؟।॥]+(?:["'’‘”“»«)\]]|[ \u00A0\u202F]»)*(?=\s|$)`;
const UNSPACED_TERMINATOR = String.raw`(?:[。！？｡]|[!?](?=[\u3001-\u9FFF]))[。！？!?]*[」』）】》〉”’)]*`;
const BOUNDARY = new RegExp(`${UNSPACED_TERMINATOR}|${SPACED_TERMINATOR}|\\n`, "g");

const LOWERCASE_CONTINUATION = /^[\s—–-]*\p{Ll}/u;
const JAPANESE_QUOTATION = /^[」』）](?:と|って)/;
const LAST_WORD = /[\p{L}\p{M}\p{N}]+$/u;
const INITIAL = /^(?!I|Я)\p{Lu}$/u;
const ORDINAL_NUMBER = /^\d{1,2}$/;
const CONTEXT_LENGTH = 12;

/** Abbreviations that usually precede a capital letter or a number. */
const ABBREVIATIONS: Partial<Record<LanguageCode, RegExp>> = {
  ar: /^[دأ]$/,
  de: /^(?:dr|prof|hr|fr|nr|st|bzw|ca|vgl|ggf|evtl|inkl|sog|z|d|u)$/i,
  en: /^(?:mr|mrs|ms|dr|prof|st|mt|vs|fig|vol|p|pp|e|g)$/i,
  es: /^(?:sr|sra|srta|sres|dr|dra|dña|prof|av|avda|pág|núm|ej|ee)$/i,
  fr: /^(?:mme|mlle|mm|dr|pr|st|ste|av|cf|ex|p)$/i,
  hi: /^(?:डॉ|प्रो|पं|रु)$/,
  it: /^(?:sig|dott|prof|avv|ing|pag|es)$/i,
  nl: /^(?:dhr|mevr|mw|dr|drs|prof|mr|ir|bijv|nr|blz|ca)$/i,
  pl: /^(?:dr|prof|inż|ul|al|św|np|tzw|godz|ok|p)$/i,
  pt: /^(?:sr|sra|srta|dr|dra|prof|profa|av|pág|ex)$/i,
  ru: /^(?:ул|проф|стр|им|т|д)$/i,
  tr: /^(?:dr|prof|doç|sn|av|cad|sok|örn)$/i,
};

/** Languages that write an ordinal number with a full stop, as in "3. Mai". */
const DOTTED_ORDINAL_LANGUAGES: LanguageCode[] = ["de", "tr"];

function isAbbreviation(word: string, lang: LanguageCode): boolean {
  if (ORDINAL_NUMBER.test(word)) return DOTTED_ORDINAL_LANGUAGES.includes(lang);
  return INITIAL.test(word) || (ABBREVIATIONS[lang]?.test(word) ?? false);
}

function isSentenceEnd(text: string, boundary: TextRange, lang: LanguageCode): boolean {
  const terminator = sliceRange(text, boundary);
  if (terminator === "\n") return true;

  const textAfter = text.slice(boundary.end, boundary.end + CONTEXT_LENGTH);
  if (JAPANESE_QUOTATION.test(terminator.slice(-1) + textAfter)) return false;
  if (/^\s/.test(textAfter) && LOWERCASE_CONTINUATION.test(textAfter)) return false;
  if (terminator !== ".") return true;

  const textBefore = text.slice(Math.max(0, boundary.start - CONTEXT_LENGTH), boundary.start);
  return !isAbbreviation(textBefore.match(LAST_WORD)?.[0] ?? "", lang);
}

function trimRange(text: string, range: TextRange): TextRange {
  const content = sliceRange(text, range);
  const start = range.end - content.trimStart().length;
  return { start, end: start + content.trim().length };
}

/** Returns the sentences of `text` without surrounding whitespace. A line break ends a sentence. */
export function splitSentences(text: string, lang: LanguageCode): TextRange[] {
  const ends = findRanges(text, BOUNDARY)
    .filter((boundary) => isSentenceEnd(text, boundary, lang))
    .map((boundary) => boundary.end);
  return [...ends, text.length]
    .map((end, index) => trimRange(text, { start: ends[index - 1] ?? 0, end }))
    .filter((range) => range.start < range.end);
}
