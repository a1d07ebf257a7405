import type { CallableRequest } from "firebase-functions/https";

import { getErrorCode } from "@/core/errors";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { authenticateCaller } from "@/functions/platform/callable";
import { getAdminAuth, getDatabase } from "@/functions/platform/firebase";

import { ignoreUserNotFound } from "./authUsers";
import { getSignInCodeRef } from "./signInCodes";

/** The root collections in which a learner's data is at or under the document `{uid}`. */
const PER_USER_COLLECTIONS = ["users", "uploads", "usage", "entitlements"];

/** Also accepts an account that is marked as deleted, so that a failed deletion can be repeated. */
export async function authenticateDeletion(request: CallableRequest<unknown>): Promise<string> {
  try {
    return (await authenticateCaller(request)).userId;
  } catch (error) {
    if (request.auth && getErrorCode(error) === "account_deleted") return request.auth.uid;
    throw error;
  }
}

/**
 * Idempotent. The marker goes first, so that no device can write while the rows are removed.
 * The auth user goes last, so that the learner can still sign in to repeat a failed run.
 */
export async function deleteAccount(userId: string): Promise<void> {
  await getAccountStateRef(userId).set({ deleted: true });

  const database = getDatabase();
  for (const collection of PER_USER_COLLECTIONS) {
    await database.recursiveDelete(database.collection(collection).doc(userId));
  }

  const user = await getAdminAuth().getUser(userId).catch(ignoreUserNotFound);
  if (user?.email) await getSignInCodeRef(user.email).delete();
  await getAdminAuth().deleteUser(userId).catch(ignoreUserNotFound);
}

export async function isAccountDeleted(userId: string): Promise<boolean> {
  const snapshot = await getAccountStateRef(userId).get();
  return snapshot.get("deleted") === true;
}
