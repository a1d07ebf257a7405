import { randomUUID } from "node:crypto";

import { afterEach, expect, test, vi } from "vitest";

import { COLLECTION_NAMES } from "@/core/records/collections";
import { getEntitlementRef } from "@/functions/account/entitlements";
import { getSignInCodeRef } from "@/functions/account/signInCodes";
import { getUsageRef } from "@/functions/ai/allowance";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { getAdminAuth, getDatabase } from "@/functions/platform/firebase";
import { getCollectionRef } from "@/functions/sync/recordQueries";
import { createLearner } from "@/test/harness/learner";

import { callAccountFunction } from "./support/accountCalls";
import { createCallerAuth } from "./support/inProcessCalls";

vi.mock("@/functions/platform/logging");

afterEach(() => vi.restoreAllMocks());

/** Creates a learner with one row in every collection that can hold a learner's data. */
async function createLearnerWithRows() {
  const learner = await createLearner();
  const rowRefs = [
    ...COLLECTION_NAMES.map((name) => getCollectionRef(learner.userId, name).doc(randomUUID())),
    getDatabase().doc(`uploads/${learner.userId}/pdfParts/${randomUUID()}`),
    getEntitlementRef(learner.userId),
    getUsageRef(learner.userId),
    getSignInCodeRef(learner.email),
  ];
  const batch = getDatabase().batch();
  rowRefs.forEach((ref) => batch.set(ref, { text: "private" }));
  await batch.commit();
  return { ...learner, rowRefs };
}

async function countRows({ rowRefs }) {
  return (await getDatabase().getAll(...rowRefs)).filter(({ exists }) => exists).length;
}

async function hasAuthUser({ userId }) {
  return (await getAdminAuth().getUsers([{ uid: userId }])).users.length === 1;
}

function deleteAccount({ userId }) {
  return callAccountFunction("deleteAccount", {}, { auth: createCallerAuth(userId) });
}

async function interruptDeletion(learner) {
  const database = getDatabase();
  const recursiveDelete = database.recursiveDelete.bind(database);
  vi.spyOn(database, "recursiveDelete")
    .mockImplementationOnce(recursiveDelete)
    .mockRejectedValueOnce(new Error("Firestore is unavailable"));
  await expect(deleteAccount(learner)).rejects.toMatchObject({ code: "internal" });
}

test("removes every row and the auth user, and leaves a bare marker", async () => {
  const learner = await createLearnerWithRows();

  await deleteAccount(learner);

  expect(await countRows(learner)).toBe(0);
  expect(await hasAuthUser(learner)).toBe(false);
  expect((await getAccountStateRef(learner.userId).get()).data()).toEqual({ deleted: true });
});

test("keeps the auth user when it fails half-way", async () => {
  const learner = await createLearner();

  await interruptDeletion(learner);

  expect(await hasAuthUser(learner)).toBe(true);
});

test("refuses writes from the moment that it starts", async () => {
  const learner = await createLearner();

  await interruptDeletion(learner);

  const write = learner.seed((transaction) => transaction.delete("words", randomUUID()));
  await expect(write).rejects.toMatchObject({ code: "account_deleted" });
});

test("completes when it is repeated after a failure", async () => {
  const learner = await createLearnerWithRows();
  await interruptDeletion(learner);

  await deleteAccount(learner);

  expect(await countRows(learner)).toBe(0);
  expect(await hasAuthUser(learner)).toBe(false);
});

test("succeeds when it is repeated after a success", async () => {
  const learner = await createLearner();
  await deleteAccount(learner);

  await expect(deleteAccount(learner)).resolves.toEqual({});
});

test("shows in the account status, which needs no session", async () => {
  const learner = await createLearner();
  const getStatus = () => callAccountFunction("getAccountStatus", { user_id: learner.userId });
  expect(await getStatus()).toEqual({ is_deleted: false });

  await deleteAccount(learner);

  expect(await getStatus()).toEqual({ is_deleted: true });
});
