import { describe, expect, test } from "vitest";

import { idSchema } from "@/core/records/fields";
import { createStandInServices } from "@/dev/serverServices";
import { createFunctions } from "@/functions/createFunctions";
import { createLearner } from "@/test/harness/learner";

import { createInputsByFunction } from "./functionTable";
import { callInProcess, createCallerAuth } from "../support/inProcessCalls";

const OVERSIZED_STRING = "A".repeat(5_000_000);
const OVERSIZED_ARRAY_LENGTH = 1000;

/** Each returns the invalid replacement for a field's value, or undefined if it does not apply. */
const CORRUPTIONS = {
  "a wrong type": (value) => (typeof value === "string" ? { nested: 1 } : "text"),
  "an oversized string": (value) => (typeof value === "string" ? OVERSIZED_STRING : undefined),
  "an oversized array": (value) =>
    Array.isArray(value) ? Array(OVERSIZED_ARRAY_LENGTH).fill(value[0]) : undefined,
  "an id that holds a slash": (value) =>
    idSchema.safeParse(value).success ? `${value}/words/${value}` : undefined,
};

const functions = createFunctions(createStandInServices());
const auth = createCallerAuth((await createLearner({ profile: null })).userId);

/** Returns one copy of `input` per field, at any depth, in which only that field is corrupted. */
function createVariants(input, corruptValue, path = "input") {
  const corruptedInput = corruptValue(input);
  const variants = corruptedInput === undefined ? [] : [{ path, input: corruptedInput }];
  if (typeof input !== "object") return variants;

  for (const [key, value] of Object.entries(input)) {
    for (const variant of createVariants(value, corruptValue, `${path}.${key}`)) {
      const copy = Object.assign(structuredClone(input), { [key]: variant.input });
      variants.push({ path: variant.path, input: copy });
    }
  }
  return variants;
}

/** `sync` counts an invalid change as rejected, so that it cannot block the valid ones. */
function isRefused(name, input) {
  return callInProcess(functions[name], input, { auth }).then(
    (result) => result.rejected_count === 1,
    (error) => ["invalid_input", "message_too_long"].includes(error.code),
  );
}

describe.each(Object.entries(CORRUPTIONS))("%s", (_description, corruptValue) => {
  const cases = Object.entries(createInputsByFunction({ userId: auth.uid }))
    .map(([name, input]) => [name, createVariants(input, corruptValue)])
    .filter(([, variants]) => variants.length > 0);

  test.each(cases)("is refused in every field of %s", async (name, variants) => {
    const refusals = await Promise.all(variants.map(({ input }) => isRefused(name, input)));

    const acceptedPaths = variants.map(({ path }) => path).filter((_, index) => !refusals[index]);
    expect(acceptedPaths).toEqual([]);
  });
});
