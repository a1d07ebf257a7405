import { useEffect, useRef, type ReactElement } from "react";

import type { Conversation } from "@/core/records/types";
import { useWordSelection } from "@/src/components/text/useWordSelection";
import { WordSheet } from "@/src/components/text/WordSheet";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { useRecord } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import type { ScreenProps } from "@/src/navigation/routes";
import { resumeConversation } from "@/src/services/chat/queuedConversations";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { ChatHeader } from "./ChatHeader";
import { Composer, type ComposerHandle } from "./composer/Composer";
import { MessageTextContext } from "./MessageText";
import { Thread } from "./thread/Thread";
import { ThreadAnnouncer } from "./thread/ThreadAnnouncer";
import { useOptimisticMessages } from "./useOptimisticMessages";
import { useWordSheetInset } from "./useWordSheetInset";

export function ChatScreen({ route }: ScreenProps<"Chat">): ReactElement {
  const conversation = useRecord("conversations", route.params.conversationId);
  if (!conversation) return <MissingRecordScreen recordName="conversation" />;
  // A link can change the params of the mounted screen, whose state belongs to one conversation.
  return <ChatScreenContent key={conversation.id} conversation={conversation} />;
}

function ChatScreenContent({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: conversationId, lang } = conversation;
  const { ChatNotice } = useServices();
  const { store } = useSession();
  const { showError } = useToast();
  const { messages, sendText } = useOptimisticMessages(conversation);
  const selection = useWordSelection({ shouldSaveOnSelect: true });
  const { bottomInset, setWordPosition, setSheetHeight } = useWordSheetInset();
  const composerRef = useRef<ComposerHandle>(null);

  // On a new device, a pending turn can be downloaded after the screen has opened.
  const hasMessages = Boolean(messages?.length);
  useEffect(() => {
    resumeConversation(store, conversationId).catch(showError);
  }, [store, conversationId, hasMessages, showError]);

  return (
    <ThemeProvider lang={lang}>
      <Screen>
        <ChatHeader conversation={conversation} />
        {ChatNotice && (
          <ChatNotice
            lang={lang}
            onSelectSentence={(sentence) => composerRef.current?.appendText(sentence)}
          />
        )}
        {messages ? (
          <MessageTextContext value={{ lang, selection, onSelectWord: setWordPosition }}>
            <Thread conversation={conversation} messages={messages} bottomInset={bottomInset} />
            <ThreadAnnouncer messages={messages} />
          </MessageTextContext>
        ) : (
          <LoadingState />
        )}
        <Composer ref={composerRef} conversation={conversation} onSendText={sendText} />
        <WordSheet selection={selection} onHeightChange={setSheetHeight} />
      </Screen>
    </ThemeProvider>
  );
}
