import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useRecords } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { ChatQueue, type ChatJobState } from "@/src/services/chat/ChatQueue";
import { deleteOrphanedRecordings, readRecording } from "@/src/services/recordings";

const ChatQueueContext = createContext<ChatQueue | null>(null);

/** Mounted above the navigator, so that turns are delivered whichever screen is open. */
export function ChatQueueProvider({ children }: PropsWithChildren): ReactElement {
  const { api } = useServices();
  const { store, syncEngine } = useSession();
  const isOnline = useIsOnline();
  const conversations = useRecords("conversations");
  const [queue] = useState(() => new ChatQueue({ store, api, syncEngine, readRecording }));

  useEffect(() => {
    if (!isOnline) return;
    queue.start();
    return () => queue.stop();
  }, [queue, isOnline]);

  useEffect(() => {
    // A failed cleanup runs again on the next change to `conversations`.
    deleteOrphanedRecordings(store).catch(() => undefined);
  }, [store, conversations]);

  return <ChatQueueContext value={queue}>{children}</ChatQueueContext>;
}

/** `jobId` is a turn's id, or a conversation's id for its opening. */
export function useChatJobState(jobId: string): ChatJobState | undefined {
  const queue = use(ChatQueueContext);
  if (!queue) throw new Error("useChatJobState requires a ChatQueueProvider");
  return useSyncExternalStore(queue.subscribe, () => queue.getJobState(jobId));
}
