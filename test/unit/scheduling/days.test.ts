import { afterEach, expect, test, vi } from "vitest";

import { countDueWordsByDay, getDueWords } from "@/core/scheduling/dueWords";
import { advanceStreak, getCurrentStreak, mergeStreaks } from "@/core/scheduling/streak";

afterEach(() => vi.unstubAllEnvs());

function recordStudyTimes(localTimes) {
  return localTimes.reduce(
    (state, localTime) => advanceStreak(state, Date.parse(localTime)) ?? state,
    { streak: 0, last_active: null },
  );
}

test.each([
  ["Asia/Tokyo", ["2027-06-09T20:00", "2027-06-10T07:00"], 2],
  ["Europe/Berlin", ["2027-03-27T23:30", "2027-03-28T23:00"], 2],
  ["Europe/Berlin", ["2027-03-27T23:30", "2027-03-29T00:30"], 1],
  ["America/Los_Angeles", ["2027-06-09T00:10", "2027-06-09T23:50"], 1],
])("in %s, studying at %j gives a streak of %i", (timeZone, localTimes, expectedStreak) => {
  vi.stubEnv("TZ", timeZone);

  expect(recordStudyTimes(localTimes).streak).toBe(expectedStreak);
});

test("a streak shows until the end of the next day", () => {
  const state = { streak: 12, last_active: "2027-06-09" };

  expect(getCurrentStreak(state, Date.parse("2027-06-10T23:59"))).toBe(12);
  expect(getCurrentStreak(state, Date.parse("2027-06-11T00:00"))).toBe(0);
});

test("travelling west into the previous date keeps the streak", () => {
  expect(
    advanceStreak({ streak: 5, last_active: "2027-06-10" }, Date.parse("2027-06-09T18:00")),
  ).toBeUndefined();
});

test.each([
  ["on the next day", [1, "2027-07-01"], [31, "2027-07-01"]],
  ["on its last day", [1, "2027-06-30"], [30, "2027-06-30"]],
  ["inside it", [2, "2027-06-12"], [30, "2027-06-30"]],
  ["just before it", [3, "2027-05-31"], [33, "2027-06-30"]],
  ["after a missed day", [1, "2027-07-02"], [1, "2027-07-02"]],
  ["that never began", [0, null], [30, "2027-06-30"]],
])("a streak of all June merges with one %s, in either order", (_description, ...rows) => {
  const june = { streak: 30, last_active: "2027-06-30" };
  const [other, expected] = rows.map(([streak, last_active]) => ({ streak, last_active }));

  expect([mergeStreaks(june, other), mergeStreaks(other, june)]).toEqual([expected, expected]);
});

test("after a move from Berlin to Tokyo, due today ends at Tokyo's midnight", () => {
  const now = Date.parse("2027-06-09T10:00Z");
  const words = [{ due_at: Date.parse("2027-06-09T15:00Z") }];

  vi.stubEnv("TZ", "Europe/Berlin");
  expect(getDueWords(words, now)).toHaveLength(1);
  vi.stubEnv("TZ", "Asia/Tokyo");
  expect(getDueWords(words, now)).toHaveLength(0);
});

test("the forecast counts overdue words as today's and ignores later weeks", () => {
  const words = [
    "2027-05-01T08:00",
    "2027-06-09T23:00",
    "2027-06-11T00:00",
    "2027-07-01T08:00",
  ].map((localTime) => ({ due_at: Date.parse(localTime) }));

  const days = countDueWordsByDay(words, Date.parse("2027-06-09T08:00"), 3);

  expect(days.map(({ count }) => count)).toEqual([2, 0, 1]);
});
