import { useOrphanedFileCleanup } from "./useOrphanedFileCleanup";
import { useStalledImportExpiry } from "./useStalledImportExpiry";

/** Cleans up after deleted items and interrupted imports, for as long as it is mounted. */
export function MediaCleanupTask(): null {
  useOrphanedFileCleanup();
  useStalledImportExpiry();
  return null;
}
