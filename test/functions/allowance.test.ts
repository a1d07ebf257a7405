import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it, vi } from "vitest";

import { getAllowanceContract } from "@/core/contracts/account";
import { suggestRepliesContract, transcribeContract } from "@/core/contracts/tutor";
import { AppError, getErrorCode } from "@/core/errors";
import { getEntitlementRef } from "@/functions/account/entitlements";
import { getUsageRef, loadAllowance, runWithAllowance } from "@/functions/ai/allowance";
import { CONVERSATION_CONTEXT } from "@/test/doubles/tutorFixtures";
import { readRecordingFixture } from "@/test/fixtures/recordings";

import { callAccountFunction } from "./support/accountCalls";
import { createChatSession, createTurn } from "./support/chatSession";
import { createCallerAuth } from "./support/inProcessCalls";

vi.mock("@/functions/platform/logging");

function setUsedCount(userId, usedCount) {
  return getUsageRef(userId).set({ call_count: usedCount });
}

describe("runWithAllowance", () => {
  let userId;
  let callModel;
  beforeEach(() => {
    userId = randomUUID();
    callModel = vi.fn(async () => "answer");
  });

  it("counts each of several concurrent calls", async () => {
    await Promise.all(Array.from({ length: 5 }, () => runWithAllowance(userId, callModel)));
    expect((await loadAllowance(userId)).usedCount).toBe(5);
  });

  it.each([
    ["free", 1000],
    ["plus", 10_000],
  ])("allows the %s plan exactly %i calls", async (plan, limit) => {
    await getEntitlementRef(userId).set({ plan });
    await setUsedCount(userId, limit - 1);
    await runWithAllowance(userId, callModel);

    await expect(runWithAllowance(userId, callModel)).rejects.toMatchObject({
      code: "allowance_exceeded",
      params: { limit },
    });
    expect(callModel).toHaveBeenCalledOnce();
  });

  it("admits only the remaining calls out of several concurrent ones", async () => {
    await setUsedCount(userId, 997);

    const errorCodes = await Promise.all(
      Array.from({ length: 20 }, () => runWithAllowance(userId, callModel).catch(getErrorCode)),
    );

    expect(callModel).toHaveBeenCalledTimes(3);
    expect(errorCodes.filter((code) => code === "allowance_exceeded")).toHaveLength(17);
  });

  it("ignores the count of an earlier day", async () => {
    await getUsageRef(userId).parent.doc("2020-01-01").set({ call_count: 1000 });
    await runWithAllowance(userId, callModel);
    expect((await loadAllowance(userId)).usedCount).toBe(1);
  });

  it("gives the count an expiry time after the end of its day", async () => {
    await runWithAllowance(userId, callModel);
    const expiryTime = (await getUsageRef(userId).get()).get("expires_at").toMillis();
    expect(expiryTime).toBeGreaterThanOrEqual(new Date().setUTCHours(24, 0, 0, 0));
  });

  it.each([
    ["ai_unavailable", 0],
    ["ai_invalid_response", 1],
  ])("counts a call that fails with %s as %i", async (code, expectedCount) => {
    callModel.mockRejectedValue(new AppError(code));
    await expect(runWithAllowance(userId, callModel)).rejects.toMatchObject({ code });
    expect((await loadAllowance(userId)).usedCount).toBe(expectedCount);
  });

  it("does not recreate the usage of an account deleted during a refunded call", async () => {
    const hasUsage = async () => (await getUsageRef(userId).get()).exists;
    callModel.mockImplementation(async () => {
      await vi.waitUntil(hasUsage, { timeout: 30_000 });
      await getUsageRef(userId).delete();
      throw new AppError("ai_unavailable");
    });

    await expect(runWithAllowance(userId, callModel)).rejects.toMatchObject({
      code: "ai_unavailable",
    });
    expect(await hasUsage()).toBe(false);
  });
});

it("getAllowance returns today's count and the plan's limit", async () => {
  const auth = createCallerAuth(randomUUID());
  await setUsedCount(auth.uid, 12);

  const allowance = await callAccountFunction(getAllowanceContract.name, {}, { auth });

  expect(allowance).toEqual({ used_count: 12, limit: 1000 });
});

describe("an exhausted allowance", () => {
  const recording = {
    lang: "es",
    audio_base64: readRecordingFixture().toString("base64"),
    mime_type: "audio/mp4",
  };

  let session;
  beforeEach(async () => {
    session = await createChatSession();
    await setUsedCount(session.userId, 1000);
  });

  it("rejects chat", async () => {
    await expect(session.sendTurn(createTurn())).rejects.toMatchObject({
      code: "allowance_exceeded",
    });
  });

  it.each([
    { contract: suggestRepliesContract, input: CONVERSATION_CONTEXT },
    { contract: transcribeContract, input: recording },
  ])("rejects $contract.name", async ({ contract, input }) => {
    const { api } = await session.createSignedInClient();
    await expect(api.call(contract, input)).rejects.toMatchObject({ code: "allowance_exceeded" });
  });
});
