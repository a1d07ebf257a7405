import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { createId } from "./ids";
import { RecordStore } from "./RecordStore";

/** Each account has its own database, so that it never sees another's data on a shared device. */
export function openAccountStore(userId: string): Promise<RecordStore> {
  return RecordStore.open(createAsyncStorage(`verbena-account-${userId}`), {
    userId,
    writerId: createId(),
    getTime: () => Date.now(),
  });
}
