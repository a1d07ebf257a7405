import { z } from "zod";

import type { Contract } from "@/core/contracts/contract";
import { entitlementSchema } from "@/core/plans";

export const storeNotificationContract = {
  name: "simulateStoreNotification",
  timeoutSeconds: 45,
  input: entitlementSchema,
  output: z.object({}),
} satisfies Contract;
