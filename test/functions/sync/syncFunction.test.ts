import { randomUUID } from "node:crypto";

import { Firestore, Query } from "firebase-admin/firestore";
import { afterEach, expect, test, vi } from "vitest";

import { deriveProfileId } from "@/core/records/ids";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { getCollectionRef } from "@/functions/sync/recordQueries";
import { createWord } from "@/test/fixtures/records";
import { createLearner } from "@/test/harness/learner";

import { callSync } from "../support/inProcessCalls";

afterEach(() => vi.restoreAllMocks());

function createWordChange(term, overrides = {}) {
  const fields = { lang: "es", term, due_at: 0, created_at: 0 };
  return {
    kind: "create",
    collection: "words",
    id: randomUUID(),
    time: Date.now(),
    fields,
    ...overrides,
  };
}

function pushChanges({ userId }, changes) {
  const writer_id = randomUUID();
  return callSync({
    user_id: userId,
    entries: changes.map((change, index) => ({ writer_id, sequence: index + 1, change })),
    cursors: {},
  });
}

test("an invalid change does not block the rest of a push", async () => {
  const learner = await createLearner();

  const response = await pushChanges(learner, [
    createWordChange("gato", { id: "../accounts" }),
    "not a change",
    createWordChange("faro"),
  ]);

  expect(response).toMatchObject({ rejected_sequences: [1, 2], rejected_count: 2 });
  expect(await learner.getRecords("words")).toMatchObject([{ term: "faro" }]);
});

test("text that ends in half of a surrogate pair does not block a push", async () => {
  const learner = await createLearner();

  await pushChanges(learner, [createWordChange("gato \ud83d")]);

  expect(await learner.getRecords("words")).toMatchObject([{ term: "gato \ufffd" }]);
});

test.each(["plan", "role", "user_id", "revision"])(
  "a profile update cannot set %s",
  async (fieldName) => {
    const learner = await createLearner();
    const profilesBefore = await learner.getRecords("profiles");
    const id = deriveProfileId(learner.userId);

    await pushChanges(learner, [
      {
        kind: "update",
        collection: "profiles",
        id,
        time: Date.now(),
        fields: { [fieldName]: "plus" },
      },
    ]);

    expect(await learner.getRecords("profiles")).toEqual(profilesBefore);
  },
);

test("a time from the future is capped", async () => {
  const learner = await createLearner();

  await pushChanges(learner, [createWordChange("gato", { time: Date.UTC(2100, 0) })]);

  const [word] = await learner.getRecords("words");
  expect(word.updated_at).toBeLessThanOrEqual(Date.now());
});

test("a deleted record keeps its id and loses its content", async () => {
  const learner = await createLearner();
  const change = createWordChange("gato");

  await pushChanges(learner, [change, { ...change, kind: "delete" }]);

  const snapshot = await getCollectionRef(learner.userId, "words").doc(change.id).get();
  expect(Object.keys(snapshot.data()).sort()).toEqual([
    "deleted",
    "field_times",
    "id",
    "revision",
    "updated_at",
    "user_id",
  ]);
});

test("an invalid stored row does not block a pull", async () => {
  const learner = await createLearner({ profile: null });
  const [corruptWord] = await learner.seed((transaction) => [
    createWord(transaction, "gato"),
    createWord(transaction, "faro"),
  ]);
  await getCollectionRef(learner.userId, "words")
    .doc(corruptWord.record.id)
    .update({ box: "five" });

  const { records } = await pushChanges(learner, []);

  expect(records).toMatchObject([{ record: { term: "faro" } }]);
});

test("a record that is updated during a pull is still in that pull", async () => {
  const learner = await createLearner();
  const runQuery = Query.prototype.get;
  vi.spyOn(Query.prototype, "get").mockImplementationOnce(async function () {
    await learner.seed((transaction) =>
      transaction.update("profiles", deriveProfileId(learner.userId), { level: "C1" }),
    );
    return runQuery.call(this);
  });

  const { records } = await pushChanges(learner, []);

  expect(records).toMatchObject([{ record: { level: "C1" } }]);
});

test("concurrent transactions of one learner lose no update", async () => {
  const learner = await createLearner();
  const [{ record }] = await learner.seed((transaction) => createWord(transaction, "gato"));
  const incrementReviews = () =>
    learner.seed(async (transaction) => {
      const { reviews } = await transaction.get("words", record.id);
      transaction.update("words", record.id, { reviews: reviews + 1 });
    });

  await Promise.all(Array.from({ length: 6 }, incrementReviews));

  expect(await learner.getRecords("words")).toMatchObject([{ reviews: 6 }]);
});

test("a sync with nothing new reads one document, and runs no query", async () => {
  const learner = await createLearner();
  const { cursors } = await pushChanges(
    learner,
    Array.from({ length: 150 }, (_, index) => createWordChange(`palabra ${index}`)),
  );
  const getAll = vi.spyOn(Firestore.prototype, "getAll");
  const runQuery = vi.spyOn(Query.prototype, "get");

  await callSync({ user_id: learner.userId, entries: [], cursors });

  expect(getAll.mock.calls.flat()).toHaveLength(1);
  expect(runQuery).not.toHaveBeenCalled();
});

test("a sync that pushes reads the account document once", async () => {
  const learner = await createLearner();
  const accountPath = getAccountStateRef(learner.userId).path;
  const getAll = vi.spyOn(Firestore.prototype, "getAll");

  await pushChanges(learner, [createWordChange("gato")]);

  expect(getAll.mock.calls.flat().filter(({ path }) => path === accountPath)).toHaveLength(1);
});
