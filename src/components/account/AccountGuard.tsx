import { signOut, type Auth } from "firebase/auth";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";

import { decodeAuthError } from "@/core/account/authErrors";
import { AppError, type ErrorCode } from "@/core/errors";
import { useServices } from "@/src/hooks/useServices";
import { useSyncStatus } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";

import { DeletedAccountScreen } from "./DeletedAccountScreen";

async function hasSessionEnded(auth: Auth, syncErrorCode: ErrorCode): Promise<boolean> {
  if (syncErrorCode !== "unauthenticated") return syncErrorCode === "session_revoked";
  // The SDK omits a token that it cannot refresh, even if only the network is at fault.
  try {
    await auth.currentUser?.getIdToken(true);
    return false;
  } catch (error) {
    return decodeAuthError(error).code === "unauthenticated";
  }
}

/** Ends a session that the server refuses. The device's data stays, unless the account is deleted. */
export function AccountGuard({ children }: PropsWithChildren): ReactNode {
  const { auth } = useServices();
  const { showError } = useToast();
  const { errorCode } = useSyncStatus();

  useEffect(() => {
    if (!errorCode) return;
    const signOutIfSessionEnded = async (): Promise<void> => {
      if (!(await hasSessionEnded(auth, errorCode))) return;
      await signOut(auth);
      showError(new AppError(errorCode));
    };
    signOutIfSessionEnded().catch(showError);
  }, [auth, errorCode, showError]);

  return errorCode === "account_deleted" ? <DeletedAccountScreen /> : children;
}
