import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import { BRAND_ACCENT, DARK_COLORS, LANGUAGE_ACCENTS, LIGHT_COLORS } from "@/core/palette";

function createRootRule(colors: Record<string, string>): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(" ")} }`;
}

/** Defines the app's palette as CSS variables, with the accent colour of `lang` or of the brand. */
export function Theme({ lang }: { lang?: LanguageCode }): ReactElement {
  const { fill, tint, ink, tintDark, inkDark } = lang ? LANGUAGE_ACCENTS[lang] : BRAND_ACCENT;
  const lightRule = createRootRule({ ...LIGHT_COLORS, fill, tint, ink, brand: BRAND_ACCENT.fill });
  const darkRule = createRootRule({
    ...DARK_COLORS,
    tint: tintDark,
    ink: inkDark,
    brand: BRAND_ACCENT.inkDark,
  });
  return <style>{`${lightRule} @media (prefers-color-scheme: dark) { ${darkRule} }`}</style>;
}
