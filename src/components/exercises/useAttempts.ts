import type { ExerciseAttempt } from "@/core/records/types";
import { useRecords } from "@/src/hooks/useRecords";

/** Returns the finished attempts of a set, latest first. */
export function useAttempts(setId: string): ExerciseAttempt[] {
  return useRecords("exerciseAttempts")
    .filter((attempt) => attempt.set_id === setId)
    .sort((a, b) => b.finished_at - a.finished_at);
}
