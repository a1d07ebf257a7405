import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";

import { entitlementSchema, type PlanId } from "@/core/plans";
import { getDatabase } from "@/functions/platform/firebase";

export function getEntitlementRef(userId: string): DocumentReference {
  return getDatabase().collection("entitlements").doc(userId);
}

/** An absent or invalid entitlement is the free plan. */
export function parsePlanId(entitlement: DocumentSnapshot): PlanId {
  return entitlementSchema.safeParse(entitlement.data()).data?.plan ?? "free";
}
