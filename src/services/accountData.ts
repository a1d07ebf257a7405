import { getAccountStatusContract } from "@/core/contracts/account";
import { openAccountStore } from "@/src/storage/accountStore";
import { listRegisteredUserIds, unregisterAccount } from "@/src/storage/deviceAccounts";
import type { RecordStore } from "@/src/storage/RecordStore";

import type { AppServices } from "./AppServices";
import { deleteAllMediaFiles } from "./mediaFiles";
import type { MediaStore } from "./MediaStore";
import { deleteAllRecordings } from "./recordings";

/** Erases an account's records and files from this device. */
export async function clearAccountData(
  store: RecordStore,
  mediaStore: MediaStore | undefined,
): Promise<void> {
  // The store lists the files, so they go first. One that cannot be deleted must not block the rest.
  await Promise.allSettled([deleteAllRecordings(store), deleteAllMediaFiles(store, mediaStore)]);
  await store.clear();
  await unregisterAccount(store.userId);
}

/**
 * Firebase ends a session in the same way for a changed password and for a deleted user.
 * The data stays for the next sign-in, unless the server says that the account is deleted.
 */
export async function clearDeletedAccounts(
  { api, mediaStore }: AppServices,
  signedInUserId: string | null,
): Promise<void> {
  for (const userId of await listRegisteredUserIds()) {
    if (userId === signedInUserId) continue;
    const { is_deleted } = await api.call(getAccountStatusContract, { user_id: userId });
    if (is_deleted) await clearAccountData(await openAccountStore(userId), mediaStore);
  }
}
