import type { RouteDefinition } from "@/src/navigation/routes";

export const CHAT_ROUTES: RouteDefinition[] = [];
