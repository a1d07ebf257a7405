import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Word } from "@/core/records/types";
import { Footer } from "@/src/components/ui/Footer";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressHeader } from "@/src/components/ui/ProgressHeader";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { AnswerButtons } from "./AnswerButtons";
import { LastAnswerBar } from "./LastAnswerBar";
import { ReviewCard } from "./ReviewCard";
import { ReviewSummary } from "./ReviewSummary";
import { useReviewRound } from "./useReviewRound";

type ReviewRoundProps = {
  words: Word[];
  conversationId: string | undefined;
  onStartNextRound: (words: Word[]) => void;
};

export function ReviewRound({
  words,
  conversationId,
  onStartNextRound,
}: ReviewRoundProps): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { currentWord, answers, submitAnswer, undoLastAnswer } = useReviewRound(words);

  useKeyboardShortcuts({
    "1": () => submitAnswer(false),
    "2": () => submitAnswer(true),
    ArrowLeft: () => submitAnswer(false),
    ArrowRight: () => submitAnswer(true),
    u: undoLastAnswer,
  });

  if (!currentWord) {
    return (
      <ReviewSummary
        answers={answers}
        conversationId={conversationId}
        onStartNextRound={onStartNextRound}
        onUndo={undoLastAnswer}
      />
    );
  }
  return (
    <ThemeProvider lang={currentWord.lang}>
      <Screen background="fill">
        {isFocused && <StatusBar style="light" />}
        <ProgressHeader stepNumber={answers.length + 1} stepCount={words.length} isOnFill>
          <IconButton
            icon="times"
            label="Close"
            color="onFill"
            onPress={() => navigation.goBack()}
          />
        </ProgressHeader>
        <ScrollContent aria-live="polite" contentContainerStyle={styles.content}>
          <ReviewCard key={currentWord.id} word={currentWord} />
        </ScrollContent>
        <Footer style={styles.footer}>
          <LastAnswerBar answer={answers.at(-1)} onUndo={undoLastAnswer} />
          <AnswerButtons box={currentWord.box} onAnswer={submitAnswer} />
        </Footer>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingBottom: 4 },
  footer: { gap: 4, paddingTop: 0 },
});
