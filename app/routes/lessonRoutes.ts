import type { RouteDefinition } from "@/src/navigation/routes";

export const LESSON_ROUTES: RouteDefinition[] = [];
