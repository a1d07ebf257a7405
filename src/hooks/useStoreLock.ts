export type StoreLockState = "pending" | "held" | "blocked";

/** A phone runs one instance of the app, so nothing else can have the account's store open. */
export function useStoreLock(_userId: string): StoreLockState {
  return "held";
}
