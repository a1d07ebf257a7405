import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";

import type { Word } from "@/core/records/types";
import { findTermOrStem } from "@/core/text/termRanges";
import { Text, type TextProps } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

type ExampleTextProps = Pick<TextProps, "isCentered" | "style"> & { word: Word };

/** A word's example sentence with the term emphasised, or nothing if it has none. */
export function ExampleText({ word, ...textProps }: ExampleTextProps): ReactElement | null {
  const { colors } = useTheme();
  const { example, term, lang } = word;
  if (!example) return null;

  const { start, end } = findTermOrStem(example, term, lang) ?? { start: 0, end: 0 };
  return (
    <Text variant="reading" lang={lang} {...textProps}>
      {example.slice(0, start)}
      <NativeText style={[FONTS.serifSemibold, { color: colors.ink }]}>
        {example.slice(start, end)}
      </NativeText>
      {example.slice(end)}
    </Text>
  );
}
