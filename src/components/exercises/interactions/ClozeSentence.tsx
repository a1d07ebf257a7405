import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Cloze } from "@/core/exercises/cloze";
import type { LanguageCode } from "@/core/languages";
import { useTheme } from "@/src/theme/ThemeProvider";

import { SentenceText } from "./SentenceText";

const GAP = "______";
// Nested text takes no padding on phones.
const NO_BREAK_SPACE = "\u00A0";

type ClozeSentenceProps = { cloze: Cloze; lang: LanguageCode; isRevealed: boolean };

export function ClozeSentence({ cloze, lang, isRevealed }: ClozeSentenceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SentenceText lang={lang}>
      {cloze.before}
      <SentenceText
        variant="term"
        color={isRevealed ? "good" : "ink"}
        style={[styles.gap, { backgroundColor: isRevealed ? colors.goodTint : colors.tint }]}
      >
        {NO_BREAK_SPACE + (isRevealed ? cloze.hidden : GAP) + NO_BREAK_SPACE}
      </SentenceText>
      {cloze.after}
    </SentenceText>
  );
}

const styles = StyleSheet.create({
  gap: { borderRadius: 6 },
});
