import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import { clearDeletedAccounts } from "@/src/services/accountData";
import { cancelReminder } from "@/src/services/reminder";

/** Cancels the reminder while signed out, and clears the local data of deleted accounts. */
export function DeviceCleanupTask({ userId }: { userId: string | null }): null {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (userId === null) void cancelReminder();
  }, [userId]);

  // As a query, it runs once per session, waits for a connection and retries with a backoff.
  useQuery({
    queryKey: ["deletedAccountCleanup", userId],
    queryFn: () => clearDeletedAccounts(services, userId).then(() => null),
    enabled: isOnline,
    retry: true,
  });

  return null;
}
