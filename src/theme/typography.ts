import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { Onest_400Regular } from "@expo-google-fonts/onest/400Regular";
import { Onest_600SemiBold } from "@expo-google-fonts/onest/600SemiBold";
import { Onest_700Bold } from "@expo-google-fonts/onest/700Bold";
import { Onest_800ExtraBold } from "@expo-google-fonts/onest/800ExtraBold";
import { Platform, StyleSheet, type TextStyle } from "react-native";

export const FONT_ASSETS = {
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_700Bold,
  Onest_800ExtraBold,
  Literata_400Regular,
  Literata_600SemiBold,
};

type FontWeight = "400" | "600" | "700" | "800";

/** Each weight is its own family. `fontWeight` only affects scripts that fall back to system fonts. */
function createFontStyle(family: keyof typeof FONT_ASSETS, fontWeight: FontWeight): TextStyle {
  const genericFamily = family.startsWith("Literata") ? "serif" : "sans-serif";
  return Platform.select({
    // Android replaces a loaded family with the system font when it is given a bold weight.
    android: { fontFamily: family },
    web: { fontFamily: `${family}, ${genericFamily}`, fontWeight, fontSynthesisWeight: "none" },
    default: { fontFamily: family, fontWeight },
  });
}

export const FONTS = {
  regular: createFontStyle("Onest_400Regular", "400"),
  semibold: createFontStyle("Onest_600SemiBold", "600"),
  bold: createFontStyle("Onest_700Bold", "700"),
  extrabold: createFontStyle("Onest_800ExtraBold", "800"),
  serif: createFontStyle("Literata_400Regular", "400"),
  serifSemibold: createFontStyle("Literata_600SemiBold", "600"),
};

export const TEXT_VARIANTS = StyleSheet.create({
  display: { ...FONTS.extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  title: { ...FONTS.bold, fontSize: 21, lineHeight: 28 },
  heading: { ...FONTS.bold, fontSize: 18, lineHeight: 24 },
  label: { ...FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { ...FONTS.regular, fontSize: 16, lineHeight: 24 },
  caption: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { ...FONTS.semibold, fontSize: 14, lineHeight: 20 },
  reading: { ...FONTS.serif, fontSize: 18, lineHeight: 28 },
  term: { ...FONTS.serifSemibold, fontSize: 26, lineHeight: 36 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
