import type { ReactElement } from "react";

import { useWordSelection } from "@/src/components/text/useWordSelection";
import { WordSheet } from "@/src/components/text/WordSheet";
import { Header } from "@/src/components/ui/Header";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { MessageTextContext } from "../MessageText";
import { useMessages } from "../useMessages";
import { RecapContent } from "./RecapContent";

export function RecapScreen({ route }: ScreenProps<"Recap">): ReactElement {
  const { conversationId } = route.params;
  const conversation = useRecord("conversations", conversationId);
  const messages = useMessages(conversationId);
  const selection = useWordSelection({ shouldSaveOnSelect: true });

  if (!conversation) return <MissingRecordScreen recordName="conversation" />;
  return (
    <ThemeProvider lang={conversation.lang}>
      <Screen>
        <Header title="Recap" subtitle={conversation.title} />
        {messages ? (
          <MessageTextContext value={{ lang: conversation.lang, selection }}>
            <RecapContent conversation={conversation} messages={messages} />
          </MessageTextContext>
        ) : (
          <LoadingState />
        )}
        <WordSheet selection={selection} />
      </Screen>
    </ThemeProvider>
  );
}
