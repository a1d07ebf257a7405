import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { parseReminderTime } from "@/core/account/reminderTime";

/** Identifies both the scheduled notification and its Android channel. */
const REMINDER_ID = "daily-review";

/** `requestable`: not granted, and the system will still show its prompt. */
export type ReminderPermission = "granted" | "requestable" | "denied" | "unsupported";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function getReminderPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "denied";
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function requestReminderPermission(): Promise<void> {
  // Android 13 and later show the prompt only once a channel exists.
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
}

/** Replaces any scheduled reminder. `time` is local time as HH:mm. */
export async function scheduleReminder(time: string): Promise<void> {
  await createAndroidChannel();
  const { hours, minutes } = parseReminderTime(time);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: "Time to review", body: "A few minutes keep your words fresh.", sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: hours,
      minute: minutes,
      channelId: REMINDER_ID,
    },
  });
}

export function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

/** Calls `listener` for each press on the reminder, including the one that launched the app. */
export function subscribeToReminderPresses(listener: () => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    Notifications.clearLastNotificationResponse();
    listener();
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
