import { getEntitlementRef } from "@/functions/account/entitlements";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import { storeNotificationContract } from "./storeNotificationContract";

/** Simulates an app store's server notification. It trusts its caller, so no release includes it. */
export function createStoreNotificationFunctions(): Record<string, Callable> {
  return {
    simulateStoreNotification: defineCallable(
      storeNotificationContract,
      async ({ userId, input }) => {
        await getEntitlementRef(userId).set(input);
        return {};
      },
    ),
  };
}
