import { beforeEach, describe, expect, it } from "vitest";

import { loadAllowance } from "@/functions/ai/allowance";
import { MODEL_FAULTS } from "@/test/doubles/modelServer";
import { MODEL_ANALYSIS, MODEL_REPLY } from "@/test/doubles/tutorFixtures";

import { startChatModel } from "./support/chatModel";
import { createChatSession, createTurn } from "./support/chatSession";

const COMPLETE_EXCHANGE = [{ status: "sent", verdict: "corrected" }, { text: MODEL_REPLY.reply }];

let model;
let session;
let turn;
beforeEach(async () => {
  [model, session] = await Promise.all([startChatModel(), createChatSession()]);
  turn = createTurn();
});

async function waitForRequests(schemaName, requestCount) {
  await expect
    .poll(() => model.getRequests(schemaName), { timeout: 30_000 })
    .toHaveLength(requestCount);
}

describe("a repeated call", () => {
  it("returns the stored exchange without a model request or allowance", async () => {
    await session.sendTurn(turn);
    const { records } = await session.sendTurn(turn);

    expect(records.map(({ record }) => record)).toEqual(
      expect.arrayContaining(await session.getMessages()),
    );
    expect(model.getRequests("tutor_reply")).toHaveLength(1);
    expect((await loadAllowance(session.userId)).usedCount).toBe(1);
  });

  it("that is concurrent stores one reply and counts patterns once", async () => {
    const resumeReply = model.pauseResponse("tutor_reply", { json: MODEL_REPLY });
    const resumeAnalysis = model.pauseResponse("turn_analysis", { json: MODEL_ANALYSIS });
    const calls = Promise.all([session.sendTurn(turn), session.sendTurn(turn)]);
    await waitForRequests("turn_analysis", 2);
    resumeReply();
    resumeAnalysis();
    await calls;

    expect(await session.getMessages()).toMatchObject(COMPLETE_EXCHANGE);
    expect((await session.getPatternCounts()).preterite.wrong).toBe(1);
  });

  it("restores the status of an answered turn that a device marked failed", async () => {
    await session.sendTurn(turn);
    await session.seed((transaction) =>
      transaction.update("messages", turn.id, { status: "failed" }),
    );
    await session.sendTurn(turn);
    expect(await session.getMessages()).toMatchObject(COMPLETE_EXCHANGE);
  });
});

describe("after a failed analysis", () => {
  beforeEach(async () => {
    model.setResponses("turn_analysis", { content: "Not JSON" }, { json: MODEL_ANALYSIS });
    await session.sendTurn(turn);
  });

  it("the reply is stored and the turn is unchecked", async () => {
    expect(await session.getMessages()).toMatchObject([
      { status: "sent", verdict: "unchecked" },
      { text: MODEL_REPLY.reply },
    ]);
  });

  it("a retry requests only the analysis", async () => {
    await session.sendTurn(turn);
    expect(await session.getMessages()).toMatchObject(COMPLETE_EXCHANGE);
    expect(model.getRequests("tutor_reply")).toHaveLength(1);
  });
});

describe("after a failed reply", () => {
  beforeEach(async () => {
    const { streamCut } = MODEL_FAULTS;
    model.setResponses("tutor_reply", streamCut, streamCut, { json: MODEL_REPLY });
    await expect(session.sendTurn(turn)).rejects.toMatchObject({ code: "ai_unavailable" });
  });

  it("the turn stays pending and no partial reply is stored", async () => {
    expect(await session.getMessages()).toMatchObject([
      { status: "pending", verdict: "corrected" },
    ]);
  });

  it("a retry requests only the reply", async () => {
    await session.sendTurn(turn);
    expect(await session.getMessages()).toMatchObject(COMPLETE_EXCHANGE);
    expect(model.getRequests("turn_analysis")).toHaveLength(1);
  });
});

describe("the device's own copy of the turn", () => {
  const audio_url = "recording.m4a";

  it("merges when it is synced before the call, still untranscribed", async () => {
    await session.pushPendingTurn(turn, { audio_url, text: "" });
    await session.sendTurn(turn);
    expect((await session.getMessages())[0]).toMatchObject({
      status: "sent",
      text: turn.text,
      audio_url,
    });
  });

  it("merges when it is synced after the call", async () => {
    await session.sendTurn(turn);
    await session.pushPendingTurn(turn, { audio_url });
    expect((await session.getMessages())[0]).toMatchObject({ ...COMPLETE_EXCHANGE[0], audio_url });
  });

  it("stays deleted when it is deleted during the call", async () => {
    const resumeReply = model.pauseResponse("tutor_reply", { json: MODEL_REPLY });
    await session.pushPendingTurn(turn);
    const call = session.sendTurn(turn);
    await waitForRequests("tutor_reply", 1);
    await session.seed((transaction) => transaction.delete("messages", turn.id));
    resumeReply();

    await expect(call).rejects.toMatchObject({ code: "not_found" });
    expect(await session.getMessages()).toEqual([]);
  });
});
