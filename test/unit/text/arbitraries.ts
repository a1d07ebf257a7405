import fc from "fast-check";

import { LANGUAGE_CODES } from "@/core/languages";

// prettier-ignore
const FRAGMENTS = [
  "l’", "École", "can't", "İz", "Straße", "доро\u0301га", "كَتَبَ", "बच्\u200Dचा", "학생", "食べた", "一人", "马上",
  "我不", "𠮷", "😀", "12", "Dr", "-", "'", "\u00AD", " ", " ", "\n", ".", "?", "。", "」", "»", ",", "|",
];

export const languageArbitrary = fc.constantFrom(...LANGUAGE_CODES);

export const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 30, size: "max" })
  .map((fragments) => fragments.join(""));
