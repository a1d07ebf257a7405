import { createAsyncStorage } from "@react-native-async-storage/async-storage";

const SIGNED_IN_USER_KEY = "signed-in-user-id";
const ACCOUNT_KEY_PREFIX = "account/";

const storage = createAsyncStorage("verbena-device");

export function loadSignedInUserId(): Promise<string | null> {
  return storage.getItem(SIGNED_IN_USER_KEY);
}

/** A sign-in also registers the account as having data on this device. */
export function saveSignedInUserId(userId: string | null): Promise<void> {
  return userId === null
    ? storage.removeItem(SIGNED_IN_USER_KEY)
    : storage.setMany({ [SIGNED_IN_USER_KEY]: userId, [ACCOUNT_KEY_PREFIX + userId]: userId });
}

export async function listRegisteredUserIds(): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX))
    .map((key) => key.slice(ACCOUNT_KEY_PREFIX.length));
}

export function unregisterAccount(userId: string): Promise<void> {
  return storage.removeItem(ACCOUNT_KEY_PREFIX + userId);
}
