// The fixture is what release 1.0 left on a device. Migrate the code, and never edit the fixture.
import { beforeEach, expect, test } from "vitest";
import { z } from "zod";

import { parseItems } from "@/core/exercises/items";
import { deriveWordId } from "@/core/records/ids";
import { parseStoredRecord } from "@/core/records/validation";
import { getTokens } from "@/core/text/tokens";
import { parsePlayback } from "@/core/video/playback";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import valuesByKey from "@/test/fixtures/format1/device.json";

const USER_ID = "format1-learner";
const SHARD_KEYS = Object.keys(valuesByKey).filter((key) => key.startsWith("records/"));

let store;

beforeEach(async () => {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  store = await openMemoryStore(new MemoryStorage(Object.fromEntries(entries)), Date.now, USER_ID);
});

function findItem(kind) {
  return store.getRecords("libraryItems").find((item) => item.kind === kind);
}

test.each(SHARD_KEYS)("%s opens with every live record, in the current schema", async (key) => {
  const [, collection, parentId] = key.match(/^records\/(\w+)\/(?:(.+)\/)?\d+$/);
  const expectedRecords = valuesByKey[key]
    .filter(({ deleted }) => !deleted)
    .map((row) => parseStoredRecord(collection, row));

  const records = parentId
    ? await store.loadChildRecords(collection, parentId)
    : store.getRecords(collection);

  expect(records).toEqual(expectedRecords);
});

test("the next sync pushes the unsent change and resumes from the stored cursors", () => {
  expect(store.createSyncRequest()).toMatchObject({
    entries: [{ change: { kind: "update", collection: "words", fields: { starred: true } } }],
    cursors: valuesByKey.cursors,
  });
});

test("a local value is readable", () => {
  const definition = { key: "exercise-types", schema: z.array(z.string()), defaultValue: [] };

  expect(store.getLocalValue(definition)).toEqual(["gap_fill"]);
});

test("a term still derives the id of its stored word", () => {
  expect(store.getRecord("words", deriveWordId(USER_ID, "es", "Faro"))).toMatchObject({ box: 2 });
});

test("the items of an exercise set are readable", () => {
  const [{ items }] = store.getRecords("exerciseSets");

  expect(parseItems(items)).toMatchObject([{ type: "gap_fill", content: { answer: "faro" } }]);
});

test("the playback of a lesson is readable", () => {
  expect(parsePlayback(findItem("video").playback)).toMatchObject({ kind: "stream" });
});

test("the tokens of a page are readable", async () => {
  const [{ text, tokens }] = await store.loadChildRecords("textPages", findItem("text").id);

  expect(getTokens(text, "ja", tokens).at(-1)).toMatchObject({ start: 4, end: 7, lemma: "食べる" });
});
