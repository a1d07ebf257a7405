import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { IsOnlineContext } from "@/src/hooks/useIsOnline";

export function NetworkProvider({ children }: PropsWithChildren): ReactElement {
  const isAppActive = useIsAppActive();
  // An unknown state counts as online.
  const [isOnline, setIsOnline] = useState(true);

  // Android reports no network to an app that it restricts in the background, and emits no event
  // when the restriction ends. So the state is read again on each return to the foreground.
  useEffect(() => {
    const updateIsOnline = (state: NetworkState): void => setIsOnline(state.isConnected !== false);
    if (isAppActive) void getNetworkStateAsync().then(updateIsOnline);
    const subscription = addNetworkStateListener(updateIsOnline);
    return () => subscription.remove();
  }, [isAppActive]);

  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}
