import { z } from "zod";

/** The languages that can be studied, in the order of the language picker. */
// prettier-ignore
export const LANGUAGE_CODES = [
  "es", "fr", "de", "ja", "ar", "ko", "tr", "hi", "zh", "ru", "en", "it", "pt", "nl", "pl",
] as const;

export const languageCodeSchema = z.enum(LANGUAGE_CODES);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

type Language = {
  name: string;
  ownName: string;
  greeting: string;
  /** BCP 47 tag for speech synthesis. */
  speechLocale: string;
};

export const LANGUAGES: Record<LanguageCode, Language> = {
  es: { name: "Spanish", ownName: "Español", greeting: "Hola", speechLocale: "es-ES" },
  fr: { name: "French", ownName: "Français", greeting: "Salut", speechLocale: "fr-FR" },
  de: { name: "German", ownName: "Deutsch", greeting: "Hallo", speechLocale: "de-DE" },
  ja: { name: "Japanese", ownName: "日本語", greeting: "こんにちは", speechLocale: "ja-JP" },
  ar: { name: "Arabic", ownName: "العربية", greeting: "مرحبا", speechLocale: "ar-SA" },
  ko: { name: "Korean", ownName: "한국어", greeting: "안녕", speechLocale: "ko-KR" },
  tr: { name: "Turkish", ownName: "Türkçe", greeting: "Merhaba", speechLocale: "tr-TR" },
  hi: { name: "Hindi", ownName: "हिन्दी", greeting: "नमस्ते", speechLocale: "hi-IN" },
  zh: { name: "Chinese", ownName: "中文", greeting: "你好", speechLocale: "zh-CN" },
  ru: { name: "Russian", ownName: "Русский", greeting: "Привет", speechLocale: "ru-RU" },
  en: { name: "English", ownName: "English", greeting: "Hello", speechLocale: "en-US" },
  it: { name: "Italian", ownName: "Italiano", greeting: "Ciao", speechLocale: "it-IT" },
  pt: { name: "Portuguese", ownName: "Português", greeting: "Olá", speechLocale: "pt-BR" },
  nl: { name: "Dutch", ownName: "Nederlands", greeting: "Hoi", speechLocale: "nl-NL" },
  pl: { name: "Polish", ownName: "Polski", greeting: "Cześć", speechLocale: "pl-PL" },
};

/** Accepts native languages too, because translations are written in those. */
export function isRightToLeft(lang: string): boolean {
  return ["ar", "fa", "he", "ur"].includes(lang);
}

export function supportsVerticalText(lang: LanguageCode): boolean {
  return lang === "zh" || lang === "ja" || lang === "ko";
}

/** Languages written without spaces, whose word boundaries are computed on the server. */
export function isUnspacedLanguage(lang: LanguageCode): lang is "zh" | "ja" {
  return lang === "zh" || lang === "ja";
}
