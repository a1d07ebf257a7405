import { createContext, use, useSyncExternalStore } from "react";

import type { SyncEngine, SyncStatus } from "@/src/services/SyncEngine";
import type { RecordStore } from "@/src/storage/RecordStore";

/** The signed-in account's store and its sync engine. */
export type Session = { store: RecordStore; syncEngine: SyncEngine };

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext provider");
  return session;
}

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useSession();
  return useSyncExternalStore(syncEngine.subscribe, () => syncEngine.getStatus());
}
