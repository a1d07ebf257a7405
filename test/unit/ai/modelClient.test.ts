import { beforeEach, describe, expect, it, vi } from "vitest";
import { z } from "zod";

import { createModelClient } from "@/functions/ai/modelClient";
import { MODEL_FAULTS } from "@/test/doubles/modelServer";

import { setUpModelServer } from "./loopbackSettings";

vi.mock("firebase-functions/logger");

const ANSWER = { reply: "Hola, ¿qué tal?" };

let model;
beforeEach(async () => {
  model = await setUpModelServer();
  model.setResponses("greeting", { json: ANSWER });
});

function requestGreeting(overrides = {}, clientOptions = {}) {
  return createModelClient({ retryDelayMs: 0, ...clientOptions }).completeJson({
    schemaName: "greeting",
    schema: z.object({ reply: z.string() }),
    systemPrompt: "Greet the user.",
    turns: [{ role: "user", content: "Hola" }],
    temperature: 0,
    maxTokens: 100,
    timeoutMs: 20_000,
    ...overrides,
  });
}

function getRequestBodies() {
  return model.getRequests("greeting").map(({ body }) => body);
}

describe("request", () => {
  it("uses the address, model and key from the settings", async () => {
    await requestGreeting();
    expect(model.getRequests("greeting")).toMatchObject([
      {
        url: "/v1/chat/completions",
        headers: { authorization: "Bearer test-key" },
        body: { model: "test-model" },
      },
    ]);
  });

  it("has no Authorization header without AI_API_KEY", async () => {
    vi.stubEnv("AI_API_KEY", "");
    await requestGreeting();
    expect(model.getRequests("greeting")[0].headers).not.toHaveProperty("authorization");
  });

  it("passes AI_REASONING_EFFORT on", async () => {
    vi.stubEnv("AI_REASONING_EFFORT", "none");
    await requestGreeting();
    expect(getRequestBodies()).toMatchObject([{ reasoning_effort: "none" }]);
  });

  it.each(["AI_BASE_URL", "AI_MODEL"])("names %s when it is missing", async (name) => {
    vi.stubEnv(name, "");
    await expect(requestGreeting()).rejects.toMatchObject({
      code: "setting_missing",
      params: { name },
    });
  });

  it("replaces a lone surrogate", async () => {
    await requestGreeting({ turns: [{ role: "user", content: "Hola \ud83d" }] });
    expect(getRequestBodies()[0].messages[1].content).toBe("Hola \ufffd");
  });
});

describe("response", () => {
  it("reports the partial value while it streams", async () => {
    const onPartial = vi.fn();
    await requestGreeting({ onPartial });
    expect(onPartial).toHaveBeenCalledWith({ reply: "Ho" });
    expect(onPartial).toHaveBeenLastCalledWith(ANSWER);
  });

  it.each([
    ["a reasoning block", `<think>Perhaps {"reply":"no"}</think>\n${JSON.stringify(ANSWER)}`],
    ["a reasoning block without its opening tag", `Hmm {}</think>${JSON.stringify(ANSWER)}`],
    ["a code fence", `Here it is:\n\`\`\`json\n${JSON.stringify(ANSWER)}\n\`\`\``],
  ])("skips %s", async (_description, content) => {
    model.setResponses("greeting", { content });
    expect(await requestGreeting({ onPartial: vi.fn() })).toEqual(ANSWER);
  });

  it("never reports reasoning as a partial value", async () => {
    model.setResponses("greeting", {
      content: `<think>{"reply":"secret"}</think>{"reply":"Hola"}`,
    });
    const onPartial = vi.fn();
    await requestGreeting({ onPartial });
    expect(onPartial).not.toHaveBeenCalledWith({ reply: "secret" });
  });

  it("accepts an unstreamed completion", async () => {
    const choice = { finish_reason: "stop", message: { content: JSON.stringify(ANSWER) } };
    model.setResponses("greeting", { status: 200, body: { choices: [choice] } });
    expect(await requestGreeting()).toEqual(ANSWER);
  });

  it.each(["", "Hola", '{"reply":3}', '{"reply":"Hola"'])(
    "rejects the content %j",
    async (content) => {
      model.setResponses("greeting", { content });
      await expect(requestGreeting()).rejects.toMatchObject({ code: "ai_invalid_response" });
    },
  );
});

