import type { ChatInput, ChatTurn } from "@/core/contracts/tutor";
import type { CollectionRecord, Fields } from "@/core/records/types";
import { runRecordTransaction, type RecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

import { getReplyId, isTurnChecked, loadExchange } from "./exchange";
import { countPatternUses } from "./patternCounts";
import type { Analysis, Reply } from "./Tutor";

/** The device pushes its own copy of the turn by sync, which may arrive before or after this. */
async function upsertTurn(
  transaction: RecordTransaction,
  { conversation_id, formality, lang }: ChatInput,
  { id, text, created_at }: ChatTurn,
  fields: Partial<Fields<"messages">>,
): Promise<void> {
  transaction.create("messages", id, {
    conversation_id,
    role: "user",
    text,
    formality,
    status: "pending",
    created_at,
  });
  const text_tokens = await createEncodedTokens(text, lang);
  transaction.update("messages", id, { ...fields, text, text_tokens });
}

/** Stores `reply` and marks its turn as sent, unless a concurrent call has stored a reply. */
export function storeReply(
  userId: string,
  input: ChatInput,
  { text, translation, title }: Reply,
): Promise<CollectionRecord[]> {
  const { conversation_id, formality, lang, turn } = input;
  return runRecordTransaction(userId, async (transaction) => {
    const { conversation, reply } = await loadExchange(userId, input);
    if (reply) return;

    if (turn) await upsertTurn(transaction, input, turn, { status: "sent" });
    transaction.create("messages", getReplyId(input), {
      conversation_id,
      role: "assistant",
      text,
      text_tokens: await createEncodedTokens(text, lang),
      translation,
      formality,
      status: "sent",
      created_at: turn ? turn.created_at + 1 : conversation.created_at,
    });
    transaction.update("conversations", conversation_id, { last_message_at: transaction.now });
    if (title) transaction.update("conversations", conversation_id, { title });
  });
}

/** Stores `analysis` and counts its patterns, unless a concurrent call has checked the turn. */
export function storeAnalysis(
  userId: string,
  input: ChatInput,
  turn: ChatTurn,
  analysis: Analysis,
): Promise<CollectionRecord[]> {
  const { verdict, correction, fixes, translation } = analysis;
  return runRecordTransaction(userId, async (transaction) => {
    if (isTurnChecked(await loadExchange(userId, input))) return;

    await upsertTurn(transaction, input, turn, {
      verdict,
      correction,
      correction_tokens: correction && (await createEncodedTokens(correction, input.lang)),
      fixes,
      translation,
    });
    await countPatternUses(transaction, { ...turn, lang: input.lang, analysis });
  });
}

export function markTurnSent(userId: string, turnId: string): Promise<CollectionRecord[]> {
  return runRecordTransaction(userId, (transaction) =>
    transaction.update("messages", turnId, { status: "sent" }),
  );
}
