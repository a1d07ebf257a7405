import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { syncContract } from "@/core/contracts/sync";

import { startChatModel } from "./support/chatModel";
import { createChatSession, createTurn } from "./support/chatSession";

const ONE_TURN_COUNTS = {
  preterite: { correct: 0, wrong: 1 },
  prepositions: { correct: 1, wrong: 0 },
};

let session;
beforeEach(async () => {
  [session] = await Promise.all([createChatSession(), startChatModel()]);
});

async function sendTurn() {
  const turn = createTurn();
  await session.sendTurn(turn);
  return turn.id;
}

async function pushDeletions(collection, ids) {
  const { api } = await session.createSignedInClient();
  const writer_id = randomUUID();
  const entries = ids.map((id, index) => ({
    writer_id,
    sequence: index + 1,
    change: { kind: "delete", collection, id, time: Date.now(), fields: {} },
  }));
  await api.call(syncContract, { user_id: session.userId, entries, cursors: {} });
}

test("turns that are deleted in one push are each subtracted once", async () => {
  const firstId = await sendTurn();
  const secondId = await sendTurn();
  await sendTurn();

  await pushDeletions("messages", [firstId, secondId, secondId]);

  expect(await session.getPatternCounts()).toEqual(ONE_TURN_COUNTS);
});

test("a turn that two devices delete is subtracted once", async () => {
  const turnId = await sendTurn();
  await sendTurn();

  await pushDeletions("messages", [turnId]);
  await pushDeletions("messages", [turnId]);

  expect(await session.getPatternCounts()).toEqual(ONE_TURN_COUNTS);
});

test("a pattern that only the deleted turn used is no longer tracked", async () => {
  await pushDeletions("messages", [await sendTurn()]);

  expect(await session.getPatternCounts()).toEqual({});
});

test("a deleted turn does not stay as the example of its patterns", async () => {
  await sendTurn();

  await pushDeletions("messages", [await sendTurn()]);

  expect(await session.getRecords("grammarPatterns")).toMatchObject([
    { example: "" },
    { example: "" },
  ]);
});

test("an example that comes from another turn is kept", async () => {
  const turnId = await sendTurn();
  await sendTurn();
  const [{ id }] = await session.getRecords("grammarPatterns");
  const example = "Anoche cené con Ana.";
  await session.seed((transaction) => transaction.update("grammarPatterns", id, { example }));

  await pushDeletions("messages", [turnId]);

  expect(await session.getRecords("grammarPatterns")).toContainEqual(
    expect.objectContaining({ id, example }),
  );
});

test("a replacement is counted from zero", async () => {
  await pushDeletions("messages", [await sendTurn()]);

  await sendTurn();

  expect(await session.getPatternCounts()).toEqual(ONE_TURN_COUNTS);
});

test("deleting a conversation keeps its counts", async () => {
  await sendTurn();

  await pushDeletions("conversations", [session.conversationId]);

  expect(await session.getPatternCounts()).toEqual(ONE_TURN_COUNTS);
});
