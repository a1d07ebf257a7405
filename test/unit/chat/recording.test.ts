import { expect, test } from "vitest";

import { findRecordingDefect, normalizeInputLevel } from "@/core/chat/recording";

test.each([
  ["an accidental tap", 200, [-12], "too_short"],
  ["a muted microphone", 3000, [-160, -160], "silent"],
  ["background noise only", 3000, [-62, -55, undefined], "silent"],
  ["one quiet word", 800, [-62, -41, -60], undefined],
])("findRecordingDefect: %s", (_name, durationMs, meteringValues, expected) => {
  const levels = meteringValues.map((dbfs) => normalizeInputLevel(dbfs));

  expect(findRecordingDefect({ durationMs, levels })).toBe(expected);
});

test("input levels stay between 0 and 1", () => {
  expect([-160, -30, 0].map((dbfs) => normalizeInputLevel(dbfs))).toEqual([0, 0.5, 1]);
});
