import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { Profile } from "../records/types";

type StreakState = Pick<Profile, "streak" | "last_active">;

function countDaysSinceActive({ last_active }: StreakState, now: number): number {
  return last_active ? differenceInCalendarDays(now, parseISO(last_active)) : Infinity;
}

/** The streak to display: it lasts until the end of the day after the last study day. */
export function getCurrentStreak(state: StreakState, now: number): number {
  return countDaysSinceActive(state, now) <= 1 ? state.streak : 0;
}

/** Returns the state after studying at `now`, or undefined if that local day already counts. */
export function advanceStreak(state: StreakState, now: number): StreakState | undefined {
  // Negative after travelling west across a date boundary.
  if (countDaysSinceActive(state, now) <= 0) return undefined;
  return {
    streak: getCurrentStreak(state, now) + 1,
    last_active: formatISO(now, { representation: "date" }),
  };
}

/** Joins two devices' streaks if they overlap or adjoin, and otherwise keeps the more recent one. */
export function mergeStreaks(first: StreakState, second: StreakState): StreakState {
  const [earlier, later] =
    (first.last_active ?? "") <= (second.last_active ?? "") ? [first, second] : [second, first];
  const { streak, last_active } = later;
  if (last_active === null) return { streak, last_active };

  const dayCount = countDaysSinceActive(earlier, parseISO(last_active).getTime());
  const isUnbroken = dayCount <= streak;
  return { streak: isUnbroken ? Math.max(streak, earlier.streak + dayCount) : streak, last_active };
}
