import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { deriveReplyId } from "@/core/records/ids";
import {
  dequeueConversation,
  QUEUED_CONVERSATION_IDS,
  resumeConversation,
} from "@/src/services/chat/queuedConversations";

import { CONVERSATION_ID, createChatFixture, createChatResult } from "./chatFixture";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function drainQueue(queue) {
  queue.start();
  await vi.runAllTimersAsync();
}

test("turns queued before a restart are sent in order, each after the previous reply", async () => {
  const { storage, sendTurn } = await createChatFixture();
  await sendTurn("uno");
  await sendTurn("dos");

  const { queue, getRequests } = await createChatFixture(storage);
  await drainQueue(queue);

  expect(getRequests()).toMatchObject([
    { turn: { text: "uno" }, history: [] },
    { turn: { text: "dos" }, history: [{ text: "uno" }, { text: "reply to uno" }] },
  ]);
});

test("a stopped queue sends nothing", async () => {
  const { queue, api, sendTurn } = await createChatFixture();
  queue.start();
  queue.stop();

  await sendTurn("hola");
  await vi.runAllTimersAsync();

  expect(api.stream).not.toHaveBeenCalled();
});

test("a reconnect during a request does not send the turn twice", async () => {
  const { queue, api, sendTurn } = await createChatFixture();
  api.stream.mockReturnValue(new Promise(() => undefined));
  await sendTurn("hola");
  await drainQueue(queue);

  queue.stop();
  await drainQueue(queue);

  expect(api.stream).toHaveBeenCalledOnce();
});

test("a queued turn keeps the formality that it was written in", async () => {
  const { store, queue, sendTurn, getRequests } = await createChatFixture();
  await sendTurn("hola");
  await store.write((transaction) =>
    transaction.update("conversations", CONVERSATION_ID, { formality: "formal" }),
  );
  await sendTurn("buenos días");

  await drainQueue(queue);

  expect(getRequests().map(({ formality }) => formality)).toEqual(["casual", "formal"]);
});

test("a streamed record is stored before the call ends", async () => {
  const { queue, api, sendTurn, getMessage } = await createChatFixture();
  api.stream.mockImplementation((_contract, request, onChunk) => {
    onChunk({ type: "records", ...createChatResult(request) });
    return new Promise(() => undefined);
  });
  const turnId = await sendTurn("hola");

  await drainQueue(queue);

  expect(getMessage(deriveReplyId(turnId)).text).toBe("reply to hola");
});

test("an empty conversation is synced, and then opened by the partner", async () => {
  const { store, queue, api, syncEngine, getRequests } = await createChatFixture();
  await resumeConversation(store, CONVERSATION_ID);

  await drainQueue(queue);

  expect(syncEngine.syncNow).toHaveBeenCalledBefore(api.stream);
  expect(getRequests()).toMatchObject([{ turn: null }]);
});

test("a conversation whose messages are still downloading is not opened again", async () => {
  const { store } = await createChatFixture();
  await store.write((transaction) =>
    transaction.update("conversations", CONVERSATION_ID, { last_message_at: 5 }),
  );

  await resumeConversation(store, CONVERSATION_ID);

  expect(store.getLocalValue(QUEUED_CONVERSATION_IDS)).toEqual([]);
});

test("a pending turn from another device is sent when its conversation is resumed", async () => {
  const { store, queue, sendTurn, getMessage } = await createChatFixture();
  const turnId = await sendTurn("hola");
  await store.write((transaction) => dequeueConversation(store, transaction, CONVERSATION_ID));

  await resumeConversation(store, CONVERSATION_ID);
  await drainQueue(queue);

  expect(getMessage(turnId).status).toBe("sent");
});

test("a deleted conversation leaves the queue without a request", async () => {
  const { store, queue, api, sendTurn } = await createChatFixture();
  await sendTurn("hola");
  await store.write((transaction) => transaction.delete("conversations", CONVERSATION_ID));

  await drainQueue(queue);

  expect(api.stream).not.toHaveBeenCalled();
  expect(store.getLocalValue(QUEUED_CONVERSATION_IDS)).toEqual([]);
});

test("a turn counts for the streak", async () => {
  const { store, sendTurn } = await createChatFixture();

  await sendTurn("hola");

  expect(store.getRecords("profiles")).toMatchObject([{ streak: 1 }]);
});
