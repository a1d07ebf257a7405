import { randomUUID } from "node:crypto";

import { chatContract } from "@/core/contracts/tutor";
import { CONVERSATION_CONTEXT, LEARNER_TURN } from "@/test/doubles/tutorFixtures";
import { createLearner, toReleaseContract } from "@/test/harness/learner";

export const CONVERSATION_TIME = 1000;

export function createTurn(overrides = {}) {
  return { ...LEARNER_TURN, id: randomUUID(), created_at: Date.now(), ...overrides };
}

/** A signed-in learner with one empty conversation, who calls the release `chat` function. */
export async function createChatSession() {
  const learner = await createLearner({ profile: null });
  const { api } = await learner.createSignedInClient();
  const conversationId = randomUUID();
  const { lang, formality } = CONVERSATION_CONTEXT;
  await learner.seed((transaction) =>
    transaction.create("conversations", conversationId, {
      lang,
      formality,
      title: "Untitled",
      created_at: CONVERSATION_TIME,
      last_message_at: CONVERSATION_TIME,
    }),
  );

  return {
    ...learner,
    conversationId,
    sendTurn(turn, { onChunk = () => {}, ...overrides } = {}) {
      const input = {
        ...CONVERSATION_CONTEXT,
        conversation_id: conversationId,
        turn,
        ...overrides,
      };
      return api.stream(toReleaseContract(chatContract), input, onChunk);
    },
    /** Writes the copy of `turn` that a device pushes by sync. */
    pushPendingTurn({ id, text, created_at }, overrides = {}) {
      const fields = {
        conversation_id: conversationId,
        role: "user",
        status: "pending",
        formality,
      };
      return learner.seed((transaction) =>
        transaction.create("messages", id, { ...fields, text, created_at, ...overrides }),
      );
    },
    async getMessages() {
      const messages = await learner.getRecords("messages");
      return messages.toSorted((first, second) => first.created_at - second.created_at);
    },
    async getPatternCounts() {
      const patterns = await learner.getRecords("grammarPatterns");
      return Object.fromEntries(
        patterns.map(({ key, correct, wrong }) => [key, { correct, wrong }]),
      );
    },
  };
}
