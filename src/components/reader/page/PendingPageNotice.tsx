import type { ReactElement } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSyncStatus } from "@/src/hooks/useSession";
import { useSyncPolling } from "@/src/hooks/useSyncPolling";

const POLL_INTERVAL_MS = 2000;

/** Shown for a page that the server is still extracting, or that sync has not delivered yet. */
export function PendingPageNotice({ isProcessing }: { isProcessing: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const { errorCode } = useSyncStatus();
  useSyncPolling(POLL_INTERVAL_MS);

  if (!isOnline || errorCode) {
    return (
      <EmptyState
        icon="cloud-download-alt"
        title="This page hasn't downloaded yet"
        message="Check your connection. It will appear by itself, and then work offline."
      />
    );
  }
  return (
    <LoadingState message={isProcessing ? "Preparing this page…" : "Downloading this page…"} />
  );
}
