import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { getMicrophonePermission } from "@/src/services/microphonePermission";

type MicrophonePermissionState = {
  isDenied: boolean;
  /** Call after a permission request. */
  refreshPermission: () => void;
};

/** Read again on each return to the app, which may be from the system settings. */
export function useMicrophonePermission(): MicrophonePermissionState {
  const [wasRequested, setWasRequested] = useState(false);
  const { data: permission, refetch } = useQuery({
    queryKey: ["microphonePermission"],
    queryFn: getMicrophonePermission,
    enabled: useIsAppActive(),
    staleTime: 0,
  });

  return {
    // Android also reports an expired "Only this time" as denied, which a new request resolves.
    isDenied: permission?.isDenied === true && (wasRequested || !permission.canAskAgain),
    refreshPermission: () => {
      setWasRequested(true);
      void refetch();
    },
  };
}
