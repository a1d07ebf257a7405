import type { RouteDefinition } from "@/src/navigation/routes";

export const READER_ROUTES: RouteDefinition[] = [];
