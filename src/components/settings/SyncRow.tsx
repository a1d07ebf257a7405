import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { ListRow } from "@/src/components/ui/ListRow";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useNow } from "@/src/hooks/useNow";
import { useStoreSelector } from "@/src/hooks/useRecords";
import { useSession, useSyncStatus } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";

import { describeRejectedChanges, describeSyncState } from "./describeSyncState";

export function SyncRow(): ReactElement {
  const { syncEngine } = useSession();
  const { showToast, showError } = useToast();
  const syncStatus = useSyncStatus();
  const isOnline = useIsOnline();
  const unsentChangeCount = useStoreSelector((store) => store.getUnsentChangeCount());
  const now = useNow();

  const showResult = (): void => {
    const { rejectedChangeCount } = syncEngine.getStatus();
    showToast(
      rejectedChangeCount > 0
        ? describeRejectedChanges(rejectedChangeCount)
        : "Everything is up to date.",
    );
  };

  return (
    <ListRow
      title="Sync"
      subtitle={describeSyncState({ ...syncStatus, isOnline, unsentChangeCount }, now)}
      trailing={
        <Button
          label="Sync now"
          variant="secondary"
          isCompact
          disabled={!isOnline}
          onPress={() => syncEngine.syncNow().then(showResult, showError)}
        />
      }
    />
  );
}
