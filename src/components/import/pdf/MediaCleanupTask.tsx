export function MediaCleanupTask(): null {
  return null;
}
