import fc from "fast-check";
import { expect, test } from "vitest";

import { calculateScore, reviewWord } from "@/core/scheduling/leitner";

const DAY_MS = 86_400_000;
const NOW = Date.UTC(2027, 0, 8, 12);

const wordArbitrary = fc.record({
  box: fc.integer({ min: 1, max: 5 }),
  score: fc.nat(100),
  due_at: fc.nat(),
  reviews: fc.nat(500),
  lapses: fc.nat(30),
});

test.each([
  [1, 2, 2],
  [2, 3, 4],
  [3, 4, 8],
  [4, 5, 16],
  [5, 5, 16],
])("Knew moves box %i to box %i, due in %i days", (box, expectedBox, expectedDays) => {
  expect(reviewWord({ box, reviews: 0, lapses: 0 }, true, NOW)).toMatchObject({
    box: expectedBox,
    due_at: NOW + expectedDays * DAY_MS,
  });
});

test("Didn't know resets any word to box 1, due in a day, with one more lapse", () => {
  fc.assert(
    fc.property(wordArbitrary, (word) => {
      expect(reviewWord(word, false, NOW)).toEqual({
        box: 1,
        score: 0,
        due_at: NOW + DAY_MS,
        reviews: word.reviews + 1,
        lapses: word.lapses + 1,
      });
    }),
  );
});

test("Knew keeps the lapse count", () => {
  fc.assert(
    fc.property(wordArbitrary, (word) => reviewWord(word, true, NOW).lapses === word.lapses),
  );
});

test("the score after any review is the formula's value, rounded", () => {
  fc.assert(
    fc.property(wordArbitrary, fc.boolean(), (word, knew) => {
      const { box, lapses, score } = reviewWord(word, knew, NOW);
      expect(score).toBe(Math.round(((100 * (box - 1)) / 4) * Math.max(0.5, 1 - lapses * 0.1)));
    }),
  );
});

test.each([
  [3, 1, 45],
  [4, 1, 68],
  [2, 3, 18],
  [5, 0, 100],
  [5, 9, 50],
])("box %i with %i lapses scores %i", (box, lapses, expectedScore) => {
  expect(calculateScore(box, lapses)).toBe(expectedScore);
});
