import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { chatContract, transcribeContract } from "@/core/contracts/tutor";
import { AppError } from "@/core/errors";
import type { LanguageCode } from "@/core/languages";
import { MAX_STORED_TEXT_LENGTH } from "@/core/records/conversation";
import type { Message } from "@/core/records/types";
import { truncateText } from "@/core/text/characters";
import type { EncodedAudio } from "@/src/services/recordingFiles";
import type { SyncEngine } from "@/src/services/SyncEngine";
import type { RecordStore } from "@/src/storage/RecordStore";

import { loadConversationContext } from "./conversationContext";
import type { ChatJob } from "./queuedConversations";

export type ChatDependencies = {
  store: RecordStore;
  api: FunctionsClient;
  syncEngine: Pick<SyncEngine, "syncNow">;
  readRecording: (store: RecordStore, name: string) => Promise<EncodedAudio | undefined>;
};

/** Stores the transcript, so that a retry of the turn does not upload the audio again. */
async function transcribeTurn(
  { store, api, readRecording }: ChatDependencies,
  turn: Message,
  lang: LanguageCode,
): Promise<string> {
  const recording = turn.audio_url ? await readRecording(store, turn.audio_url) : undefined;
  if (!recording) throw new AppError("transcription_failed");

  const transcript = await api.call(transcribeContract, {
    lang,
    audio_base64: recording.base64,
    mime_type: recording.mimeType,
  });
  const text = truncateText(transcript.text, MAX_STORED_TEXT_LENGTH);
  await store.write((transaction) => transaction.update("messages", turn.id, { text }));
  return text;
}

/** Makes one attempt at `job`, and stores the reply and the analysis as each arrives. */
export async function runChatJob(
  dependencies: ChatDependencies,
  { conversation, turn }: ChatJob,
  onReplyText: (text: string) => void,
): Promise<void> {
  const { store, api, syncEngine } = dependencies;
  const turnInput = turn && {
    id: turn.id,
    text: turn.text || (await transcribeTurn(dependencies, turn, conversation.lang)),
    is_spoken: turn.audio_url !== null,
    created_at: turn.created_at,
  };
  const context = await loadConversationContext(store, conversation, turn);
  const request = { ...context, conversation_id: conversation.id, turn: turnInput ?? null };

  // `chat` rejects a conversation that has never been synced.
  if (conversation.revision === 0) await syncEngine.syncNow();
  const { records } = await api.stream(chatContract, request, (chunk) => {
    if (chunk.type === "reply_text") onReplyText(chunk.text);
    // The result repeats these records, so a failed write is retried and reported below.
    else store.applyServerRecords(chunk.records).catch(() => undefined);
  });
  await store.applyServerRecords(records);

  // On a device whose clock is ahead, the "pending" of a manual retry outranks the server's "sent".
  if (turn && store.getRecord("messages", turn.id)?.status === "pending") {
    await store.write((transaction) => transaction.update("messages", turn.id, { status: "sent" }));
  }
}
