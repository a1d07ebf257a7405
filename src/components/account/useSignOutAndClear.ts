import { signOut } from "firebase/auth";

import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { clearAccountData } from "@/src/services/accountData";

/** Returns a function that erases the account from this device, then ends the session. */
export function useSignOutAndClear(): () => Promise<void> {
  const { auth, mediaStore } = useServices();
  const { store } = useSession();

  return async () => {
    await clearAccountData(store, mediaStore);
    await signOut(auth);
  };
}
