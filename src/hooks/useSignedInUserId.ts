import { onAuthStateChanged } from "firebase/auth";
import { useEffect, useState } from "react";

import { loadSignedInUserId, saveSignedInUserId } from "@/src/storage/deviceAccounts";

import { useServices } from "./useServices";
import { useToast } from "./useToast";

/**
 * Returns null when signed out, and undefined until that is known. Firebase reports a stored
 * session only after a request that can stall for a minute, so the last known id applies until then.
 */
export function useSignedInUserId(): string | null | undefined {
  const { auth } = useServices();
  const { showError } = useToast();
  const [storedUserId, setStoredUserId] = useState<string>();
  const [reportedUserId, setReportedUserId] = useState<string | null>();

  useEffect(() => {
    loadSignedInUserId().then((userId) => setStoredUserId(userId ?? undefined), showError);
    return onAuthStateChanged(auth, (user) => {
      const userId = user?.uid ?? null;
      setReportedUserId(userId);
      saveSignedInUserId(userId).catch(showError);
    });
  }, [auth, showError]);

  return reportedUserId === undefined ? storedUserId : reportedUserId;
}
