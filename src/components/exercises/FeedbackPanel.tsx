import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Verdict } from "@/core/exercises/ExerciseRules";
import { summarizeItem, type ExerciseItem } from "@/core/exercises/items";
import type { LanguageCode } from "@/core/languages";
import { BOX_COUNT } from "@/core/records/word";
import { Button } from "@/src/components/ui/Button";
import { Petals } from "@/src/components/ui/Petals";
import { SheetPanel } from "@/src/components/ui/SheetPanel";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { NativeLanguageText } from "./NativeLanguageText";
import { Solution } from "./Solution";
import type { Feedback } from "./useActiveAttempt";

const VERDICT_TITLES: Record<Verdict, string> = {
  correct: "Correct",
  accent_mismatch: "Correct, but mind the accent",
  incorrect: "Not quite",
};

/** Keeps an English sentence left to right when it begins with an Arabic word. */
const LEFT_TO_RIGHT_MARK = "\u200E";

function describeBox(box: number): string {
  return box === BOX_COUNT ? "is in the top box" : `moves up to box ${box}`;
}

type FeedbackPanelProps = {
  item: ExerciseItem;
  lang: LanguageCode;
  feedback: Feedback;
  continueLabel: string;
  onContinue: () => void;
};

export function FeedbackPanel({
  item,
  lang,
  feedback,
  continueLabel,
  onContinue,
}: FeedbackPanelProps): ReactElement {
  const { colors } = useTheme();
  const { verdict, knownWord } = feedback;
  const title = VERDICT_TITLES[verdict];
  const solution = verdict === "correct" ? [] : summarizeItem(item).solution;
  useAnnouncement([title, ...solution.map(({ text }) => text), item.explanation].join(". "));
  useKeyboardShortcuts({ Enter: onContinue });

  return (
    <SheetPanel style={[styles.panel, { borderColor: colors.line }]}>
      <ScrollView tabIndex={0} style={styles.scrollArea}>
        <View role="alert" aria-live="polite" style={styles.message}>
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text variant="title" color={verdict === "incorrect" ? "bad" : "good"}>
                {title}
              </Text>
              {knownWord && (
                <Text variant="caption" color="muted">
                  {LEFT_TO_RIGHT_MARK}
                  <Text variant="captionStrong">{knownWord.term}</Text>
                  {` ${describeBox(knownWord.box)}`}
                </Text>
              )}
            </View>
            {knownWord && <Petals filledCount={knownWord.box} size={40} />}
          </View>
          {solution.length > 0 && <Solution lines={solution} lang={lang} />}
          <NativeLanguageText variant="caption">{item.explanation}</NativeLanguageText>
        </View>
      </ScrollView>
      <Button label={continueLabel} onPress={onContinue} style={styles.button} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  // In dark mode the shadow is invisible, so a border sets the panel apart from the cards.
  panel: { maxHeight: "50%", gap: 16, borderWidth: 1, borderBottomWidth: 0 },
  scrollArea: { flexGrow: 0 },
  message: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  button: { marginHorizontal: SCREEN_MARGIN },
});
