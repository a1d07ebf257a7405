import type { RouteDefinition } from "@/src/navigation/routes";

export const LIBRARY_ROUTES: RouteDefinition[] = [];
