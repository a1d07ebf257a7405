import { useQuery } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";

import { OtherTabScreen } from "@/src/components/startup/OtherTabScreen";
import { StartupErrorScreen } from "@/src/components/startup/StartupErrorScreen";
import { StartupScreen } from "@/src/components/startup/StartupScreen";
import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import { SessionContext, type Session } from "@/src/hooks/useSession";
import { useStoreLock } from "@/src/hooks/useStoreLock";
import { SyncEngine } from "@/src/services/SyncEngine";
import { openAccountStore } from "@/src/storage/accountStore";

/** Opens the account's store, and keeps it syncing while the app is active and online. */
export function SessionProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactElement {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const lockState = useStoreLock(userId);

  const {
    data: session,
    error,
    refetch,
  } = useQuery({
    queryKey: ["session"],
    queryFn: async (): Promise<Session> => {
      const store = await openAccountStore(userId);
      return { store, syncEngine: new SyncEngine(store, api) };
    },
    enabled: lockState === "held",
    structuralSharing: false,
  });

  useEffect(() => {
    if (!session || !isOnline) return;
    if (!isAppActive) {
      // Pushes the outbox before the system suspends the app.
      if (session.store.getUnsentChangeCount() > 0) session.syncEngine.requestSync();
      return;
    }
    session.syncEngine.start();
    return () => session.syncEngine.stop();
  }, [session, isOnline, isAppActive]);

  if (lockState === "blocked") return <OtherTabScreen />;
  if (error) return <StartupErrorScreen error={error} onRetry={() => refetch()} />;
  if (!session) return <StartupScreen />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
