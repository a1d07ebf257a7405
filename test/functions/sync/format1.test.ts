// The fixture is what release 1.0 left in Firestore. Migrate the code, and never edit the fixture.
import { beforeEach, expect, test } from "vitest";

import { connectAdminSdk } from "@/dev/cli/adminSdk";
import { getDatabase } from "@/functions/platform/firebase";
import device from "@/test/fixtures/format1/device.json";
import documentsByPath from "@/test/fixtures/format1/server.json";
import { PORTS } from "@/test/harness/environment";

import { callSync } from "../support/inProcessCalls";

const USER_ID = "format1-learner";

connectAdminSdk(PORTS);

beforeEach(async () => {
  const batch = getDatabase().batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(getDatabase().doc(path), data);
  }
  await batch.commit();
});

test("a new device downloads every record and tombstone", async () => {
  const expectedEntries = Object.entries(documentsByPath).filter(([path]) =>
    path.startsWith("users/"),
  );

  const { records } = await callSync({ user_id: USER_ID, entries: [], cursors: {} });

  const entries = records.map(({ collection, record }) => [
    `users/${USER_ID}/${collection}/${record.id}`,
    record,
  ]);
  expect(Object.fromEntries(entries)).toMatchObject(Object.fromEntries(expectedEntries));
});

test("the stored device pushes its unsent change and downloads only that record", async () => {
  const request = { user_id: USER_ID, entries: device["outbox/1"], cursors: device.cursors };

  const { records } = await callSync(request);

  expect(records).toMatchObject([{ record: { term: "faro", box: 2, starred: true } }]);
});
