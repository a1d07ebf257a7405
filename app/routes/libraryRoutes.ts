import { ImportScreen } from "@/src/components/import/ImportScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const LIBRARY_ROUTES: RouteDefinition[] = [
  { name: "Import", component: ImportScreen, link: "import" },
];
