import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { deriveReplyId } from "@/core/records/ids";
import type { Conversation, Message } from "@/core/records/types";
import { useChildRecords } from "@/src/hooks/useRecords";
import { useSpeech } from "@/src/hooks/useSpeech";

/** Reads aloud the reply to a spoken turn, if it arrives on the open screen and `isMuted` is false. */
export function useSpokenReplies(
  conversation: Conversation,
  { isMuted }: { isMuted: boolean },
): void {
  const messages = useChildRecords("messages", conversation.id);
  const isFocused = useIsFocused();
  const { speak } = useSpeech(conversation.lang);
  const awaitedReplyIds = useRef<string[]>([]);

  const speakReply = useEffectEvent((reply: Message) => {
    if (isFocused && !isMuted) void speak(reply.text);
  });

  useEffect(() => {
    if (!messages) return;
    const newReply = messages.find(({ id }) => awaitedReplyIds.current.includes(id));
    if (newReply) speakReply(newReply);

    awaitedReplyIds.current = messages
      .filter(({ status, audio_url }) => status === "pending" && audio_url !== null)
      .map(({ id }) => deriveReplyId(id))
      .filter((replyId) => !messages.some(({ id }) => id === replyId));
  }, [messages]);
}
