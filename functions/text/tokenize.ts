import { tokenizeChinese } from "./chineseTokenizer";
import { tokenizeJapanese } from "./japaneseTokenizer";
import {
  isUnspacedLanguage,
  type LanguageCode,
  type UnspacedLanguageCode,
} from "../../core/languages";
import { encodedTokensSchema } from "../../core/records/fields";
import { encodeTokens, getTokens, type Token } from "../../core/text/tokens";

const TOKENIZERS: Record<UnspacedLanguageCode, (text: string) => Promise<Token[]>> = {
  ja: tokenizeJapanese,
  zh: tokenizeChinese,
};

/** Returns the tappable words of `text`. The dictionaries for ja and zh load on first use. */
export async function tokenize(text: string, lang: LanguageCode): Promise<Token[]> {
  return isUnspacedLanguage(lang) ? TOKENIZERS[lang](text) : getTokens(text, lang, null);
}

/**
 * Returns the value of the `tokens` field for exactly this `text`: null for a spaced language, or
 * when it would exceed the field's limit. The Japanese dictionary takes about 130 MB, so a
 * function that calls this needs 512 MiB.
 */
export async function createEncodedTokens(
  text: string,
  lang: LanguageCode,
): Promise<string | null> {
  if (!isUnspacedLanguage(lang)) return null;
  return encodedTokensSchema.safeParse(encodeTokens(await tokenize(text, lang))).data ?? null;
}
