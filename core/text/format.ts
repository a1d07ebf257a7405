import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

const NUMBER_FORMAT = new Intl.NumberFormat("en");

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 word", "2,000 words" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "9:41" today, "Mon" within a week, "3 Jan" within a year, then "3 Jan 2026". */
export function formatPastTime(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return format(time, "H:mm");
  if (dayCount < 7) return format(time, "EEE");
  return format(time, dayCount < 365 ? "d MMM" : "d MMM yyyy");
}

/** "today", "tomorrow", "in 4 days" */
export function formatDaysAhead(dayCount: number): string {
  if (dayCount <= 0) return "today";
  return dayCount === 1 ? "tomorrow" : `in ${dayCount} days`;
}

export function formatDueTime(time: number, now: number): string {
  return formatDaysAhead(differenceInCalendarDays(time, now));
}

/** "0:07", "12:30", "1:02:03" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}
