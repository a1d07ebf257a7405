import { z } from "zod";

import type { Contract, ContractInput, ContractOutput } from "./contract";
import { collectionNameSchema } from "../records/collections";
import { idSchema } from "../records/fields";
import { collectionRecordsSchema } from "../records/validation";

export const MAX_PUSH_ENTRY_COUNT = 200;

export const outboxEntrySchema = z.object({
  /** New on each app launch, so that a restored backup never reuses a sequence number. */
  writer_id: idSchema,
  sequence: z.int().positive(),
  /** Validated one at a time by the server, so that an invalid change cannot block the rest. */
  change: z.unknown(),
});

/** The highest revision that a device has downloaded, per collection. */
export const cursorsSchema = z.partialRecord(collectionNameSchema, z.int().nonnegative());
export type Cursors = z.infer<typeof cursorsSchema>;

export const syncContract = {
  name: "sync",
  timeoutSeconds: 60,
  input: z.object({
    /** The owner of the device's store, who must be the caller. */
    user_id: z.string(),
    entries: z.array(outboxEntrySchema).max(MAX_PUSH_ENTRY_COUNT),
    cursors: cursorsSchema,
  }),
  output: z.object({
    records: collectionRecordsSchema,
    cursors: cursorsSchema,
    has_more: z.boolean(),
    /** The entries that were not applied. The device keeps them, and pushes them again. */
    rejected_sequences: z.array(z.int()).default([]),
    /** Required by the contract of release 1.0.0. */
    rejected_count: z.int(),
  }),
} satisfies Contract;

export type SyncRequest = ContractInput<typeof syncContract>;
export type SyncResponse = ContractOutput<typeof syncContract>;
