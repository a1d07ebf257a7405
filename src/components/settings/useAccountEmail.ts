import { onIdTokenChanged } from "firebase/auth";
import { useEffect, useState } from "react";

import { useServices } from "@/src/hooks/useServices";

type AccountEmail = { email: string; isConfirmed: boolean };

/** Returns undefined until Firebase has restored the session. */
export function useAccountEmail(): AccountEmail | undefined {
  const { auth } = useServices();
  const [accountEmail, setAccountEmail] = useState<AccountEmail>();

  // Unlike `onAuthStateChanged`, this also fires after `user.reload()`.
  useEffect(
    () =>
      onIdTokenChanged(auth, (user) => {
        if (user?.email) setAccountEmail({ email: user.email, isConfirmed: user.emailVerified });
      }),
    [auth],
  );
  return accountEmail;
}
