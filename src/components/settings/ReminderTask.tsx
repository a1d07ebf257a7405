export function ReminderTask(): null {
  return null;
}
