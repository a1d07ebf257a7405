import { useEffect, useState } from "react";

import type { StoreLockState } from "./useStoreLock";

/** Tabs share the account's database and would overwrite each other, so one opens it at a time. */
export function useStoreLock(userId: string): StoreLockState {
  // Web Locks exist only on HTTPS and loopback pages.
  const [state, setState] = useState<StoreLockState>(isSecureContext ? "pending" : "held");

  useEffect(() => {
    if (!isSecureContext) return;
    const lockName = `verbena-account-${userId}`;
    const unmount = Promise.withResolvers<void>();

    const holdLock = (): Promise<void> => {
      setState("held");
      return unmount.promise;
    };
    void navigator.locks.request(lockName, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      setState("blocked");
      return navigator.locks.request(lockName, holdLock);
    });
    return () => unmount.resolve();
  }, [userId]);

  return state;
}
