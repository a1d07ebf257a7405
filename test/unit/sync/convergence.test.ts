import fc from "fast-check";
import { expect, test } from "vitest";

import { calculateScore } from "@/core/scheduling/leitner";

import { EDITS, NETWORK_STEPS, runSchedule, TERMS } from "./simulation";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  name: fc.oneof(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom(...Object.keys(NETWORK_STEPS)),
  ),
  term: fc.constantFrom(...TERMS),
});
const skewedClock = fc.constantFrom(0, 2500, -2500, HOUR_MS, -HOUR_MS);
const exactClock = fc.constant(0);

function testSchedules(title, clockArbitrary, checkResult) {
  const scheduleArbitrary = fc.record({
    clockSkews: fc.tuple(clockArbitrary, clockArbitrary, clockArbitrary),
    steps: fc.array(stepArbitrary, { maxLength: 60, size: "max" }),
  });
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) =>
    checkResult(await runSchedule(schedule)),
  );
  test(title, { timeout: SCHEDULE_COUNT * 500 }, () =>
    fc.assert(property, { numRuns: SCHEDULE_COUNT }),
  );
}

function indexLiveRecords(records) {
  return Object.fromEntries(
    records.filter(({ deleted }) => !deleted).map((record) => [record.id, record]),
  );
}

/** Returns the saved changes to records that, with their parents, were never deleted. */
function getUndeletedChanges(savedChanges) {
  const deletedIds = savedChanges.filter(({ kind }) => kind === "delete").map(({ id }) => id);
  return savedChanges.filter(
    ({ id, fields }) => !deletedIds.includes(id) && !deletedIds.includes(fields.item_id),
  );
}

testSchedules(
  "three devices converge on the server's records",
  skewedClock,
  ({ server, stores }) => {
    for (const collection of ["words", "libraryItems", "bookmarks"]) {
      const expectedRecords = indexLiveRecords(server.getRecords(collection));
      for (const store of stores)
        expect(indexLiveRecords(store.getRecords(collection))).toEqual(expectedRecords);
    }
  },
);

testSchedules(
  "a saved record is lost only to a deletion",
  skewedClock,
  ({ stores, savedChanges }) => {
    for (const { collection, id } of getUndeletedChanges(savedChanges)) {
      expect(stores[0].getRecord(collection, id)).toBeDefined();
    }
  },
);

testSchedules(
  "with exact clocks, the latest edit of each field wins",
  exactClock,
  ({ stores, savedChanges }) => {
    const updates = getUndeletedChanges(savedChanges).filter(({ kind }) => kind === "update");
    for (const { collection, id } of updates) {
      const expectedFields = Object.assign(
        {},
        ...updates.filter((update) => update.id === id).map(({ fields }) => fields),
      );
      expect(stores[0].getRecord(collection, id)).toMatchObject(expectedFields);
    }
  },
);

testSchedules(
  "with skewed clocks, a value that a device overwrote never comes back",
  skewedClock,
  ({ stores, savedChanges }) => {
    const edits = getUndeletedChanges(savedChanges).filter(
      ({ kind, fields }) => kind === "update" && fields.translation,
    );
    for (const { id, seenRecord } of edits) {
      expect(stores[0].getRecord("words", id).translation).not.toBe(seenRecord.translation);
    }
  },
);

testSchedules("the fields of a review move as one", skewedClock, ({ stores }) => {
  for (const { box, lapses, score } of stores[0].getRecords("words"))
    expect(score).toBe(calculateScore(box, lapses));
});
