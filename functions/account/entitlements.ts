import type { DocumentReference } from "firebase-admin/firestore";

import { entitlementSchema, type PlanId } from "@/core/plans";
import { getDatabase } from "@/functions/platform/firebase";

export function getEntitlementRef(userId: string): DocumentReference {
  return getDatabase().collection("entitlements").doc(userId);
}

/** An absent or invalid entitlement is the free plan. */
export async function loadPlanId(userId: string): Promise<PlanId> {
  const snapshot = await getEntitlementRef(userId).get();
  return entitlementSchema.safeParse(snapshot.data()).data?.plan ?? "free";
}
