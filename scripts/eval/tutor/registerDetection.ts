import type { LanguageCode } from "@/core/languages";

export type DetectedRegister = "casual" | "polite";

/** Languages whose every sentence shows its register, so that no polite ending means casual. */
const POLITE_ENDINGS: Partial<Record<LanguageCode, RegExp>> = {
  ja: /です|ます|ました|ません|でした|でしょう|ましょう|ください/,
  ko: /(요|죠|니다|니까)(?![가-힣])/,
};

const PRONOUNS: Partial<Record<LanguageCode, Record<DetectedRegister, string>>> = {
  de: { casual: "[Dd]u|dich|dir|dein|deine", polite: "Sie|Ihnen|Ihre" },
  es: { casual: "[Tt]ú|[Tt]e|ti|tu|tus|contigo", polite: "[Uu]sted" },
  fr: { casual: "[Tt]u|te|toi|ta|tes", polite: "[Vv]ous|votre|vos" },
  hi: { casual: "तुम|तुम्हें|तुमने|तुम्हारा|तुम्हारी", polite: "आप|आपको|आपने|आपका|आपकी" },
  it: { casual: "[Tt]u|[Tt]i|te|tuo|tua", polite: "Lei|Suo|Sua" },
  nl: { casual: "[Jj]e|[Jj]ij|jou|jouw", polite: "[Uu]|[Uu]w" },
  pt: { casual: "[Vv]ocê", polite: "senhora?" },
  ru: { casual: "[Тт]ы|тебя|тебе|твой|твоя", polite: "[Вв]ы|[Вв]ас|[Вв]ам|[Вв]аша?" },
};

function containsWord(text: string, wordPattern: string): boolean {
  return new RegExp(String.raw`(?<![\p{L}\p{M}])(${wordPattern})(?![\p{L}\p{M}])`, "u").test(text);
}

/** Returns undefined if `text` has the markers of neither register, or of both. */
export function detectRegister(text: string, lang: LanguageCode): DetectedRegister | undefined {
  const politeEndings = POLITE_ENDINGS[lang];
  if (politeEndings) return politeEndings.test(text) ? "polite" : "casual";

  const pronouns = PRONOUNS[lang];
  if (!pronouns) return undefined;
  const isPolite = containsWord(text, pronouns.polite);
  if (isPolite === containsWord(text, pronouns.casual)) return undefined;
  return isPolite ? "polite" : "casual";
}
