import { z } from "zod";

type Language = {
  name: string;
  ownName: string;
  greeting: string;
  /** BCP 47 tag for speech synthesis. */
  speechLocale: string;
  isRightToLeft?: true;
  /** Written without spaces, so the server needs a tokenizer for it. */
  isUnspaced?: true;
  supportsVerticalText?: true;
};

/** The languages that can be studied, by ISO 639-1 code, in the order of the language picker. */
const DEFINITIONS = {
  es: { name: "Spanish", ownName: "Español", greeting: "Hola", speechLocale: "es-ES" },
  fr: { name: "French", ownName: "Français", greeting: "Salut", speechLocale: "fr-FR" },
  de: { name: "German", ownName: "Deutsch", greeting: "Hallo", speechLocale: "de-DE" },
  ja: {
    name: "Japanese",
    ownName: "日本語",
    greeting: "こんにちは",
    speechLocale: "ja-JP",
    isUnspaced: true,
    supportsVerticalText: true,
  },
  ar: {
    name: "Arabic",
    ownName: "العربية",
    greeting: "مرحبا",
    speechLocale: "ar-SA",
    isRightToLeft: true,
  },
  ko: {
    name: "Korean",
    ownName: "한국어",
    greeting: "안녕",
    speechLocale: "ko-KR",
    supportsVerticalText: true,
  },
  tr: { name: "Turkish", ownName: "Türkçe", greeting: "Merhaba", speechLocale: "tr-TR" },
  hi: { name: "Hindi", ownName: "हिन्दी", greeting: "नमस्ते", speechLocale: "hi-IN" },
  zh: {
    name: "Chinese",
    ownName: "中文",
    greeting: "你好",
    speechLocale: "zh-CN",
    isUnspaced: true,
    supportsVerticalText: true,
  },
  ru: { name: "Russian", ownName: "Русский", greeting: "Привет", speechLocale: "ru-RU" },
  en: { name: "English", ownName: "English", greeting: "Hello", speechLocale: "en-US" },
  it: { name: "Italian", ownName: "Italiano", greeting: "Ciao", speechLocale: "it-IT" },
  pt: { name: "Portuguese", ownName: "Português", greeting: "Olá", speechLocale: "pt-BR" },
  nl: { name: "Dutch", ownName: "Nederlands", greeting: "Hoi", speechLocale: "nl-NL" },
  pl: { name: "Polish", ownName: "Polski", greeting: "Cześć", speechLocale: "pl-PL" },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof DEFINITIONS;

export type UnspacedLanguageCode = {
  [Code in LanguageCode]: (typeof DEFINITIONS)[Code] extends { isUnspaced: true } ? Code : never;
}[LanguageCode];

export const LANGUAGES: Record<LanguageCode, Language> = DEFINITIONS;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
export const languageCodeSchema = z.enum(LANGUAGE_CODES);

const RIGHT_TO_LEFT_CODES: string[] = [
  ...LANGUAGE_CODES.filter((lang) => LANGUAGES[lang].isRightToLeft),
  // Native languages that cannot be studied.
  "fa",
  "he",
  "ur",
];

/** Accepts native languages too, because translations are written in those. */
export function isRightToLeft(lang: string): boolean {
  return RIGHT_TO_LEFT_CODES.includes(lang);
}

export function supportsVerticalText(lang: LanguageCode): boolean {
  return LANGUAGES[lang].supportsVerticalText ?? false;
}

export function isUnspacedLanguage(lang: LanguageCode): lang is UnspacedLanguageCode {
  return LANGUAGES[lang].isUnspaced ?? false;
}
