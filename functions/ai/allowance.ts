import { FieldValue, type DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";

import { AppError, getErrorCode, type ErrorCode } from "@/core/errors";
import { DAILY_AI_CALL_LIMITS } from "@/core/plans";
import { loadPlanId } from "@/functions/account/entitlements";
import { getDatabase } from "@/functions/platform/firebase";
import { logError } from "@/functions/platform/logging";

/** The server-only document `usage/{uid}`: call counts by UTC date. */
const usageSchema = z.record(z.iso.date(), z.int()).catch({});

/** Failures of the operator's servers, which cost the learner nothing. */
const REFUNDED_ERROR_CODES: ErrorCode[] = [
  "ai_unavailable",
  "ai_request_rejected",
  "transcription_failed",
  "setting_missing",
];

type Allowance = {
  userId: string;
  date: string;
  usedCount: number;
  limit: number;
  expiredDates: string[];
};

export function getUsageRef(userId: string): DocumentReference {
  return getDatabase().collection("usage").doc(userId);
}

/** Returns today's count of AI calls, and the limit of the learner's plan. */
export async function loadAllowance(userId: string): Promise<Allowance> {
  const [snapshot, planId] = await Promise.all([getUsageRef(userId).get(), loadPlanId(userId)]);
  const countsByDate = usageSchema.parse(snapshot.data());
  const [date] = new Date().toISOString().split("T");
  return {
    userId,
    date,
    usedCount: countsByDate[date] ?? 0,
    limit: DAILY_AI_CALL_LIMITS[planId],
    expiredDates: Object.keys(countsByDate).filter((storedDate) => storedDate < date),
  };
}

async function countCall({ userId, date, expiredDates }: Allowance): Promise<void> {
  const deletions = expiredDates.map((expiredDate) => [expiredDate, FieldValue.delete()]);
  await getUsageRef(userId).set(
    { ...Object.fromEntries(deletions), [date]: FieldValue.increment(1) },
    { merge: true },
  );
}

/** An update, so that it cannot recreate the document of an account deleted during the call. */
async function refundCall({ userId, date }: Allowance): Promise<void> {
  await getUsageRef(userId)
    .update(date, FieldValue.increment(-1))
    .catch((error: unknown) => logError("Allowance refund failed", error));
}

/**
 * Runs `callModel` as one call of `allowance`, or rejects with `allowance_exceeded`. The count is
 * an atomic increment written beside the call, so it takes no lock and adds no latency. In
 * exchange, calls that start at the same instant can all pass the limit.
 */
export async function spendAllowance<T>(
  allowance: Allowance,
  callModel: () => Promise<T>,
): Promise<T> {
  const { usedCount, limit } = allowance;
  if (usedCount >= limit) throw new AppError("allowance_exceeded", { limit });

  const modelCall = callModel();
  const usageWrite = countCall(allowance);
  try {
    const [result] = await Promise.all([modelCall, usageWrite]);
    return result;
  } catch (error) {
    await usageWrite;
    if (REFUNDED_ERROR_CODES.includes(getErrorCode(error))) await refundCall(allowance);
    throw error;
  }
}

/** `spendAllowance` for callers that have nothing to load side by side with the allowance. */
export async function runWithAllowance<T>(userId: string, callModel: () => Promise<T>): Promise<T> {
  return spendAllowance(await loadAllowance(userId), callModel);
}
