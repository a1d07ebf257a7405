import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { getAverageBox } from "@/core/scheduling/boxStatistics";
import { getDueWords, getEarliestDueTime } from "@/core/scheduling/dueWords";
import { formatCount, formatDueTime } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useProfile, useRecords } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { useTheme } from "@/src/theme/ThemeProvider";

/** The leading card of Home and Practice. */
export function DueWordsCard(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { target_lang, level } = useProfile();
  const words = useRecords("words");
  const now = useNow();
  const dueCount = getDueWords(words, now).length;
  const nextDueTime = dueCount === 0 ? getEarliestDueTime(words) : undefined;

  return (
    <Card style={[styles.card, { backgroundColor: colors.fill }]}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text
            variant="captionStrong"
            color="onFill"
          >{`${LANGUAGES[target_lang].name} · ${level}`}</Text>
          <Text variant="title" color="onFill" role="heading" style={styles.headline}>
            {dueCount > 0 ? `${formatCount(dueCount, "word")} due today` : "No words due today"}
          </Text>
          {nextDueTime !== undefined && (
            <Text
              variant="caption"
              color="onFill"
            >{`Your next review is ${formatDueTime(nextDueTime, now)}.`}</Text>
          )}
        </View>
        <Petals filledCount={getAverageBox(words)} size={56} color="onFill" />
      </View>
      <Button label="Review" variant="inverse" onPress={() => navigation.navigate("Review")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20 },
  summary: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flex: 1 },
  headline: { fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
});
