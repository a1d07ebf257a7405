import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import { formatCount, formatPastTime } from "@/core/text/format";
import type { SyncStatus } from "@/src/services/SyncEngine";

type SyncState = SyncStatus & { isOnline: boolean; unsentChangeCount: number };

export function describeRejectedChanges(changeCount: number): string {
  return `${formatCount(changeCount, "change")} couldn't be saved to your account yet. Nothing is lost on this device, and Verbena keeps trying.`;
}

export function describeSyncState(state: SyncState, now: number): string {
  const { isOnline, isSyncing, errorCode, lastSyncedAt, unsentChangeCount } = state;
  const outboxSummary =
    unsentChangeCount > 0
      ? `${formatCount(unsentChangeCount, "change is", "changes are")} waiting to be sent.`
      : "Nothing is waiting to be sent.";

  if (!isOnline) return `You're offline. ${outboxSummary}`;
  if (errorCode) {
    // `AccountGuard` ends an invalid session, so here it means that a token refresh got no answer.
    const shownCode = errorCode === "unauthenticated" ? "network_unavailable" : errorCode;
    return `${getErrorMessage(new AppError(shownCode))} ${outboxSummary}`;
  }
  if (state.rejectedChangeCount > 0) return describeRejectedChanges(state.rejectedChangeCount);
  if (isSyncing || unsentChangeCount > 0 || lastSyncedAt === null) return "Syncing…";
  return `Up to date as of ${formatPastTime(lastSyncedAt, now)}`;
}
