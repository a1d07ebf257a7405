import type { RouteDefinition } from "@/src/navigation/routes";

export const EXERCISE_ROUTES: RouteDefinition[] = [];
