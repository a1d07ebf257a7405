import { signOut } from "firebase/auth";
import type { ReactElement } from "react";

import { AppError } from "@/core/errors";
import { Button } from "@/src/components/ui/Button";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import { useSession, useSyncStatus } from "@/src/hooks/useSession";

import { StartupErrorScreen } from "./StartupErrorScreen";
import { StartupScreen } from "./StartupScreen";

/** Shown on a new device until the server has said whether the learner has a profile. */
export function FirstSyncScreen(): ReactElement {
  const { auth } = useServices();
  const { syncEngine } = useSession();
  const syncStatus = useSyncStatus();
  const errorCode = useIsOnline() ? syncStatus.errorCode : "network_unavailable";

  if (!errorCode) return <StartupScreen message="Getting your account…" />;
  return (
    <StartupErrorScreen
      error={new AppError(errorCode)}
      isRetrying={syncStatus.isSyncing}
      onRetry={() => syncEngine.requestSync()}
    >
      <Button label="Sign out" variant="text" onPress={() => signOut(auth)} />
    </StartupErrorScreen>
  );
}
