import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { suggestRepliesContract } from "@/core/contracts/tutor";
import { loadConversationContext } from "@/src/services/chat/conversationContext";

import { CONVERSATION_ID, createChatFixture } from "./chatFixture";

const ITEM_ID = randomUUID();

async function loadContextAfter(recordChanges) {
  const { store } = await createChatFixture();
  await store.write(recordChanges);
  const conversation = store.getRecord("conversations", CONVERSATION_ID);
  return suggestRepliesContract.input.parse(await loadConversationContext(store, conversation));
}

function createRecords(transaction, collection, sharedFields, rows) {
  for (const row of rows) transaction.create(collection, randomUUID(), { ...sharedFields, ...row });
}

function createSourceItem(transaction, fields) {
  const sharedFields = { title: "El faro", lang: "es", status: "ready", created_at: 0 };
  transaction.create("libraryItems", ITEM_ID, { ...sharedFields, ...fields });
  transaction.update("conversations", CONVERSATION_ID, { source_item_id: ITEM_ID });
}

test("due terms are those of the conversation's language, longest overdue first", async () => {
  const context = await loadContextAfter((transaction) =>
    createRecords(transaction, "words", { lang: "es", created_at: 0 }, [
      { term: "gato", due_at: 2 },
      { term: "perro", due_at: 1 },
      { term: "pez", due_at: transaction.now + 2 * 86_400_000 },
      { term: "Hund", due_at: 0, lang: "de" },
    ]),
  );

  expect(context.due_terms).toEqual(["perro", "gato"]);
});

test("weak patterns are those with errors in the conversation's language, weakest first", async () => {
  const sharedFields = { lang: "es", label: "Pattern", last_seen: 0, example: "" };
  const context = await loadContextAfter((transaction) =>
    createRecords(transaction, "grammarPatterns", sharedFields, [
      { key: "one_error", correct: 0, wrong: 1 },
      { key: "many_errors", correct: 1, wrong: 9 },
      { key: "no_errors", correct: 1, wrong: 0 },
      { key: "other_language", correct: 0, wrong: 50, lang: "de" },
    ]),
  );

  expect(context.weak_pattern_keys).toEqual(["many_errors", "one_error"]);
});

test("the history is the last 20 messages", async () => {
  const sharedFields = {
    conversation_id: CONVERSATION_ID,
    role: "user",
    formality: "casual",
    status: "sent",
  };
  const rows = Array.from({ length: 25 }, (_, index) => ({ text: `${index}`, created_at: index }));
  const context = await loadContextAfter((transaction) =>
    createRecords(transaction, "messages", sharedFields, rows),
  );

  expect(context.history.map(({ text }) => text)).toEqual(rows.slice(5).map(({ text }) => text));
});

test("a document's excerpt starts at the current page and is truncated", async () => {
  const context = await loadContextAfter((transaction) => {
    createSourceItem(transaction, { kind: "text", current_page: 2 });
    createRecords(transaction, "textPages", { item_id: ITEM_ID }, [
      { page_no: 3, text: "🙂".repeat(1000) },
      { page_no: 2, text: "dos" },
      { page_no: 1, text: "uno" },
    ]);
  });

  expect(context.source_excerpt).toBe(`dos\n\n${"🙂".repeat(747)}`);
});

test("a video's excerpt starts shortly before the playback position", async () => {
  const context = await loadContextAfter((transaction) => {
    createSourceItem(transaction, { kind: "video", position_ms: 300_000 });
    createRecords(transaction, "transcriptCues", { item_id: ITEM_ID }, [
      { start_ms: 310_000, end_ms: 312_000, text: "después" },
      { start_ms: 290_000, end_ms: 292_000, text: "antes" },
      { start_ms: 0, end_ms: 2000, text: "inicio" },
    ]);
  });

  expect(context.source_excerpt).toBe("antes\ndespués");
});
