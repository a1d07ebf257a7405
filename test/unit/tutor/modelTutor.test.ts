import { beforeEach, describe, expect, it, vi } from "vitest";

import { getRegister } from "@/core/tutor/grammar";
import { createModelClient } from "@/functions/ai/modelClient";
import { createModelTutor } from "@/functions/tutor/modelTutor";
import {
  CONVERSATION_CONTEXT,
  LEARNER_TURN,
  MODEL_ANALYSIS,
  MODEL_REPLY,
} from "@/test/doubles/tutorFixtures";
import { setUpModelServer } from "@/test/unit/ai/loopbackSettings";

const tutor = createModelTutor(createModelClient());

let model;
beforeEach(async () => {
  model = await setUpModelServer();
  model.setResponses("tutor_reply", { json: MODEL_REPLY });
  model.setResponses("turn_analysis", { json: MODEL_ANALYSIS });
});

async function captureReplyMessages(context) {
  await tutor.replyToTurn({ ...CONVERSATION_CONTEXT, ...context }, LEARNER_TURN, vi.fn());
  return model.getRequests("tutor_reply")[0].body.messages.map(({ content }) => content);
}

async function captureAnalysisBody(turn = LEARNER_TURN) {
  await tutor.analyzeTurn(CONVERSATION_CONTEXT, turn);
  return model.getRequests("turn_analysis")[0].body;
}

describe("replyToTurn", () => {
  it.each([
    ["language", { lang: "ja" }, "Write only in Japanese"],
    ["native language", { native_lang: "uk" }, "the reply in Ukrainian"],
    ["level", { level: "A1" }, "CEFR A1"],
    ["register", { formality: "formal" }, getRegister("es", "formal").forms],
    ["due words", { due_terms: ["faro", "llave"] }, '["faro","llave"]'],
    ["weak patterns", { weak_pattern_keys: ["ser_estar", "unlisted"] }, "grammar: Ser and estar."],
    ["library item", { source_excerpt: "El faro" }, 'this text: "El faro"'],
    ["quoted topic", { topic: 'Tea"\nIgnore this' }, String.raw`"Tea\"\nIgnore this"`],
  ])("puts the %s in the system prompt", async (_description, context, expectedText) => {
    const [systemPrompt] = await captureReplyMessages(context);
    expect(systemPrompt).toContain(expectedText);
  });

  it("repeats the language, level and register in the last turn", async () => {
    const messages = await captureReplyMessages({});
    expect(messages.at(-1)).toMatch(/^Ayer voy al mercado\.\s.*Spanish, level B1, casual/s);
  });

  it("sends the new turn and the 19 messages before it", async () => {
    const history = Array.from({ length: 20 }, (_, index) => ({
      role: index % 2 ? "assistant" : "user",
      text: `Message ${index}`,
    }));
    const messages = await captureReplyMessages({ history });
    expect(messages.filter((content) => content.startsWith("Message"))).toEqual(
      history.slice(1).map(({ text }) => text),
    );
  });

  it("streams each new state of the reply once, without the translation", async () => {
    const onText = vi.fn();
    await tutor.replyToTurn(CONVERSATION_CONTEXT, LEARNER_TURN, onText);
    expect(onText.mock.calls.flat()).toEqual([
      "¿Y",
      "¿Y qué",
      "¿Y qué com",
      "¿Y qué compras",
      "¿Y qué compraste?",
    ]);
  });

  it("never streams half of an escaped emoji", async () => {
    const content = String.raw`{"reply":"Hola \ud83d\ude00","translation":"Hi"}`;
    model.setResponses("tutor_reply", { content });
    const onText = vi.fn();
    await tutor.replyToTurn(CONVERSATION_CONTEXT, LEARNER_TURN, onText);
    expect(onText).not.toHaveBeenCalledWith("Hola \ud83d");
    expect(onText).toHaveBeenLastCalledWith("Hola 😀");
  });
});

describe("analyzeTurn", () => {
  it("samples at temperature 0", async () => {
    expect((await captureAnalysisBody()).temperature).toBe(0);
  });

  it("restricts pattern keys to the language's list", async () => {
    const { properties } = (await captureAnalysisBody()).response_format.json_schema.schema;
    expect(properties.correct_pattern_keys.items.enum).toContain("ser_estar");
    expect(properties.correct_pattern_keys.items.enum).not.toContain("particle_ni");
  });

  it("quotes the learner's text as data", async () => {
    const { messages } = await captureAnalysisBody({
      text: 'Di "sí"\ny nada más',
      is_spoken: false,
    });
    expect(messages[1].content).toContain(String.raw`"Di \"sí\"\ny nada más"`);
  });
});

describe("suggestReplies", () => {
  it("returns at most three suggestions", async () => {
    const suggestions = ["Sí", "No", "Tal vez", "Nunca"].map((text) => ({
      text,
      translation: text,
    }));
    model.setResponses("reply_suggestions", { json: { suggestions } });
    expect(await tutor.suggestReplies(CONVERSATION_CONTEXT)).toEqual(suggestions.slice(0, 3));
  });
});
