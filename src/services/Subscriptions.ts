import type { PlanId } from "@/core/plans";

export type SubscriptionStatus = { state: "active"; planId: PlanId } | { state: "not_purchased" };

/**
 * The app store's view of the signed-in learner's plan. An entry point may inject an implementation.
 * It is for display only: the server takes the allowance from `entitlements/{uid}`.
 */
export type Subscriptions = {
  getStatus(): Promise<SubscriptionStatus>;
  /** Resolves to `not_purchased` if the store or the learner refuses. */
  purchase(planId: PlanId): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
};
