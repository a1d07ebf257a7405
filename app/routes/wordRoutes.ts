import type { RouteDefinition } from "@/src/navigation/routes";

export const WORD_ROUTES: RouteDefinition[] = [];
