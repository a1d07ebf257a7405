import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { TEXT_VARIANTS, type TextVariant } from "@/src/theme/typography";

import { getDirectionStyle, getLanguageProps } from "./textLanguage";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** The content's language, when it is not English: sets direction, glyph forms and voice. */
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
        getDirectionStyle(lang),
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
