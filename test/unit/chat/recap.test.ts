import { expect, test } from "vitest";

import { buildRecap } from "@/core/chat/recap";

function createTurn(verdict, patternKeys = []) {
  const fixes = patternKeys.map((key, index) => ({
    pattern_key: key,
    label: `${key}`,
    explanation: `reason ${index}`,
  }));
  return { role: "user", status: "sent", verdict, fixes };
}

test("an unchecked turn and a turn in the native language are neither right nor wrong", () => {
  const verdicts = ["correct", "corrected", "unchecked", "native_language", null];

  const recap = buildRecap(verdicts.map((verdict) => createTurn(verdict)));

  expect(recap).toMatchObject({ turnCount: 5, correctTurnCount: 1, correctedTurnCount: 1 });
});

test("the most corrected pattern comes first, and fixes without a pattern last", () => {
  const { patterns } = buildRecap([
    createTurn("corrected"),
    createTurn("corrected", [null, "plural"]),
    createTurn("corrected", [null, "preterite"]),
    createTurn("corrected", ["preterite"]),
  ]);

  expect(patterns.map(({ patternKey, corrections }) => [patternKey, corrections.length])).toEqual([
    ["preterite", 2],
    ["plural", 1],
    [null, 3],
  ]);
});

test("a turn with two fixes of one pattern is listed once, with both reasons", () => {
  const turn = createTurn("corrected", ["plural", "plural"]);

  const [{ corrections }] = buildRecap([turn]).patterns;

  expect(corrections).toEqual([{ turn, explanations: ["reason 0", "reason 1"] }]);
});
