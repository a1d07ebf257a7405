import type { LanguageCode } from "@/core/languages";
import {
  BRAND_ACCENT,
  DARK_COLORS,
  LANGUAGE_ACCENTS,
  LIGHT_COLORS,
  READER_COLORS,
  type BaseColors,
} from "@/core/palette";
import type { ReaderTheme } from "@/core/records/library";

export type ThemeOptions = {
  isSystemDark: boolean;
  /** Selects the accent colour; the brand violet when absent. */
  lang?: LanguageCode;
  /** Overrides the system's light or dark mode. */
  readerTheme?: ReaderTheme;
};

export type Colors = BaseColors &
  Record<"fill" | "onFill" | "lineOnFill" | "tint" | "ink" | "graphic" | "scrim", string>;
export type ColorName = keyof Colors;

export type Theme = ThemeOptions & { isDark: boolean; colors: Colors };

export function createTheme(options: ThemeOptions): Theme {
  const { isSystemDark, lang, readerTheme } = options;
  const isDark = readerTheme ? readerTheme === "dark" : isSystemDark;
  const systemColors = isSystemDark ? DARK_COLORS : LIGHT_COLORS;
  const accent = lang ? LANGUAGE_ACCENTS[lang] : BRAND_ACCENT;
  // An opaque tint can equal the sepia surface, so that theme gets a translucent one.
  const lightTint = readerTheme === "sepia" ? `${accent.fill}22` : accent.tint;
  return {
    ...options,
    isDark,
    colors: {
      ...(readerTheme ? READER_COLORS[readerTheme] : systemColors),
      fill: accent.fill,
      onFill: "#ffffff",
      lineOnFill: "rgba(255, 255, 255, 0.3)",
      tint: isDark ? accent.tintDark : lightTint,
      ink: isDark ? accent.inkDark : accent.ink,
      // For bars, petals and outlines, where `fill` lacks contrast against a dark surface.
      graphic: isDark ? accent.inkDark : accent.fill,
      scrim: isDark ? "rgba(0, 0, 0, 0.7)" : "rgba(14, 12, 20, 0.45)",
    },
  };
}
