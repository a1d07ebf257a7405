import { z } from "zod";

export const PLAN_IDS = ["free", "plus"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_NAMES: Record<PlanId, string> = { free: "Free", plus: "Plus" };

export const DAILY_AI_CALL_LIMITS: Record<PlanId, number> = { free: 1_000, plus: 10_000 };

/** The document `entitlements/{uid}`, which only the server writes. */
export const entitlementSchema = z.object({ plan: z.enum(PLAN_IDS) });
