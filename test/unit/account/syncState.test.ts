import { expect, test } from "vitest";

import { describeSyncState } from "@/src/components/settings/describeSyncState";

const NOW = new Date(2027, 0, 8, 9, 41).getTime();
const SYNCED_STATE = {
  isOnline: true,
  isSyncing: false,
  errorCode: null,
  lastSyncedAt: NOW,
  unsentChangeCount: 0,
  rejectedChangeCount: 0,
};

test.each([
  [{}, "Up to date as of 9:41"],
  [{ unsentChangeCount: 1 }, "Syncing…"],
  [{ isOnline: false, unsentChangeCount: 1 }, "You're offline. 1 change is waiting to be sent."],
  [
    { errorCode: "timeout", unsentChangeCount: 2 },
    "That took too long. Try again. 2 changes are waiting to be sent.",
  ],
  [
    { unsentChangeCount: 1, rejectedChangeCount: 1 },
    "1 change couldn't be saved to your account yet. Nothing is lost on this device, and Verbena keeps trying.",
  ],
])("the sync state %j reads %j", (state, expectedText) => {
  expect(describeSyncState({ ...SYNCED_STATE, ...state }, NOW)).toBe(expectedText);
});
