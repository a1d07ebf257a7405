import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsAppActive } from "./useIsAppActive";
import { useIsOnline } from "./useIsOnline";
import { useSession } from "./useSession";

/** Syncs every `intervalMs` while the screen is in view, for records that are written elsewhere. */
export function useSyncPolling(intervalMs: number): void {
  const { syncEngine } = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const shouldPoll = isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (!shouldPoll) return;
    syncEngine.requestSync();
    const timer = setInterval(() => syncEngine.requestSync(), intervalMs);
    return () => clearInterval(timer);
  }, [shouldPoll, syncEngine, intervalMs]);
}
