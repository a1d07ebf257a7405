import { getRetryDelayMs } from "@/core/chat/retryPolicy";
import { getErrorCode, type ErrorCode } from "@/core/errors";
import { deriveReplyId } from "@/core/records/ids";
import { Observable } from "@/src/storage/Observable";
import type { RecordStore } from "@/src/storage/RecordStore";

import {
  dequeueConversation,
  findNextJob,
  QUEUED_CONVERSATION_IDS,
  type ChatJob,
} from "./queuedConversations";
import { runChatJob, type ChatDependencies } from "./runChatJob";

const STORAGE_RETRY_DELAY_MS = 20_000;

/** A job has no state before its first attempt and after its success. */
export type ChatJobState =
  | { phase: "running"; replyText: string }
  | { phase: "backoff"; error: unknown }
  | { phase: "failed"; error: unknown };

/**
 * Delivers the pending turns of each queued conversation, one at a time and oldest first.
 * The queue is persisted in the store, so delivery continues after navigation or a restart.
 */
export class ChatQueue extends Observable {
  private readonly dependencies: ChatDependencies;
  private readonly store: RecordStore;
  private readonly jobStates = new Map<string, ChatJobState>();
  private readonly activeConversationIds = new Set<string>();
  private readonly delayInterrupts = new Set<() => void>();
  private unsubscribeFromStore: (() => void) | undefined;
  private isStarted = false;

  constructor(dependencies: ChatDependencies) {
    super();
    this.dependencies = dependencies;
    this.store = dependencies.store;
  }

  getJobState(jobId: string): ChatJobState | undefined {
    return this.jobStates.get(jobId);
  }

  start(): void {
    this.isStarted = true;
    this.unsubscribeFromStore = this.store.subscribe(() => this.startNextJobs());
    this.startNextJobs();
  }

  /** Requests in flight still finish. A turn in backoff is attempted again by the next `start`. */
  stop(): void {
    this.isStarted = false;
    this.unsubscribeFromStore?.();
    this.delayInterrupts.forEach((interrupt) => interrupt());
  }

  private startNextJobs(): void {
    if (!this.isStarted) return;
    for (const conversationId of this.store.getLocalValue(QUEUED_CONVERSATION_IDS)) {
      if (!this.activeConversationIds.has(conversationId)) void this.runNextJob(conversationId);
    }
  }

  private async runNextJob(conversationId: string): Promise<void> {
    this.activeConversationIds.add(conversationId);
    try {
      await this.store.loadChildRecords("messages", conversationId);
      const job = findNextJob(this.store, conversationId);
      await (job ? this.runWithRetries(job) : this.dequeueUnlessTurnIsPending(conversationId));
    } catch {
      // Only the store throws here. The conversation stays queued, so no turn is lost.
      await this.waitUnlessStopped(STORAGE_RETRY_DELAY_MS);
    }
    this.activeConversationIds.delete(conversationId);
    this.startNextJobs();
  }

  private async runWithRetries(firstJob: ChatJob): Promise<void> {
    const { id: jobId, conversation } = firstJob;
    const errorCodes: ErrorCode[] = [];
    let job: ChatJob | undefined = firstJob;

    while (this.isStarted && job?.id === jobId) {
      try {
        this.setJobState(jobId, { phase: "running", replyText: "" });
        await runChatJob(this.dependencies, job, (replyText) =>
          this.setJobState(jobId, { phase: "running", replyText }),
        );
        break;
      } catch (error) {
        errorCodes.push(getErrorCode(error));
        const delayMs = getRetryDelayMs(errorCodes);
        if (delayMs === undefined) return this.markJobFailed(job, error);

        this.setJobState(jobId, { phase: "backoff", error });
        await this.waitUnlessStopped(delayMs);
        // The turn may have been transcribed, answered or deleted since it was read.
        job = findNextJob(this.store, conversation.id);
      }
    }
    this.setJobState(jobId, undefined);
  }

  private markJobFailed({ id, conversation, turn }: ChatJob, error: unknown): Promise<void> {
    this.setJobState(id, { phase: "failed", error });
    if (!turn) return this.dequeueUnlessTurnIsPending(conversation.id);

    // A turn that has its reply was delivered; only its analysis is missing.
    const status = this.store.getRecord("messages", deriveReplyId(id)) ? "sent" : "failed";
    return this.store.write((transaction) => transaction.update("messages", id, { status }));
  }

  private dequeueUnlessTurnIsPending(conversationId: string): Promise<void> {
    return this.store.write((transaction) => {
      const hasPendingTurn = findNextJob(this.store, conversationId)?.turn !== undefined;
      if (!hasPendingTurn) dequeueConversation(this.store, transaction, conversationId);
    });
  }

  private waitUnlessStopped(delayMs: number): Promise<void> {
    if (!this.isStarted) return Promise.resolve();
    return new Promise((resolve) => {
      const endDelay = (): void => {
        clearTimeout(timer);
        this.delayInterrupts.delete(endDelay);
        resolve();
      };
      const timer = setTimeout(endDelay, delayMs);
      this.delayInterrupts.add(endDelay);
    });
  }

  private setJobState(jobId: string, state: ChatJobState | undefined): void {
    if (state) this.jobStates.set(jobId, state);
    else this.jobStates.delete(jobId);
    this.notifyListeners();
  }
}
