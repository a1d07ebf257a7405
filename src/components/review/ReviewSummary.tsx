import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Word } from "@/core/records/types";
import { BOX_COUNT } from "@/core/records/word";
import { getIntervalDays, getNextBox } from "@/core/scheduling/leitner";
import { formatCount, formatDaysAhead } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { HeaderBar } from "@/src/components/ui/HeaderBar";
import { ListRow } from "@/src/components/ui/ListRow";
import { Petals } from "@/src/components/ui/Petals";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { useNextRound } from "./useNextRound";
import type { ReviewAnswer } from "./useReviewRound";

type ReviewSummaryProps = {
  answers: ReviewAnswer[];
  conversationId: string | undefined;
  onStartNextRound: (words: Word[]) => void;
  onUndo: () => void;
};

export function ReviewSummary({
  answers,
  conversationId,
  onStartNextRound,
  onUndo,
}: ReviewSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const nextWords = useNextRound(conversationId).words;
  const nextRoundSize = nextWords.length;
  const knownAnswers = answers.filter(({ knew }) => knew);
  const result = `You knew ${knownAnswers.length} of ${formatCount(answers.length, "word")}.`;
  useAnnouncement(result);

  return (
    <Screen>
      <HeaderBar style={styles.header}>
        <Button label="Undo last answer" icon="undo" variant="text" onPress={onUndo} />
      </HeaderBar>
      <ScrollContent>
        <View style={styles.result}>
          <Petals
            filledCount={Math.round((knownAnswers.length / answers.length) * BOX_COUNT)}
            size={88}
          />
          <Text variant="display" role="heading" isCentered>
            {nextRoundSize > 0 ? "Round complete" : "Review complete"}
          </Text>
          <Text color="muted" role="alert" isCentered>
            {result}
          </Text>
        </View>
        <AnswerGroup title="Worth another look" answers={answers.filter(({ knew }) => !knew)} />
        <AnswerGroup title="You knew" answers={knownAnswers} />
      </ScrollContent>
      <Footer>
        {nextRoundSize > 0 && (
          <Button
            label={`Review ${nextRoundSize} more`}
            onPress={() => onStartNextRound(nextWords)}
          />
        )}
        <Button
          label="Done"
          variant={nextRoundSize > 0 ? "secondary" : "primary"}
          onPress={() => navigation.goBack()}
        />
      </Footer>
    </Screen>
  );
}

function AnswerGroup({
  title,
  answers,
}: {
  title: string;
  answers: ReviewAnswer[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (answers.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {answers.map(({ word, knew }) => {
          const box = getNextBox(word.box, knew);
          return (
            <ThemeProvider key={word.id} lang={word.lang}>
              <ListRow
                title={word.term}
                titleLang={word.lang}
                subtitle={word.translation}
                leading={<Petals filledCount={box} size={32} />}
                trailing={
                  <Text variant="caption" color="muted">
                    {formatDaysAhead(getIntervalDays(box))}
                  </Text>
                }
                onPress={() => navigation.navigate("WordDetail", { wordId: word.id })}
              />
            </ThemeProvider>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  result: { alignItems: "center", gap: 8, paddingVertical: 12 },
});
