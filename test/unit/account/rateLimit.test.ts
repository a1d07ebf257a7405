import fc from "fast-check";
import { expect, test } from "vitest";

import { getRetryDelayMs } from "@/core/account/rateLimit";

const LIMITS = [
  { maxCount: 2, windowMs: 10 },
  { maxCount: 3, windowMs: 100 },
];

test("the delay is that of the strictest exceeded limit", () => {
  expect(getRetryDelayMs([0, 20, 21], LIMITS, 25)).toBe(75);
});

test("a request is allowed exactly when every window has room", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200)), (times) => {
      const now = 200;
      const requestTimes = times.toSorted((a, b) => a - b);
      const isWithinLimits = LIMITS.every(
        ({ maxCount, windowMs }) => times.filter((time) => time > now - windowMs).length < maxCount,
      );

      expect(getRetryDelayMs(requestTimes, LIMITS, now) === 0).toBe(isWithinLimits);
    }),
  );
});
