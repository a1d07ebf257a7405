import type { ReactElement } from "react";

import { useIsOnline } from "@/src/hooks/useIsOnline";

import { Banner } from "./Banner";

/** Renders nothing while online. `message` says what needs a connection. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner tone="warning" icon="plane" title="You're offline." message={message} />
  );
}
