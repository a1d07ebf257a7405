import type { LanguageCode } from "./languages";
import type { ReaderTheme } from "./records/library";

/** `fill` goes under white text and `ink` on `tint`; the dark pair replaces those two in dark mode. */
export type Accent = { fill: string; tint: string; ink: string; tintDark: string; inkDark: string };

export const BRAND_ACCENT: Accent = {
  fill: "#6240c8",
  tint: "#ece7ff",
  ink: "#48289f",
  tintDark: "#2e2748",
  inkDark: "#c6b8ff",
};

// prettier-ignore
export const LANGUAGE_ACCENTS: Record<LanguageCode, Accent> = {
  en: { fill: "#1467c2", tint: "#dfedff", ink: "#0b4c92", tintDark: "#1c2f46", inkDark: "#9cc7ff" },
  es: { fill: "#4f5cc3", tint: "#e5eaff", ink: "#394393", tintDark: "#262c47", inkDark: "#b2c0ff" },
  fr: { fill: "#0070a6", tint: "#d9efff", ink: "#00537c", tintDark: "#133144", inkDark: "#86cdff" },
  de: { fill: "#007e3f", tint: "#dbf2e0", ink: "#005d2d", tintDark: "#193521", inkDark: "#92d7a4" },
  it: { fill: "#007b62", tint: "#d5f3e8", ink: "#005b48", tintDark: "#0c362b", inkDark: "#7bd9bd" },
  pt: { fill: "#487900", tint: "#e3f1d9", ink: "#345900", tintDark: "#243318", inkDark: "#acd28e" },
  ru: { fill: "#8747aa", tint: "#f3e5fd", ink: "#64337f", tintDark: "#362640", inkDark: "#dab2f3" },
  ja: { fill: "#aa376f", tint: "#ffe2ed", ink: "#7f2652", tintDark: "#41232f", inkDark: "#f8a9c8" },
  ko: { fill: "#734fb9", tint: "#ede7ff", ink: "#55398b", tintDark: "#302844", inkDark: "#c9b7fe" },
  zh: { fill: "#007973", tint: "#d2f3ef", ink: "#005a54", tintDark: "#033632", inkDark: "#6fd9d0" },
  tr: { fill: "#007687", tint: "#d2f2f9", ink: "#005764", tintDark: "#04343c", inkDark: "#6ed6ea" },
  ar: { fill: "#896100", tint: "#f8e9d2", ink: "#664700", tintDark: "#3b2b0d", inkDark: "#e6bd77" },
  hi: { fill: "#974096", tint: "#f9e3f7", ink: "#712d70", tintDark: "#3b243a", inkDark: "#e8ade5" },
  nl: { fill: "#9f5100", tint: "#ffe6d6", ink: "#773a00", tintDark: "#412714", inkDark: "#f7b385" },
  pl: { fill: "#a23b84", tint: "#fde3f2", ink: "#792962", tintDark: "#3f2335", inkDark: "#f1abd7" },
};

export const LIGHT_COLORS = {
  canvas: "#f2f1f4",
  card: "#ffffff",
  text: "#1b1922",
  muted: "#625f6b",
  line: "#e2e0e6",
  good: "#17693a",
  goodTint: "#ddf3e4",
  bad: "#b0261e",
  badTint: "#fce4e1",
  warn: "#7a4e00",
  warnTint: "#fff0cc",
  outline: "#85818f",
  star: "#a87000",
  mark: "#ffe9a8",
};

export type BaseColors = typeof LIGHT_COLORS;

export const DARK_COLORS: BaseColors = {
  canvas: "#141317",
  card: "#211f26",
  text: "#f1eff5",
  muted: "#a9a5b3",
  line: "#35323c",
  good: "#86dda5",
  goodTint: "#16351f",
  bad: "#ffa79e",
  badTint: "#43201c",
  warn: "#f3cb72",
  warnTint: "#3a2e10",
  outline: "#7c7886",
  star: "#f3cb72",
  mark: "#4a3d14",
};

export const READER_COLORS: Record<ReaderTheme, BaseColors> = {
  light: {
    ...LIGHT_COLORS,
    canvas: "#ffffff",
    card: "#ffffff",
    text: "#1b1922",
    muted: "#625f6b",
    line: "#e2e0e6",
    mark: "#ffe9a8",
  },
  dark: {
    ...DARK_COLORS,
    canvas: "#141317",
    card: "#242229",
    text: "#dad7df",
    muted: "#a19daa",
    line: "#3a3741",
    mark: "#4a3d14",
  },
  sepia: {
    ...LIGHT_COLORS,
    canvas: "#ebdbbb",
    card: "#f5e9d0",
    text: "#43321f",
    muted: "#6b573c",
    line: "#d3bf98",
    mark: "#dfb96e",
  },
  cream: {
    ...LIGHT_COLORS,
    canvas: "#fcf6e6",
    card: "#fffcf3",
    text: "#2e2a22",
    muted: "#6c6555",
    line: "#e8dfc6",
    mark: "#f7e0a0",
  },
};
