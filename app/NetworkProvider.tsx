import { useNetworkState } from "expo-network";
import type { PropsWithChildren, ReactElement } from "react";

import { IsOnlineContext } from "@/src/hooks/useIsOnline";

export function NetworkProvider({ children }: PropsWithChildren): ReactElement {
  // The state starts out unknown, which counts as online.
  const isOnline = useNetworkState().isConnected !== false;
  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}
