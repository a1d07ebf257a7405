import { beforeEach, describe, expect, it, vi } from "vitest";

import { getTokens } from "@/core/text/tokens";
import { MODEL_ANALYSIS, MODEL_REPLY } from "@/test/doubles/tutorFixtures";

import { startChatModel } from "./support/chatModel";
import { CONVERSATION_TIME, createChatSession, createTurn } from "./support/chatSession";

let model;
let session;
beforeEach(async () => {
  [model, session] = await Promise.all([startChatModel(), createChatSession()]);
});

describe("a turn", () => {
  it("is stored with its analysis, followed by the reply", async () => {
    const turn = createTurn();
    await session.sendTurn(turn);
    expect(await session.getMessages()).toMatchObject([
      {
        id: turn.id,
        status: "sent",
        verdict: "corrected",
        correction: MODEL_ANALYSIS.corrected,
        translation: MODEL_ANALYSIS.translation,
        fixes: [{ pattern_key: "preterite", label: "Preterite" }],
      },
      {
        role: "assistant",
        text: MODEL_REPLY.reply,
        translation: MODEL_REPLY.translation,
        created_at: turn.created_at + 1,
      },
    ]);
  });

  it("advances last_message_at", async () => {
    const turn = createTurn();
    await session.sendTurn(turn);
    const [conversation] = await session.getRecords("conversations");
    expect(conversation.last_message_at).toBeGreaterThanOrEqual(turn.created_at);
  });

  it("streams the reply while both model requests are unfinished", async () => {
    const resumeReply = model.pauseResponse("tutor_reply", { json: MODEL_REPLY, pauseAfter: "¿Y" });
    const resumeAnalysis = model.pauseResponse("turn_analysis", { json: MODEL_ANALYSIS });
    const onChunk = vi.fn(() => {
      resumeReply();
      resumeAnalysis();
    });
    await session.sendTurn(createTurn(), { onChunk });
    expect(onChunk).toHaveBeenNthCalledWith(1, { type: "reply_text", text: "¿Y" });
  });

  it("in Japanese gets word boundaries for its text, correction and reply", async () => {
    model.setResponses("tutor_reply", { json: { ...MODEL_REPLY, reply: "何を見ますか。" } });
    model.setResponses("turn_analysis", {
      json: { ...MODEL_ANALYSIS, corrected: "水を飲みます。" },
    });
    await session.sendTurn(createTurn({ text: "水を食べます。" }), { lang: "ja" });

    const [turn, reply] = await session.getMessages();
    const getLemmas = (text, tokens) => getTokens(text, "ja", tokens).map(({ lemma }) => lemma);
    expect(getLemmas(turn.text, turn.text_tokens)).toContain("食べる");
    expect(getLemmas(turn.correction, turn.correction_tokens)).toContain("飲む");
    expect(getLemmas(reply.text, reply.text_tokens)).toContain("見る");
  });
});

describe("the opening", () => {
  beforeEach(() => {
    model.setResponses("tutor_opening", { json: { ...MODEL_REPLY, title: "En el mercado" } });
  });

  it("titles the conversation", async () => {
    await session.sendTurn(null);
    expect(await session.getRecords("conversations")).toMatchObject([{ title: "En el mercado" }]);
  });

  it("is stored once, at the start of the conversation", async () => {
    await session.sendTurn(null);
    await session.sendTurn(null);
    expect(await session.getMessages()).toMatchObject([
      { role: "assistant", created_at: CONVERSATION_TIME },
    ]);
  });
});

describe("grammar patterns", () => {
  it("accumulate correct and wrong uses over turns", async () => {
    await session.sendTurn(createTurn());
    await session.sendTurn(createTurn());
    expect(await session.getPatternCounts()).toEqual({
      preterite: { correct: 0, wrong: 2 },
      prepositions: { correct: 2, wrong: 0 },
    });
  });

  it("count once per turn, as wrong, with the corrected example", async () => {
    const [fix] = MODEL_ANALYSIS.fixes;
    model.setResponses("turn_analysis", {
      json: {
        ...MODEL_ANALYSIS,
        fixes: [fix, fix],
        correct_pattern_keys: ["preterite", "unlisted"],
      },
    });
    await session.sendTurn(createTurn());
    expect(await session.getRecords("grammarPatterns")).toMatchObject([
      { key: "preterite", correct: 0, wrong: 1, example: MODEL_ANALYSIS.corrected },
    ]);
  });
});

describe("limits", () => {
  it("accept 1,000 emoji", async () => {
    await session.sendTurn(createTurn({ text: "😀".repeat(1000) }));
    expect(await session.getMessages()).toHaveLength(2);
  });

  it("reject 1,001 characters", async () => {
    const call = session.sendTurn(createTurn({ text: "a".repeat(1001) }));
    await expect(call).rejects.toMatchObject({ code: "message_too_long" });
  });

  it("reject another learner's conversation", async () => {
    const { conversationId } = await createChatSession();
    const call = session.sendTurn(createTurn(), { conversation_id: conversationId });
    await expect(call).rejects.toMatchObject({ code: "not_found" });
  });
});
