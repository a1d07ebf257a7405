import { useQuery } from "@tanstack/react-query";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { isMicrophoneDenied } from "@/src/services/microphonePermission";

type MicrophonePermission = { isDenied: boolean; refreshPermission: () => void };

/** Read again on each return to the app, which may be from the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { data: isDenied = false, refetch } = useQuery({
    queryKey: ["isMicrophoneDenied"],
    queryFn: isMicrophoneDenied,
    enabled: useIsAppActive(),
    staleTime: 0,
  });
  return { isDenied, refreshPermission: () => void refetch() };
}
