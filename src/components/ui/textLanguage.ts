import { Platform, type TextStyle } from "react-native";

import { isRightToLeft } from "@/core/languages";

const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: "rtl", textAlign: "right" };

export function getLanguageProps(lang: string | undefined): {
  lang?: string;
  accessibilityLanguage?: string;
} {
  return Platform.OS === "web" ? { lang } : { accessibilityLanguage: lang };
}

export function getLanguageStyle(lang: string | undefined): TextStyle | undefined {
  // Unless the phone lists Japanese as a language, the fallback font can have Chinese glyph forms.
  if (lang === "ja" && Platform.OS === "ios") return { fontFamily: "Hiragino Sans" };
  return lang && isRightToLeft(lang) ? RIGHT_TO_LEFT_STYLE : undefined;
}
