import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { syncContract } from "@/core/contracts/sync";
import { getErrorCode, type ErrorCode } from "@/core/errors";
import { Observable } from "@/src/storage/Observable";
import type { RecordStore } from "@/src/storage/RecordStore";

const PUSH_DELAY_MS = 400;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;

export type SyncStatus = {
  isSyncing: boolean;
  /** Whether the server has answered since launch. Its first answer includes the profile. */
  hasReachedServer: boolean;
  lastSyncedAt: number | null;
  /** Why the last run failed; null after a success. */
  errorCode: ErrorCode | null;
  /** The changes of the last push that the server did not apply. Every sync retries them. */
  rejectedChangeCount: number;
};

/** Pushes the outbox and pulls new records: after a change, on request, and at an interval. */
export class SyncEngine extends Observable {
  private readonly store: RecordStore;
  private readonly api: FunctionsClient;
  private status: SyncStatus = {
    isSyncing: false,
    hasReachedServer: false,
    lastSyncedAt: null,
    errorCode: null,
    rejectedChangeCount: 0,
  };
  private activeRun: Promise<void> | undefined;
  private isRoundRequested = false;
  private failureCount = 0;
  /** The newest unsent change at the start of the last round. */
  private lastSeenSequence = 0;
  private scheduledRun: { timer: ReturnType<typeof setTimeout>; time: number } | undefined;
  private unsubscribeFromStore: (() => void) | undefined;

  constructor(store: RecordStore, api: FunctionsClient) {
    super();
    this.store = store;
    this.api = api;
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Syncs now, and then automatically until `stop`. */
  start(): void {
    this.unsubscribeFromStore = this.store.subscribe(() => {
      if (this.hasNewChanges() && this.failureCount === 0) this.scheduleRun(PUSH_DELAY_MS);
    });
    this.requestSync();
  }

  stop(): void {
    this.unsubscribeFromStore?.();
    this.unsubscribeFromStore = undefined;
    this.cancelScheduledRun();
  }

  /** Resolves once the server has answered every earlier change, and sent every newer record. */
  syncNow(): Promise<void> {
    this.isRoundRequested = true;
    this.activeRun ??= this.run();
    return this.activeRun;
  }

  /** Starts a sync without waiting for it. A failure shows in the status and is retried. */
  requestSync(): void {
    this.syncNow().catch(() => undefined);
  }

  private async run(): Promise<void> {
    this.cancelScheduledRun();
    this.updateStatus({ isSyncing: true });
    try {
      while (this.isRoundRequested) await this.runRound();
      this.failureCount = 0;
      // A change made during a retry has not scheduled its own push.
      const nextRunDelayMs = this.hasNewChanges() ? PUSH_DELAY_MS : POLL_INTERVAL_MS;
      this.finishRun({ lastSyncedAt: Date.now(), errorCode: null }, nextRunDelayMs);
    } catch (error) {
      const retryDelayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
        POLL_INTERVAL_MS,
      );
      this.failureCount += 1;
      this.finishRun({ errorCode: getErrorCode(error) }, retryDelayMs);
      throw error;
    }
  }

  private async runRound(): Promise<void> {
    const request = this.store.createSyncRequest();
    const isPartialPush = request.entries.length < this.store.getUnsentChangeCount();
    this.lastSeenSequence = this.store.getLastUnsentSequence();
    this.isRoundRequested = false;

    const response = await this.api.call(syncContract, request);
    const rejectedChangeCount = await this.store.applySyncResponse(request, response);
    // After a push that was rejected whole, the next round would push the same entries.
    const canPushMore = isPartialPush && rejectedChangeCount < request.entries.length;
    this.isRoundRequested ||= canPushMore || response.has_more;
    this.updateStatus({ hasReachedServer: true, rejectedChangeCount });
  }

  private hasNewChanges(): boolean {
    return this.store.getLastUnsentSequence() > this.lastSeenSequence;
  }

  private finishRun(status: Partial<SyncStatus>, nextRunDelayMs: number): void {
    this.activeRun = undefined;
    this.scheduleRun(nextRunDelayMs);
    this.updateStatus({ ...status, isSyncing: false });
  }

  /** Keeps an earlier scheduled run, so that continuous changes cannot postpone a push. */
  private scheduleRun(delayMs: number): void {
    const time = Date.now() + delayMs;
    const isStarted = this.unsubscribeFromStore !== undefined;
    if (!isStarted || (this.scheduledRun && this.scheduledRun.time <= time)) return;

    this.cancelScheduledRun();
    const timer = setTimeout(() => {
      this.scheduledRun = undefined;
      this.requestSync();
    }, delayMs);
    this.scheduledRun = { timer, time };
  }

  private cancelScheduledRun(): void {
    clearTimeout(this.scheduledRun?.timer);
    this.scheduledRun = undefined;
  }

  private updateStatus(status: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...status };
    this.notifyListeners();
  }
}
