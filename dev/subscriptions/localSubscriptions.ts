import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { Auth } from "firebase/auth";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { AppError } from "@/core/errors";
import type { PlanId } from "@/core/plans";
import type { Subscriptions, SubscriptionStatus } from "@/src/services/Subscriptions";

import { storeNotificationContract } from "./storeNotificationContract";

/** A store that charges nothing, and keeps each learner's purchased plan on the device. */
export function createLocalSubscriptions(auth: Auth, api: FunctionsClient): Subscriptions {
  const storage = createAsyncStorage("verbena-dev-subscriptions");

  async function getUserId(): Promise<string> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError("unauthenticated");
    return auth.currentUser.uid;
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    const planId = await storage.getItem(await getUserId());
    return planId === "plus" ? { state: "active", planId } : { state: "not_purchased" };
  }

  async function purchase(planId: PlanId): Promise<SubscriptionStatus> {
    await api.call(storeNotificationContract, { plan: planId });
    await storage.setItem(await getUserId(), planId);
    return getStatus();
  }

  async function restore(): Promise<SubscriptionStatus> {
    const status = await getStatus();
    return status.state === "active" ? purchase(status.planId) : status;
  }

  return { getStatus, purchase, restore };
}
