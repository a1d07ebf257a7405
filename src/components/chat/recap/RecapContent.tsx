import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { buildRecap } from "@/core/chat/recap";
import type { Conversation, Message } from "@/core/records/types";
import { BOX_COUNT } from "@/core/records/word";
import { formatCount, formatNumber } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Petals } from "@/src/components/ui/Petals";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useRecords } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { useTheme } from "@/src/theme/ThemeProvider";

import { PatternCard } from "./PatternCard";
import { SavedWords } from "./SavedWords";

type RecapContentProps = { conversation: Conversation; messages: Message[] };

export function RecapContent({ conversation, messages }: RecapContentProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { id, lang } = conversation;
  const words = useRecords("words").filter((word) => word.source_conversation_id === id);
  const { turnCount, correctTurnCount, correctedTurnCount, patterns } = buildRecap(messages);

  if (turnCount === 0 && words.length === 0) {
    return (
      <EmptyState
        icon="clipboard-check"
        title="Nothing to recap yet"
        message="Your corrections and the words you save will be collected here."
      >
        <Button
          label="Keep talking"
          onPress={() => navigation.popTo("Chat", { conversationId: id })}
        />
      </EmptyState>
    );
  }

  return (
    <ScrollContent>
      <Card style={[styles.summary, { backgroundColor: colors.fill }]}>
        <View style={styles.texts}>
          <Text variant="title" color="onFill">
            {`You sent ${formatCount(turnCount, "message")}`}
          </Text>
          <Text variant="caption" color="onFill">
            {`${formatNumber(correctTurnCount)} correct · ${formatNumber(correctedTurnCount)} to learn from`}
          </Text>
        </View>
        <Petals
          filledCount={Math.round((correctTurnCount / Math.max(1, turnCount)) * BOX_COUNT)}
          size={56}
          color="onFill"
        />
      </Card>
      {patterns.length > 0 && (
        <>
          <SectionTitle>Corrections</SectionTitle>
          <OfflineBanner message="Exercises need a connection." />
        </>
      )}
      {patterns.map((pattern) => (
        <PatternCard key={pattern.patternKey ?? "other"} lang={lang} pattern={pattern} />
      ))}
      <SectionTitle>Words saved</SectionTitle>
      <SavedWords conversationId={id} words={words} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flex: 1 },
});
