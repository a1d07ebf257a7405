import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ExerciseAttempt } from "@/core/records/types";
import { BOX_COUNT } from "@/core/records/word";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { SHEET_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

export function formatScore({ correct, total }: ExerciseAttempt): string {
  return `${correct} of ${total} right`;
}

function getEncouragement(correctRatio: number): string {
  if (correctRatio === 1) return "A perfect set.";
  if (correctRatio >= 0.7) return "Well done. Most of it has stuck.";
  return correctRatio >= 0.4
    ? "You're getting there."
    : "A tough one. The next try will be easier.";
}

export function ScoreCard({ attempt }: { attempt: ExerciseAttempt }): ReactElement {
  const { colors } = useTheme();
  const correctRatio = attempt.correct / attempt.total;
  useAnnouncement(formatScore(attempt));

  return (
    <View role="alert" aria-live="polite" style={[styles.card, { backgroundColor: colors.fill }]}>
      <Petals filledCount={Math.floor(correctRatio * BOX_COUNT)} size={80} color="onFill" />
      <Text variant="display" role="heading" color="onFill" isCentered style={styles.score}>
        {formatScore(attempt)}
      </Text>
      <Text color="onFill" isCentered>
        {getEncouragement(correctRatio)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 4, padding: 28, borderRadius: SHEET_RADIUS },
  score: { marginTop: 8 },
});
