import { expect, test } from "vitest";

import { formatPastTime } from "@/core/text/format";

const NOW = Date.parse("2027-01-08T18:00");

test.each([
  ["2027-01-08T09:41", "9:41"],
  ["2027-01-04T23:00", "Mon"],
  ["2026-12-30T12:00", "30 Dec"],
  ["2026-01-08T20:00", "8 Jan 2026"],
])("formatPastTime gives %s as %s", (time, expected) => {
  expect(formatPastTime(Date.parse(time), NOW)).toBe(expected);
});
