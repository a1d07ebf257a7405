import type { DocumentReference, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import { cursorsSchema } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";

import { getDatabase } from "./firebase";

/** The server-only document `accounts/{uid}`. Deleting an account reduces it to `{ deleted }`. */
const accountStateSchema = z.object({
  deleted: z.boolean().default(false),
  /** Sessions that signed in before this time, in epoch seconds, are refused. */
  min_auth_time: z.number().default(0),
  /** The sync counter, incremented once for every record written. */
  revision: z.int().default(0),
  collection_revisions: cursorsSchema.default({}),
  /** The last outbox sequence applied for each recent writer, oldest writer first. */
  writers: z.array(z.object({ id: z.string(), sequence: z.int() })).default([]),
});

export type AccountState = z.infer<typeof accountStateSchema> & {
  /** Undefined while the document does not exist. */
  updateTime: Timestamp | undefined;
};

export function getAccountStateRef(userId: string): DocumentReference {
  return getDatabase().collection("accounts").doc(userId);
}

/** Rejects with `account_deleted` for a deleted account, whose ID tokens stay valid for an hour. */
export async function loadAccountState(userId: string): Promise<AccountState> {
  const snapshot = await getAccountStateRef(userId).get();
  const state = accountStateSchema.parse(snapshot.data() ?? {});
  if (state.deleted) throw new AppError("account_deleted");
  return { ...state, updateTime: snapshot.updateTime };
}
