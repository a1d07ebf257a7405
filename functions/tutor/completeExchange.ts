import type { ContractOutput } from "@/core/contracts/contract";
import {
  MAX_MESSAGE_CHARACTERS,
  type chatContract,
  type ChatInput,
  type ChatTurn,
} from "@/core/contracts/tutor";
import { AppError } from "@/core/errors";
import type { CollectionRecord } from "@/core/records/types";
import { countCharacters } from "@/core/text/characters";
import { loadAllowance, spendAllowance, type Allowance } from "@/functions/ai/allowance";
import type { AuthenticatedCall } from "@/functions/platform/callable";
import { logError } from "@/functions/platform/logging";

import { isTurnChecked, loadExchange, type Exchange } from "./exchange";
import { markTurnSent, storeAnalysis, storeReply } from "./exchangeWrites";
import { UNCHECKED_ANALYSIS, type Tutor } from "./Tutor";

type ChatCall = AuthenticatedCall<typeof chatContract>;
type ChatState = { exchange: Exchange; allowance: Allowance };
type MissingParts = { needsReply: boolean; uncheckedTurn: ChatTurn | null };

async function generateReply(tutor: Tutor, { userId, input, sendChunk }: ChatCall): Promise<void> {
  const onText = (text: string): void => sendChunk({ type: "reply_text", text });
  const reply = input.turn
    ? await tutor.replyToTurn(input, input.turn, onText)
    : await tutor.openConversation(input, onText);
  sendChunk({ type: "records", records: await storeReply(userId, input, reply) });
}

/** Returns the grammar patterns whose counts have changed. */
async function generateAnalysis(
  tutor: Tutor,
  { userId, input, sendChunk }: ChatCall,
  turn: ChatTurn,
): Promise<CollectionRecord[]> {
  const analysis = await tutor.analyzeTurn(input, turn);
  const records = await storeAnalysis(userId, input, turn, analysis);
  sendChunk({ type: "records", records });
  return records.filter(({ collection }) => collection === "grammarPatterns");
}

/** Runs both model requests concurrently. Either result is stored even if the other one fails. */
async function generateMissingParts(
  tutor: Tutor,
  call: ChatCall,
  { needsReply, uncheckedTurn }: MissingParts,
): Promise<CollectionRecord[]> {
  // The reply is requested first, for servers that process one request at a time.
  const [reply, analysis] = await Promise.allSettled([
    needsReply ? generateReply(tutor, call) : undefined,
    uncheckedTurn ? generateAnalysis(tutor, call, uncheckedTurn) : [],
  ]);
  if (reply.status === "rejected") throw reply.reason;
  if (analysis.status === "fulfilled") return analysis.value;

  logError("Turn analysis failed", analysis.reason);
  if (uncheckedTurn)
    await storeAnalysis(call.userId, call.input, uncheckedTurn, UNCHECKED_ANALYSIS);
  return [];
}

export async function loadChatState(userId: string, input: ChatInput): Promise<ChatState> {
  if (input.turn && countCharacters(input.turn.text) > MAX_MESSAGE_CHARACTERS) {
    throw new AppError("message_too_long");
  }
  const [exchange, allowance] = await Promise.all([
    loadExchange(userId, input),
    loadAllowance(userId),
  ]);
  return { exchange, allowance };
}

/** Handles `chat`. It generates only what is not stored yet, so a call can be repeated safely. */
export async function completeExchange(
  tutor: Tutor,
  call: ChatCall,
  { exchange, allowance }: ChatState,
): Promise<ContractOutput<typeof chatContract>> {
  const { userId, input } = call;
  // A device that missed the response may since have synced the answered turn as pending or failed.
  if (exchange.reply && exchange.turn && exchange.turn.status !== "sent") {
    await markTurnSent(userId, exchange.turn.id);
  }

  const needsReply = exchange.reply === undefined;
  const uncheckedTurn = isTurnChecked(exchange) ? null : input.turn;
  let patternRecords: CollectionRecord[] = [];
  if (needsReply || uncheckedTurn) {
    patternRecords = await spendAllowance(allowance, () =>
      generateMissingParts(tutor, call, { needsReply, uncheckedTurn }),
    );
  }

  // Loaded again, because a concurrent call may have stored its results first.
  const { records } = await loadExchange(userId, input);
  return { records: [...records, ...patternRecords] };
}
