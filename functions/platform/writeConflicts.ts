import { setTimeout as sleep } from "node:timers/promises";

import { GrpcStatus } from "firebase-admin/firestore";

const MAX_ATTEMPT_COUNT = 12;
const RETRY_JITTER_MS = 25;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** Whether a conditional write failed because another write came first. */
export function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && "code" in error && CONFLICT_CODES.includes(error.code);
}

/**
 * Runs an optimistic transaction. `writeIfUnchanged` gets `initialState` first, and the result of
 * `reloadState` after each conflict.
 */
export async function retryWriteConflicts<State, Result>(
  initialState: State,
  reloadState: () => Promise<State>,
  writeIfUnchanged: (state: State) => Promise<Result>,
): Promise<Result> {
  let state = initialState;
  for (let attempt = 1; ; attempt++) {
    try {
      return await writeIfUnchanged(state);
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
    await sleep(Math.random() * RETRY_JITTER_MS * attempt);
    state = await reloadState();
  }
}
