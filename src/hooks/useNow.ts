import { useEffect, useState } from "react";
import { AppState } from "react-native";

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed each minute and on return to the app, so "today" ends at midnight. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const refreshNow = (): void => setNow(Date.now());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
