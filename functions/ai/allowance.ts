import { millisecondsInDay } from "date-fns/constants";
import { FieldValue, Timestamp, type DocumentReference } from "firebase-admin/firestore";

import { AppError, getErrorCode, type ErrorCode } from "@/core/errors";
import { DAILY_AI_CALL_LIMITS } from "@/core/plans";
import { getEntitlementRef, parsePlanId } from "@/functions/account/entitlements";
import { getDatabase } from "@/functions/platform/firebase";
import { logError } from "@/functions/platform/logging";
import { retryWriteConflicts } from "@/functions/platform/writeConflicts";

/** Expiry also removes a count that is written while its account is being deleted. */
const USAGE_TTL_MS = millisecondsInDay;

/** Failures of the operator's servers, which cost the learner nothing. */
const REFUNDED_ERROR_CODES: ErrorCode[] = [
  "ai_unavailable",
  "ai_request_rejected",
  "transcription_failed",
  "setting_missing",
];

export type Allowance = {
  userId: string;
  usageRef: DocumentReference;
  /** Undefined before the first call of the day. */
  updateTime: Timestamp | undefined;
  usedCount: number;
  limit: number;
};

/** The server-only document that counts a learner's AI calls on the current UTC date. */
export function getUsageRef(userId: string): DocumentReference {
  const [date] = new Date().toISOString().split("T");
  return getDatabase().collection("usage").doc(userId).collection("dailyUsage").doc(date);
}

/** Returns today's count of AI calls, and the limit of the learner's plan. */
export async function loadAllowance(userId: string): Promise<Allowance> {
  const usageRef = getUsageRef(userId);
  const [usage, entitlement] = await getDatabase().getAll(usageRef, getEntitlementRef(userId));
  return {
    userId,
    usageRef,
    updateTime: usage.updateTime,
    usedCount: usage.get("call_count") ?? 0,
    limit: DAILY_AI_CALL_LIMITS[parsePlanId(entitlement)],
  };
}

/** Conditional on the count being unchanged, so that concurrent calls cannot exceed the limit. */
async function countCall(allowance: Allowance): Promise<Allowance> {
  const { usageRef, updateTime, usedCount, limit } = allowance;
  if (usedCount >= limit) throw new AppError("allowance_exceeded", { limit });

  const usage = {
    call_count: usedCount + 1,
    expires_at: Timestamp.fromMillis(Date.now() + USAGE_TTL_MS),
  };
  if (updateTime) await usageRef.update(usage, { lastUpdateTime: updateTime });
  else await usageRef.create(usage);
  return allowance;
}

/** An update, so that it cannot recreate the document of an account deleted during the call. */
async function refundCall({ usageRef }: Allowance): Promise<void> {
  await usageRef
    .update("call_count", FieldValue.increment(-1))
    .catch((error: unknown) => logError("Allowance refund failed", error));
}

/** Runs `callModel` as one call of `allowance`, or rejects with `allowance_exceeded`. */
export async function spendAllowance<T>(
  allowance: Allowance,
  callModel: () => Promise<T>,
): Promise<T> {
  const reloadAllowance = (): Promise<Allowance> => loadAllowance(allowance.userId);
  const countedAllowance = await retryWriteConflicts(allowance, reloadAllowance, countCall);
  try {
    return await callModel();
  } catch (error) {
    if (REFUNDED_ERROR_CODES.includes(getErrorCode(error))) await refundCall(countedAllowance);
    throw error;
  }
}

/** `spendAllowance` for callers that have nothing to load concurrently with the allowance. */
export async function runWithAllowance<T>(userId: string, callModel: () => Promise<T>): Promise<T> {
  return spendAllowance(await loadAllowance(userId), callModel);
}
