import type { RouteDefinition } from "@/src/navigation/routes";

export const PDF_ROUTES: RouteDefinition[] = [];
