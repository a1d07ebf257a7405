import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LANGUAGES } from "@/core/languages";
import type { Word } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { Header } from "@/src/components/ui/Header";
import { IconButton } from "@/src/components/ui/IconButton";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useRecord } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import type { ScreenProps } from "@/src/navigation/routes";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { MeaningText } from "./MeaningText";
import { StarButton } from "./StarButton";
import { TermHeading } from "./TermHeading";
import { WordContextSection } from "./WordContextSection";
import { WordProgressSection } from "./WordProgressSection";

export function WordDetailScreen({ route }: ScreenProps<"WordDetail">): ReactElement {
  const word = useRecord("words", route.params.wordId);
  if (!word) return <MissingRecordScreen recordName="word" />;
  return (
    <ThemeProvider lang={word.lang}>
      <WordDetail word={word} />
    </ThemeProvider>
  );
}

function WordDetail({ word }: { word: Word }): ReactElement {
  const navigation = useAppNavigation();
  const write = useWrite();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const openEditor = (): void => navigation.navigate("EditWord", { wordId: word.id });
  const deleteWord = (): void => {
    navigation.goBack();
    void write((transaction) => transaction.delete("words", word.id));
  };

  return (
    <Screen>
      <Header title={`${LANGUAGES[word.lang].name} word`}>
        <IconButton icon="pen" label="Edit" color="muted" onPress={openEditor} />
        <IconButton
          icon="trash-alt"
          label="Delete"
          color="muted"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Header>
      <ScrollContent>
        <Card style={styles.card}>
          <TermHeading word={word}>
            <StarButton word={word} />
          </TermHeading>
          <MeaningText meaning={word} />
          {!word.translation && (
            <Button label="Add a meaning" variant="secondary" isCompact onPress={openEditor} />
          )}
        </Card>
        <WordContextSection word={word} />
        <WordProgressSection word={word} />
      </ScrollContent>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this word?"
          message="Its meaning and its progress go with it."
          confirmLabel="Delete word"
          onConfirm={deleteWord}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
