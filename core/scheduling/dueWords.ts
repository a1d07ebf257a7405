import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";

import type { Word } from "../records/types";

type ScheduledWord = Pick<Word, "due_at">;

/** Returns the words due before the end of the learner's local day, longest overdue first. */
export function getDueWords<W extends ScheduledWord>(words: readonly W[], now: number): W[] {
  const endOfToday = endOfDay(now).getTime();
  return words.filter((word) => word.due_at <= endOfToday).sort((a, b) => a.due_at - b.due_at);
}

export function getEarliestDueTime(words: readonly ScheduledWord[]): number | undefined {
  if (words.length === 0) return undefined;
  return words.reduce((earliest, word) => Math.min(earliest, word.due_at), Infinity);
}

export type DailyDueCount = { endOfDay: number; count: number };

/** Counts the reviews of today, overdue words included, and of the following days. */
export function countDueWordsByDay(
  words: readonly ScheduledWord[],
  now: number,
  dayCount: number,
): DailyDueCount[] {
  const days = Array.from({ length: dayCount }, (_, offset) => ({
    endOfDay: endOfDay(addDays(now, offset)).getTime(),
    count: 0,
  }));
  for (const word of words) {
    const dueDay = days.find((day) => word.due_at <= day.endOfDay);
    if (dueDay) dueDay.count += 1;
  }
  return days;
}
