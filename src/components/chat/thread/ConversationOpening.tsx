import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { Banner } from "@/src/components/ui/Banner";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { Text } from "@/src/components/ui/Text";
import { useSession, useSyncStatus } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { enqueueConversation } from "@/src/services/chat/queuedConversations";

import { useChatJobState } from "../ChatQueueProvider";
import { StreamingReply } from "./StreamingReply";

type ConversationOpeningProps = { conversationId: string; isEmpty: boolean };

/** The top of the thread: a hint, and the partner's first turn until it is stored. */
export function ConversationOpening({
  conversationId,
  isEmpty,
}: ConversationOpeningProps): ReactElement {
  const { store } = useSession();
  const write = useWrite();
  const jobState = useChatJobState(conversationId);
  const { isSyncing } = useSyncStatus();

  const retryOpening = (): Promise<boolean> =>
    write((transaction) => enqueueConversation(store, transaction, conversationId));

  return (
    <>
      <Text variant="caption" color="muted" isCentered>
        Press and hold any word to save it.{"\n"}Stuck? Write in your own language.
      </Text>
      {isEmpty && !jobState && isSyncing && <LoadingState />}
      {jobState?.phase === "running" && (
        <StreamingReply jobId={conversationId} text={jobState.replyText} />
      )}
      {isEmpty && jobState?.phase === "backoff" && (
        <Banner
          tone="info"
          icon="clock"
          message="Your partner hasn't answered yet. Trying again…"
        />
      )}
      {isEmpty && jobState?.phase === "failed" && (
        <Banner
          tone="error"
          message={getErrorMessage(jobState.error)}
          action={{ label: "Retry", onPress: retryOpening }}
        />
      )}
    </>
  );
}
