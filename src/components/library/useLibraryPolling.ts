import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSession } from "@/src/hooks/useSession";

const POLL_INTERVAL_MS = 5000;

/** Syncs often while the Library is in view, so that items added by the extension appear. */
export function useLibraryPolling(): void {
  const { syncEngine } = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const shouldPoll = isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (!shouldPoll) return;
    syncEngine.requestSync();
    const timer = setInterval(() => syncEngine.requestSync(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPoll, syncEngine]);
}