describe("faults", () => {
  const retriedFaults = [
    ["rateLimited", "ai_unavailable"],
    ["unavailable", "ai_unavailable"],
    ["errorBody", "ai_unavailable"],
    ["streamCut", "ai_unavailable"],
    ["midStreamError", "ai_unavailable"],
    ["tokenLimit", "ai_invalid_response"],
  ];

  it.each(retriedFaults)("recovers from a single %s", async (faultName) => {
    model.setResponses("greeting", MODEL_FAULTS[faultName], { json: ANSWER });
    expect(await requestGreeting()).toEqual(ANSWER);
  });

  it.each(retriedFaults)(
    "rejects a repeated %s with %s after one retry",
    async (faultName, code) => {
      model.setResponses("greeting", MODEL_FAULTS[faultName]);
      await expect(requestGreeting()).rejects.toMatchObject({ code });
      expect(getRequestBodies()).toHaveLength(2);
    },
  );

  it.each([
    ["a wrong key", MODEL_FAULTS.unauthorized],
    ["an exhausted quota", { status: 429, body: { error: { code: "insufficient_quota" } } }],
  ])("does not retry %s", async (_description, fault) => {
    model.setResponses("greeting", fault);
    await expect(requestGreeting()).rejects.toMatchObject({ code: "ai_request_rejected" });
    expect(getRequestBodies()).toHaveLength(1);
  });

  it("aborts and retries a stalled stream after the idle timeout", async () => {
    model.setResponses("greeting", MODEL_FAULTS.streamStalled);
    await expect(requestGreeting({}, { idleTimeoutMs: 20 })).rejects.toMatchObject({
      code: "ai_unavailable",
    });
    expect(getRequestBodies()).toHaveLength(2);
  });

  it("waits longer than the idle timeout for the first token", async () => {
    model.setResponses("greeting", { content: "{}", firstTokenDelayMs: 300 });
    expect(await requestGreeting({ schema: z.object({}) }, { idleTimeoutMs: 200 })).toEqual({});
  });

  it("rejects at the deadline of the call", async () => {
    model.setResponses("greeting", MODEL_FAULTS.streamStalled);
    const request = requestGreeting({ timeoutMs: 50 }, { idleTimeoutMs: 60_000 });
    await expect(request).rejects.toMatchObject({ code: "ai_unavailable" });
  });

  it("doubles max_tokens after the token limit", async () => {
    model.setResponses("greeting", MODEL_FAULTS.tokenLimit, { json: ANSWER });
    await requestGreeting();
    expect(getRequestBodies().map((body) => body.max_tokens)).toEqual([100, 200]);
  });

  it("drops the oldest turns until the context fits", async () => {
    const { contextOverflow } = MODEL_FAULTS;
    model.setResponses("greeting", contextOverflow, contextOverflow, { json: ANSWER });
    await requestGreeting({ turns: [..."abcd"].map((content) => ({ role: "user", content })) });
    expect(getRequestBodies().map((body) => body.messages[1].content)).toEqual([
      "a\nb\nc\nd",
      "c\nd",
      "d",
    ]);
  });

  it("rejects a single turn that overflows the context", async () => {
    model.setResponses("greeting", MODEL_FAULTS.contextOverflow);
    await expect(requestGreeting()).rejects.toMatchObject({ code: "ai_request_rejected" });
    expect(getRequestBodies()).toHaveLength(1);
  });

  it("is cancelled by its signal without a retry", async () => {
    const controller = new AbortController();
    model.setResponses("greeting", MODEL_FAULTS.streamStalled);
    const call = requestGreeting({
      signal: controller.signal,
      onPartial: () => controller.abort(),
    });
    await expect(call).rejects.toMatchObject({ name: "AbortError" });
    expect(getRequestBodies()).toHaveLength(1);
  });

  it("omits response_format for a server that rejects it", async () => {
    model.setResponses("greeting", MODEL_FAULTS.schemaRejected);
    model.setResponses(undefined, { json: ANSWER });
    expect(await requestGreeting()).toEqual(ANSWER);
  });
});
