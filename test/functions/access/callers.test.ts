import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { createStandInServices } from "@/dev/serverServices";
import { loadAllowance } from "@/functions/ai/allowance";
import { createFunctions } from "@/functions/createFunctions";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { getDatabase } from "@/functions/platform/firebase";
import { SAMPLE_SITE_URL } from "@/test/harness/environment";
import { createLearner } from "@/test/harness/learner";

import { createInputsByFunction, FUNCTION_NAMES, PUBLIC_FUNCTION_NAMES } from "./functionTable";
import { createLearnerWithContent } from "./learnerWithContent";
import { callInProcess, createCallerAuth } from "../support/inProcessCalls";

const OWNER_TEXT = "el diario de la dueña";
const AUTHENTICATED_NAMES = FUNCTION_NAMES.filter((name) => !PUBLIC_FUNCTION_NAMES.includes(name));
const NON_DELETING_NAMES = AUTHENTICATED_NAMES.filter((name) => name !== "deleteAccount");

const functions = createFunctions({ ...createStandInServices(), mailer: { send: vi.fn() } });

beforeAll(() => void vi.stubEnv("SAMPLE_SITE_URL", SAMPLE_SITE_URL));
afterAll(() => vi.unstubAllEnvs());

function callWithValidInput(name, auth) {
  return callInProcess(functions[name], createInputsByFunction()[name], { auth });
}

async function createAuthWithAccountState(accountState) {
  const userId = randomUUID();
  await getAccountStateRef(userId).set(accountState);
  return createCallerAuth(userId);
}

test("the table lists every function", () => {
  expect(FUNCTION_NAMES.toSorted()).toEqual(Object.keys(functions).toSorted());
});

test.each(AUTHENTICATED_NAMES)("%s refuses a signed-out caller", async (name) => {
  await expect(callWithValidInput(name, undefined)).rejects.toThrow("unauthenticated");
});

test.each(AUTHENTICATED_NAMES)("%s refuses a revoked session", async (name) => {
  const auth = await createAuthWithAccountState({ min_auth_time: Number.MAX_SAFE_INTEGER });

  await expect(callWithValidInput(name, auth)).rejects.toThrow("session_revoked");
});

test.each(NON_DELETING_NAMES)("%s refuses a deleted account", async (name) => {
  const auth = await createAuthWithAccountState({ deleted: true });

  await expect(callWithValidInput(name, auth)).rejects.toThrow("account_deleted");
});

describe("with another learner's ids", () => {
  let owner, expectedRows;

  async function loadOwnerRows() {
    const snapshots = await Promise.all(
      [
        `users/${owner.userId}/conversations`,
        `users/${owner.userId}/libraryItems`,
        `users/${owner.userId}/textPages`,
        `uploads/${owner.userId}/pdfParts`,
      ].map((path) => getDatabase().collection(path).get()),
    );
    // Any record written for the owner, in any collection, changes the account's revision.
    const account = await getAccountStateRef(owner.userId).get();
    return [account, ...snapshots.flatMap(({ docs }) => docs)].map((row) => row.data());
  }

  beforeAll(async () => {
    owner = await createLearnerWithContent(OWNER_TEXT);
    expectedRows = await loadOwnerRows();
    expect(expectedRows).toHaveLength(5);
  });

  test.each(FUNCTION_NAMES)("%s neither returns nor changes that learner's rows", async (name) => {
    const auth = createCallerAuth((await createLearner({ profile: null })).userId);
    const input = createInputsByFunction({ ...owner, callerId: auth.uid })[name];

    const result = await callInProcess(functions[name], input, { auth }).catch((error) => error);

    expect(["invalid_input", "internal"]).not.toContain(result.code);
    expect(JSON.stringify(result)).not.toContain(OWNER_TEXT);
    expect(await loadOwnerRows()).toEqual(expectedRows);
  });
});

test("sync refuses a request from the store of another account", async () => {
  const auth = createCallerAuth(randomUUID());

  await expect(callWithValidInput("sync", auth)).rejects.toMatchObject({
    code: "invalid_input",
    params: { field: "user_id" },
  });
});

test("an entitlement pushed through sync does not raise the allowance", async () => {
  const auth = createCallerAuth(randomUUID());
  const { sync: input } = createInputsByFunction({ userId: auth.uid });
  const entitlement = { collection: "entitlements", id: auth.uid, fields: { plan: "plus" } };
  Object.assign(input.entries[0].change, { kind: "create", ...entitlement });

  const result = await callInProcess(functions.sync, input, { auth });

  expect(result.rejected_count).toBe(1);
  expect((await loadAllowance(auth.uid)).limit).toBe(1000);
});
