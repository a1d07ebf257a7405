import { millisecondsInDay } from "date-fns/constants";
import { FieldValue, Timestamp, type DocumentReference } from "firebase-admin/firestore";

import { AppError, getErrorCode, type ErrorCode } from "@/core/errors";
import { DAILY_AI_CALL_LIMITS } from "@/core/plans";
import { loadPlanId } from "@/functions/account/entitlements";
import { getDatabase } from "@/functions/platform/firebase";
import { logError } from "@/functions/platform/logging";

/** Expiry also removes a count that is written while its account is being deleted. */
const USAGE_TTL_MS = millisecondsInDay;

/** Failures of the operator's servers, which cost the learner nothing. */
const REFUNDED_ERROR_CODES: ErrorCode[] = [
  "ai_unavailable",
  "ai_request_rejected",
  "transcription_failed",
  "setting_missing",
];

type Allowance = { usageRef: DocumentReference; usedCount: number; limit: number };

/** The server-only document that counts a learner's AI calls on the current UTC date. */
export function getUsageRef(userId: string): DocumentReference {
  const [date] = new Date().toISOString().split("T");
  return getDatabase().collection("usage").doc(userId).collection("dailyUsage").doc(date);
}

/** Returns today's count of AI calls, and the limit of the learner's plan. */
export async function loadAllowance(userId: string): Promise<Allowance> {
  const usageRef = getUsageRef(userId);
  const [usage, planId] = await Promise.all([usageRef.get(), loadPlanId(userId)]);
  return { usageRef, usedCount: usage.get("call_count") ?? 0, limit: DAILY_AI_CALL_LIMITS[planId] };
}

async function countCall({ usageRef }: Allowance): Promise<void> {
  const expires_at = Timestamp.fromMillis(Date.now() + USAGE_TTL_MS);
  await usageRef.set({ call_count: FieldValue.increment(1), expires_at }, { merge: true });
}

/** An update, so that it cannot recreate the document of an account deleted during the call. */
async function refundCall({ usageRef }: Allowance): Promise<void> {
  await usageRef
    .update("call_count", FieldValue.increment(-1))
    .catch((error: unknown) => logError("Allowance refund failed", error));
}

/**
 * Runs `callModel` as one call of `allowance`, or rejects with `allowance_exceeded`. The count is
 * an atomic increment concurrent with the call, so it takes no lock and adds no latency. In
 * exchange, calls that start at the same instant can all pass the limit.
 */
export async function spendAllowance<T>(
  allowance: Allowance,
  callModel: () => Promise<T>,
): Promise<T> {
  const { usedCount, limit } = allowance;
  if (usedCount >= limit) throw new AppError("allowance_exceeded", { limit });

  const [modelCall, usageWrite] = await Promise.allSettled([callModel(), countCall(allowance)]);
  if (usageWrite.status === "rejected") throw usageWrite.reason;
  if (modelCall.status === "fulfilled") return modelCall.value;

  if (REFUNDED_ERROR_CODES.includes(getErrorCode(modelCall.reason))) await refundCall(allowance);
  throw modelCall.reason;
}

/** `spendAllowance` for callers that have nothing to load concurrently with the allowance. */
export async function runWithAllowance<T>(userId: string, callModel: () => Promise<T>): Promise<T> {
  return spendAllowance(await loadAllowance(userId), callModel);
}
