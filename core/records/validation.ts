import { z } from "zod";

import {
  COLLECTION_NAMES,
  collectionNameSchema,
  FIELD_SCHEMAS,
  type CollectionName,
} from "./collections";
import { idSchema, timestampSchema } from "./fields";
import type { CollectionRecord, LiveRecord, StoredRecord } from "./types";

const metadataShape = {
  id: idSchema,
  user_id: z.string(),
  updated_at: timestampSchema,
  field_times: z.record(z.string(), timestampSchema),
  revision: z.int().nonnegative(),
};

// A child's tombstone keeps its foreign key, which locates its partition on a device.
const tombstoneSchema = z.looseObject({ ...metadataShape, deleted: z.literal(true) });

function createRecordSchema(collection: CollectionName): z.ZodType<StoredRecord> {
  // Not strict: a field added by a later release must not hide the record from this one.
  const liveSchema = z.object({
    ...FIELD_SCHEMAS[collection].shape,
    ...metadataShape,
    deleted: z.literal(false),
  });
  return z.discriminatedUnion("deleted", [liveSchema, tombstoneSchema]);
}

const RECORD_SCHEMAS = Object.fromEntries(
  COLLECTION_NAMES.map((collection) => [collection, createRecordSchema(collection)]),
);

/** Returns undefined for a value that is not a valid record of `collection`. */
export function parseStoredRecord(
  collection: CollectionName,
  value: unknown,
): StoredRecord | undefined {
  return RECORD_SCHEMAS[collection].safeParse(value).data;
}

/** Narrows a record that was validated for collection `C`, and hides tombstones. */
export function toLiveRecord<C extends CollectionName>(
  record: StoredRecord | undefined,
): LiveRecord<C> | undefined {
  return record && !record.deleted ? (record as LiveRecord<C>) : undefined;
}

/** Records in a function's response. An invalid one is dropped, so that it cannot block the rest. */
export const collectionRecordsSchema = z
  .array(z.object({ collection: collectionNameSchema, record: z.unknown() }))
  .transform((entries): CollectionRecord[] =>
    entries.flatMap(({ collection, record: value }) => {
      const record = parseStoredRecord(collection, value);
      return record ? [{ collection, record }] : [];
    }),
  );
