import { expect, test, vi } from "vitest";

import { AppError } from "@/core/errors";
import { generateItems } from "@/functions/exercises/generateItems";
import { createMaterial } from "@/test/fixtures/exercises";

test("a failed set aborts its requests that are still running", async () => {
  const generateDrafts = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockRejectedValueOnce(new AppError("ai_unavailable"));

  const items = generateItems({ generateDrafts }, { material: createMaterial() }, [
    "gap_fill",
    "grammar",
  ]);

  await expect(items).rejects.toThrow("ai_unavailable");
  const [runningRequest] = generateDrafts.mock.calls[0];
  expect(runningRequest.signal.aborted).toBe(true);
});
