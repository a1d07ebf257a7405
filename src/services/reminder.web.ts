// A browser cannot schedule notifications. The reminder time syncs, and the phone schedules it.
import type { ReminderPermission } from "./reminder";

export async function getReminderPermission(): Promise<ReminderPermission> {
  return "unsupported";
}

export async function requestReminderPermission(): Promise<void> {}

export async function scheduleReminder(_time: string): Promise<void> {}

export async function cancelReminder(): Promise<void> {}

export function subscribeToReminderPresses(_listener: () => void): () => void {
  return () => undefined;
}
