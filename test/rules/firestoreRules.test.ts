import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { afterAll, describe, test } from "vitest";

import { COLLECTION_NAMES, FIELD_SCHEMAS } from "@/core/records/collections";
import { PORTS } from "@/test/harness/environment";

const SIGN_IN_TIME = 1000;

setLogLevel("silent");
const environment = await initializeTestEnvironment({
  projectId: "demo-verbena",
  firestore: {
    host: "127.0.0.1",
    port: PORTS.firestore,
    rules: readFileSync("firestore.rules", "utf8"),
  },
});
afterAll(() => environment.cleanup());

function createUser() {
  const userId = randomUUID();
  return {
    userId,
    database: environment.authenticatedContext(userId, { auth_time: SIGN_IN_TIME }).firestore(),
  };
}

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

const owner = createUser();
const OUTSIDERS = [
  ["a stranger", createUser().database],
  ["a signed-out client", environment.unauthenticatedContext().firestore()],
];

describe.each(COLLECTION_NAMES)("%s", (collection) => {
  const collectionPath = `users/${owner.userId}/${collection}`;
  const createPath = () => `${collectionPath}/${randomUUID()}`;
  const fieldNames = Object.keys(FIELD_SCHEMAS[collection].shape);
  const row = {
    ...Object.fromEntries(fieldNames.map((name) => [name, null])),
    user_id: owner.userId,
  };

  test("the owner can create, read, update and delete a row with every field of its schema", async () => {
    const document = owner.database.doc(createPath());

    await assertSucceeds(document.set(row));
    await assertSucceeds(document.get());
    await assertSucceeds(document.update({ updated_at: 1 }));
    await assertSucceeds(document.delete());
  });

  test.each(OUTSIDERS)("%s has no access", async (_description, database) => {
    const path = createPath();
    await owner.database.doc(path).set(row);

    await assertFails(database.doc(createPath()).set(row));
    await assertFails(database.doc(path).get());
    await assertFails(database.collection(collectionPath).get());
    await assertFails(database.doc(path).update({ updated_at: 1 }));
    await assertFails(database.doc(path).delete());
  });

  test("the owner cannot write a plan, the sync counter or another user's id", async () => {
    for (const fields of [{ plan: "plus" }, { revision: 1 }, { user_id: "someone-else" }]) {
      await assertFails(owner.database.doc(createPath()).set({ ...row, ...fields }));
    }
  });
});

test("the owner cannot add an account role to a profile", async () => {
  const document = owner.database.doc(`users/${owner.userId}/profiles/${randomUUID()}`);
  await document.set({ user_id: owner.userId });

  await assertFails(document.update({ role: "admin" }));
});

describe("entitlements", () => {
  const path = `entitlements/${owner.userId}`;

  test("the owner can read them", () => assertSucceeds(owner.database.doc(path).get()));

  test("the owner cannot write them", () =>
    assertFails(owner.database.doc(path).set({ plan: "plus" })));

  test.each(OUTSIDERS)("%s cannot read them", (_description, database) =>
    assertFails(database.doc(path).get()),
  );
});

test.each([
  "accounts/UID",
  "usage/UID/dailyUsage/2027-01-01",
  "signInCodes/UID",
  "signInRequests/UID",
  "uploads/UID/pdfParts/1",
  "users/UID",
  "users/UID/roles/admin",
])("no client can read or write %s", async (pathTemplate) => {
  for (const database of [
    owner.database,
    ...OUTSIDERS.map(([, outsiderDatabase]) => outsiderDatabase),
  ]) {
    const document = database.doc(pathTemplate.replace("UID", owner.userId));

    await assertFails(document.get());
    await assertFails(document.set({ user_id: owner.userId }));
  }
});

test.each([
  ["a deleted account", { deleted: true }],
  ["a revoked session", { min_auth_time: SIGN_IN_TIME + 1 }],
])("%s has no access to its own rows", async (_description, accountState) => {
  const { userId, database } = createUser();
  await writeAsServer(`accounts/${userId}`, accountState);
  const document = database.doc(`users/${userId}/words/${randomUUID()}`);

  await assertFails(document.get());
  await assertFails(document.set({ user_id: userId }));
});
