export const DEFAULT_REMINDER_TIME = "19:00";

/** `time` is a profile's `reminder_time`, as HH:mm. */
export function parseReminderTime(time: string): { hours: number; minutes: number } {
  const [hours, minutes] = time.split(":").map(Number);
  return { hours, minutes };
}
