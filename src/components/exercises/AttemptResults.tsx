import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ExerciseItem } from "@/core/exercises/items";
import type { ExerciseAttempt, ExerciseSet } from "@/core/records/types";
import { formatPastTime } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { Header } from "@/src/components/ui/Header";
import { ListRow } from "@/src/components/ui/ListRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { MissCard } from "./MissCard";
import { formatScore, ScoreCard } from "./ScoreCard";
import { useSetTitle } from "./useSetTitle";

type AttemptResultsProps = {
  set: ExerciseSet;
  items: ExerciseItem[];
  /** At least one, latest first. */
  attempts: ExerciseAttempt[];
  onRetry: () => void;
};

export function AttemptResults({
  set,
  items,
  attempts,
  onRetry,
}: AttemptResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { title, titleLang } = useSetTitle(set);
  const [attempt, ...earlierAttempts] = attempts;
  const missedResponses = new Map(attempt.misses.map(({ index, response }) => [index, response]));

  return (
    <>
      <Header
        title={title}
        titleLang={titleLang}
        subtitle={`Finished ${formatPastTime(attempt.finished_at, now)}`}
      />
      <ScrollContent tabIndex={0}>
        <ScoreCard attempt={attempt} />
        {attempt.misses.length > 0 && <SectionTitle>Worth another look</SectionTitle>}
        {items.map((item, index) => {
          const response = missedResponses.get(index);
          return (
            response !== undefined && (
              <MissCard key={index} item={item} lang={set.lang} response={response} />
            )
          );
        })}
        {earlierAttempts.length > 0 && (
          <>
            <SectionTitle>Earlier tries</SectionTitle>
            <RowGroup>
              {earlierAttempts.map((earlierAttempt) => (
                <ListRow
                  key={earlierAttempt.id}
                  title={formatScore(earlierAttempt)}
                  trailing={
                    <Text variant="caption" color="muted">
                      {formatPastTime(earlierAttempt.finished_at, now)}
                    </Text>
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      <Footer isBar style={styles.buttons}>
        <Button label="Try again" variant="secondary" onPress={onRetry} style={styles.button} />
        <Button label="Done" onPress={() => navigation.goBack()} style={styles.button} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 12 },
  button: { flex: 1 },
});
