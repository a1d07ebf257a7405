import { z } from "zod";

import { LANGUAGES } from "./languages";

type NativeLanguage = { name: string; ownName: string };

/** The languages that translations and explanations can be written in, by ISO 639-1 code. */
export const NATIVE_LANGUAGES: Record<string, NativeLanguage> = {
  ...LANGUAGES,
  af: { name: "Afrikaans", ownName: "Afrikaans" },
  am: { name: "Amharic", ownName: "አማርኛ" },
  az: { name: "Azerbaijani", ownName: "Azərbaycanca" },
  bg: { name: "Bulgarian", ownName: "Български" },
  bn: { name: "Bengali", ownName: "বাংলা" },
  ca: { name: "Catalan", ownName: "Català" },
  cs: { name: "Czech", ownName: "Čeština" },
  da: { name: "Danish", ownName: "Dansk" },
  el: { name: "Greek", ownName: "Ελληνικά" },
  et: { name: "Estonian", ownName: "Eesti" },
  fa: { name: "Persian", ownName: "فارسی" },
  fi: { name: "Finnish", ownName: "Suomi" },
  gu: { name: "Gujarati", ownName: "ગુજરાતી" },
  he: { name: "Hebrew", ownName: "עברית" },
  hr: { name: "Croatian", ownName: "Hrvatski" },
  hu: { name: "Hungarian", ownName: "Magyar" },
  id: { name: "Indonesian", ownName: "Bahasa Indonesia" },
  kk: { name: "Kazakh", ownName: "Қазақша" },
  lt: { name: "Lithuanian", ownName: "Lietuvių" },
  lv: { name: "Latvian", ownName: "Latviešu" },
  mr: { name: "Marathi", ownName: "मराठी" },
  ms: { name: "Malay", ownName: "Bahasa Melayu" },
  nb: { name: "Norwegian", ownName: "Norsk" },
  pa: { name: "Punjabi", ownName: "ਪੰਜਾਬੀ" },
  ro: { name: "Romanian", ownName: "Română" },
  sk: { name: "Slovak", ownName: "Slovenčina" },
  sl: { name: "Slovenian", ownName: "Slovenščina" },
  sr: { name: "Serbian", ownName: "Српски" },
  sv: { name: "Swedish", ownName: "Svenska" },
  sw: { name: "Swahili", ownName: "Kiswahili" },
  ta: { name: "Tamil", ownName: "தமிழ்" },
  te: { name: "Telugu", ownName: "తెలుగు" },
  th: { name: "Thai", ownName: "ไทย" },
  tl: { name: "Filipino", ownName: "Filipino" },
  uk: { name: "Ukrainian", ownName: "Українська" },
  ur: { name: "Urdu", ownName: "اردو" },
  uz: { name: "Uzbek", ownName: "Oʻzbekcha" },
  vi: { name: "Vietnamese", ownName: "Tiếng Việt" },
};

export const nativeLanguageCodeSchema = z.enum(Object.keys(NATIVE_LANGUAGES));
