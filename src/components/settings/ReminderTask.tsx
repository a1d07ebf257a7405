import { useEffect } from "react";

import { useStoreSelector } from "@/src/hooks/useRecords";
import { useToast } from "@/src/hooks/useToast";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import {
  cancelReminder,
  scheduleReminder,
  subscribeToReminderPresses,
} from "@/src/services/reminder";

import { useReminderPermission } from "./useReminderPermission";

/** Keeps the device's notification at the profile's reminder time, and opens Review from it. */
export function ReminderTask(): null {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { permission } = useReminderPermission();
  const time = useStoreSelector((store) => store.getRecords("profiles").at(0)?.reminder_time);

  useEffect(() => {
    if (!permission) return;
    const update = time && permission === "granted" ? scheduleReminder(time) : cancelReminder();
    update.catch(() => showToast("The daily reminder couldn't be changed on this device."));
  }, [time, permission, showToast]);

  useEffect(() => subscribeToReminderPresses(() => navigation.navigate("Review")), [navigation]);

  return null;
}
