import type { IncomingHttpHeaders } from "node:http";

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { getRetryDelayMs, type RateLimit } from "@/core/account/rateLimit";
import { AppError } from "@/core/errors";
import { getDatabase } from "@/functions/platform/firebase";

import { hashDocumentId } from "./documentIds";

const RETENTION_MS = millisecondsInDay;

const EMAIL_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: millisecondsInHour },
  { maxCount: 10, windowMs: millisecondsInDay },
];

/** High enough for a class of learners behind one IP address. */
const CALLER_LIMITS: RateLimit[] = [{ maxCount: 30, windowMs: millisecondsInHour }];

/** Returns the caller's IPv4 address, or the /64 prefix that an IPv6 subscriber controls. */
export function getCallerKey(headers: IncomingHttpHeaders): string {
  // Google's front end appends the peer's address. Earlier entries are set by the caller.
  const peerAddress =
    String(headers["x-forwarded-for"] ?? "")
      .split(",")
      .at(-1) ?? "";
  return peerAddress.trim().split(":").slice(0, 4).join(":");
}

/** Counts one request, or rejects with `too_many_code_requests` and counts nothing. */
export async function countCodeRequest(email: string, callerKey: string): Promise<void> {
  const collection = getDatabase().collection("signInRequests");
  const counters = [
    { ref: collection.doc(hashDocumentId(`email:${email}`)), limits: EMAIL_LIMITS },
    { ref: collection.doc(hashDocumentId(`caller:${callerKey}`)), limits: CALLER_LIMITS },
  ];

  await getDatabase().runTransaction(async (transaction) => {
    const now = Date.now();
    const snapshots = await transaction.getAll(...counters.map(({ ref }) => ref));
    counters.forEach(({ ref, limits }, index) => {
      const requestTimes: number[] = snapshots[index].get("request_times") ?? [];
      const retryDelayMs = getRetryDelayMs(requestTimes, limits, now);
      if (retryDelayMs > 0) {
        const retry_after_minutes = Math.ceil(retryDelayMs / millisecondsInMinute);
        throw new AppError("too_many_code_requests", { retry_after_minutes });
      }
      transaction.set(ref, {
        request_times: [...requestTimes.filter((time) => time > now - RETENTION_MS), now],
        expires_at: Timestamp.fromMillis(now + RETENTION_MS),
      });
    });
  });
}
