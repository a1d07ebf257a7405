import { useEffect, useRef, type ReactElement } from "react";
import type { FlatList } from "react-native";

import type { ThreadItem } from "@/core/chat/thread";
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
import { useMessages } from "./useMessages";
import { useWordSheetInset } from "./useWordSheetInset";

export function ChatScreen({ route }: ScreenProps<"Chat">): ReactElement {
  const { conversationId } = route.params;
  // A link can change the params of the mounted screen, whose state belongs to one conversation.
  return <ChatScreenContent key={conversationId} conversationId={conversationId} />;
}

function ChatScreenContent({ conversationId }: { conversationId: string }): ReactElement {
  const { ChatNotice } = useServices();
  const { store } = useSession();
  const { showError } = useToast();
  const conversation = useRecord("conversations", conversationId);
  const messages = useMessages(conversationId);
  const selection = useWordSelection({ shouldSaveOnSelect: true });
  const { bottomInset, setWordPosition, setSheetHeight } = useWordSheetInset();
  const threadRef = useRef<FlatList<ThreadItem>>(null);
  const composerRef = useRef<ComposerHandle>(null);

  useEffect(() => {
    resumeConversation(store, conversationId).catch(showError);
  }, [store, conversationId, showError]);

  if (!conversation) return <MissingRecordScreen recordName="conversation" />;
  const { lang } = conversation;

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
            <Thread
              ref={threadRef}
              conversation={conversation}
              messages={messages}
              bottomInset={bottomInset}
            />
            <ThreadAnnouncer messages={messages} />
          </MessageTextContext>
        ) : (
          <LoadingState />
        )}
        <Composer
          ref={composerRef}
          conversation={conversation}
          onSend={() => threadRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
        <WordSheet selection={selection} onHeightChange={setSheetHeight} />
      </Screen>
    </ThemeProvider>
  );
}
