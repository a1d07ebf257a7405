import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { AppError } from "@/core/errors";
import { resumeConversation } from "@/src/services/chat/queuedConversations";
import { requeueTurn } from "@/src/services/chat/turns";

import { CONVERSATION_ID, createChatFixture } from "./chatFixture";

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

async function createStartedFixture() {
  const fixture = await createChatFixture();
  fixture.queue.start();
  return fixture;
}

async function retryTurn(store, turnId) {
  const turn = store.getRecord("messages", turnId);
  await store.write((transaction) => requeueTurn(store, transaction, turn));
  await vi.runAllTimersAsync();
}

test.each(["ai_unavailable", "ai_invalid_response", "timeout"])(
  "%s is retried with exponential backoff, and fails the turn on the fourth attempt",
  async (code) => {
    const { api, sendTurn, getMessage } = await createStartedFixture();
    const attemptTimes = [];
    api.stream.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new AppError(code);
    });

    const turnId = await sendTurn("hola");
    await vi.runAllTimersAsync();

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
    expect(getMessage(turnId).status).toBe("failed");
  },
);

test("a turn stays pending for as long as the server is unreachable", async () => {
  const { api, sendTurn, getMessage } = await createStartedFixture();
  api.stream.mockRejectedValue(new AppError("network_unavailable"));

  const turnId = await sendTurn("hola");
  await vi.advanceTimersByTimeAsync(600_000);

  expect(api.stream.mock.calls.length).toBeGreaterThan(20);
  expect(getMessage(turnId).status).toBe("pending");
});

test("a reconnect ends the backoff", async () => {
  const { queue, api, sendTurn, getMessage } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("network_unavailable"));
  const turnId = await sendTurn("hola");
  await vi.advanceTimersByTimeAsync(1);

  queue.stop();
  queue.start();
  await vi.advanceTimersByTimeAsync(1);

  expect(getMessage(turnId).status).toBe("sent");
});

test("a later turn waits for the turn in backoff", async () => {
  const { api, sendTurn, getRequests } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("ai_unavailable"));

  await sendTurn("uno");
  await sendTurn("dos");
  await vi.runAllTimersAsync();

  expect(getRequests().map(({ turn }) => turn.text)).toEqual(["uno", "uno", "dos"]);
});

test("an exceeded allowance fails the turn at once, with its reason", async () => {
  const { queue, api, sendTurn, getMessage } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("allowance_exceeded"));

  const turnId = await sendTurn("hola");
  await vi.runAllTimersAsync();

  expect(getMessage(turnId).status).toBe("failed");
  expect(queue.getJobState(turnId).error.code).toBe("allowance_exceeded");
});

test("a failed turn is left out of the next turn's history", async () => {
  const { api, sendTurn, getRequests } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("ai_request_rejected"));

  await sendTurn("uno");
  await sendTurn("dos");
  await vi.runAllTimersAsync();

  expect(getRequests().at(-1)).toMatchObject({ turn: { text: "dos" }, history: [] });
});

test("a failed retry of the check leaves an answered turn sent", async () => {
  const { store, api, sendTurn, getMessage } = await createStartedFixture();
  const turnId = await sendTurn("hola");
  await vi.runAllTimersAsync();
  api.stream.mockRejectedValueOnce(new AppError("allowance_exceeded"));

  await retryTurn(store, turnId);

  expect(api.stream).toHaveBeenCalledTimes(2);
  expect(getMessage(turnId).status).toBe("sent");
});

test("a failed opening does not block the learner's first turn", async () => {
  const { store, api, sendTurn, getMessage } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("ai_request_rejected"));
  await resumeConversation(store, CONVERSATION_ID);

  const turnId = await sendTurn("hola");
  await vi.runAllTimersAsync();

  expect(getMessage(turnId).status).toBe("sent");
});

test("a spoken turn is transcribed once, however often it is sent", async () => {
  const { api, sendTurn, getRequests } = await createStartedFixture();
  api.stream.mockRejectedValueOnce(new AppError("ai_unavailable"));

  await sendTurn("", "recording");
  await vi.runAllTimersAsync();

  expect(api.call).toHaveBeenCalledOnce();
  expect(getRequests()[1].turn).toMatchObject({ text: "transcript", is_spoken: true });
});

test("an untranscribed turn of another device stays pending", async () => {
  const { sendTurn, getMessage } = await createStartedFixture();

  const turnId = await sendTurn("", "unknown-recording");
  await vi.runAllTimersAsync();

  expect(getMessage(turnId).status).toBe("pending");
});

test("an untranscribed turn of another device does not block later turns", async () => {
  const { sendTurn, getMessage } = await createStartedFixture();

  await sendTurn("", "unknown-recording");
  const turnId = await sendTurn("hola");
  await vi.runAllTimersAsync();

  expect(getMessage(turnId).status).toBe("sent");
});
