import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { TEXT_VARIANTS, type TextVariant } from "@/src/theme/typography";

import { getLanguageProps, getLanguageStyle } from "./textLanguage";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** The content's language, when it is not English: see `textLanguage.ts` for its effects. */
  lang?: string;
  isCentered?: boolean;
};

export function Text({
  variant = "body",
  color = "text",
  lang,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...getLanguageProps(lang)}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        getLanguageStyle(lang),
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
