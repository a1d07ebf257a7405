import { useEffect, type ReactElement } from "react";

import { StartupErrorScreen } from "@/src/components/startup/StartupErrorScreen";
import { StartupScreen } from "@/src/components/startup/StartupScreen";
import { Button } from "@/src/components/ui/Button";
import { useToast } from "@/src/hooks/useToast";

import { useAccountDeletion } from "./useAccountDeletion";
import { useSignOutAndClear } from "./useSignOutAndClear";

/** Repeats the deletion, in case it failed half-way on the server, and clears this device. */
export function DeletedAccountScreen(): ReactElement {
  const { mutate: deleteAccount, error } = useAccountDeletion();
  const signOutAndClear = useSignOutAndClear();
  const { showError } = useToast();

  useEffect(() => deleteAccount(), [deleteAccount]);

  if (!error) return <StartupScreen message="Deleting your account…" />;
  return (
    <StartupErrorScreen
      title="Your account isn't fully deleted yet"
      error={error}
      onRetry={() => deleteAccount()}
    >
      <Button label="Sign out" variant="text" onPress={() => signOutAndClear().catch(showError)} />
    </StartupErrorScreen>
  );
}
