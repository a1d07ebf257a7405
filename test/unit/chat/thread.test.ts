import fc from "fast-check";
import { expect, test } from "vitest";

import { buildThread, getNextTurnTime, sortMessages } from "@/core/chat/thread";
import { isSendableText } from "@/core/chat/turnText";

function describeThread(formalities, currentFormality) {
  const messages = formalities.map((formality, index) => ({ id: `m${index}`, formality }));
  return buildThread(messages, currentFormality).map((item) => item.newFormality ?? item.id);
}

test("each reply sorts directly after its turn, whatever the device's clock does", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(10)), (clockReadings) => {
      const turns = [];
      for (const now of clockReadings) {
        turns.push({ role: "user", created_at: getNextTurnTime(turns, now) });
      }
      const replies = turns.map((turn) => ({ role: "assistant", created_at: turn.created_at + 1 }));

      const expected = turns.flatMap((turn, index) => [turn, replies[index]]);
      expect(sortMessages([...replies, ...turns])).toEqual(expected);
    }),
  );
});

test("a formality change is marked before the first message that uses it", () => {
  expect(describeThread(["casual", "formal", "formal"], "formal")).toEqual([
    "m0",
    "formal",
    "m1",
    "m2",
  ]);
});

test("a formality change that no message has used yet is marked at the end", () => {
  expect(describeThread(["casual"], "polite")).toEqual(["m0", "polite"]);
});

test.each([
  ["whitespace", " \n\u3000", false],
  ["1,000 emoji", "🙂".repeat(1000), true],
  ["1,000 letters between spaces", ` ${"a".repeat(1000)}\n`, true],
  ["1,001 letters", "a".repeat(1001), false],
])("isSendableText: %s", (_name, text, expected) => {
  expect(isSendableText(text)).toBe(expected);
});
