import { useQuery } from "@tanstack/react-query";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import {
  getReminderPermission,
  requestReminderPermission,
  type ReminderPermission,
} from "@/src/services/reminder";

type ReminderPermissionState = {
  /** Undefined while it loads. */
  permission: ReminderPermission | undefined;
  requestPermission: () => Promise<void>;
};

export function useReminderPermission(): ReminderPermissionState {
  // Refetched on return to the app, because it can change in the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ["reminderPermission"],
    queryFn: getReminderPermission,
    staleTime: 0,
    enabled: useIsAppActive(),
  });

  const requestPermission = async (): Promise<void> => {
    await requestReminderPermission();
    await refetch();
  };
  return { permission, requestPermission };
}
