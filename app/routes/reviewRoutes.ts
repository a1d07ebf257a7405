import type { RouteDefinition } from "@/src/navigation/routes";

export const REVIEW_ROUTES: RouteDefinition[] = [];
