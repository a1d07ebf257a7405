import { randomUUID } from "node:crypto";

import { vi } from "vitest";

import { deriveReplyId } from "@/core/records/ids";
import { applyChange } from "@/core/sync/applyChange";
import { ChangeRecorder } from "@/core/sync/ChangeRecorder";
import { ChatQueue } from "@/src/services/chat/ChatQueue";
import { addTurn } from "@/src/services/chat/turns";
import { RECORDING_INDEX } from "@/src/services/recordingIndex";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore, TEST_USER_ID } from "@/test/doubles/memoryStore";

export const CONVERSATION_ID = randomUUID();
const PROFILE_ID = randomUUID();
const RECORDING = { base64: "AAAA", mimeType: "audio/mp4" };

/** Returns the result of a `chat` call that stored a reply to `request`. */
export function createChatResult({ turn, formality }) {
  const recorder = new ChangeRecorder(TEST_USER_ID, Date.now());
  recorder.create("messages", deriveReplyId(turn?.id ?? CONVERSATION_ID), {
    conversation_id: CONVERSATION_ID,
    role: "assistant",
    text: turn ? `reply to ${turn.text}` : "opening",
    formality,
    status: "sent",
    created_at: (turn?.created_at ?? 0) + 1,
  });
  const record = applyChange(undefined, recorder.changes[0], TEST_USER_ID);
  return { records: [{ collection: "messages", record }] };
}

/** Opens a store with one empty conversation, and a stopped queue whose calls all succeed. */
export async function createChatFixture(storage = new MemoryStorage()) {
  const store = await openMemoryStore(storage);
  await store.write((transaction) => {
    transaction.create("profiles", PROFILE_ID, {
      native_lang: "en",
      target_lang: "es",
      level: "B1",
    });
    transaction.create("conversations", CONVERSATION_ID, {
      lang: "es",
      formality: "casual",
      title: "Free talk",
      last_message_at: 0,
      created_at: 0,
    });
    transaction.setLocalValue(RECORDING_INDEX, [
      { name: "recording", conversationId: CONVERSATION_ID },
    ]);
  });

  const api = {
    call: vi.fn(async () => ({ text: "transcript" })),
    stream: vi.fn(async (contract, request) => createChatResult(contract.input.parse(request))),
  };
  const syncEngine = { syncNow: vi.fn(async () => undefined) };
  const readRecording = async () => RECORDING;

  return {
    storage,
    store,
    api,
    syncEngine,
    queue: new ChatQueue({ store, api, syncEngine, readRecording }),
    getRequests: () => api.stream.mock.calls.map(([, request]) => request),
    getMessage: (id) => store.getRecord("messages", id),
    async sendTurn(text, audioUrl = null) {
      const turn = {
        id: randomUUID(),
        conversation_id: CONVERSATION_ID,
        text,
        audio_url: audioUrl,
      };
      await store.loadChildRecords("messages", CONVERSATION_ID);
      await store.write((transaction) => addTurn(store, transaction, turn));
      return turn.id;
    },
  };
}
