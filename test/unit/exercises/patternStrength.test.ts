import { expect, test } from "vitest";

import { sortWeakestFirst } from "@/core/exercises/patternStrength";

test.each([
  ["a higher share of wrong uses", { correct: 1, wrong: 3 }, { correct: 20, wrong: 5 }],
  ["a repeated mistake, against a single one", { correct: 1, wrong: 9 }, { correct: 0, wrong: 1 }],
  ["any mistake, against none", { correct: 50, wrong: 1 }, { correct: 1, wrong: 0 }],
  ["fewer right uses, without mistakes", { correct: 1, wrong: 0 }, { correct: 9, wrong: 0 }],
])("the weaker pattern has %s", (_, weakerPattern, strongerPattern) => {
  expect(sortWeakestFirst([strongerPattern, weakerPattern])).toEqual([
    weakerPattern,
    strongerPattern,
  ]);
});
