import { OriginalPageScreen } from "@/src/components/original-page/OriginalPageScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const PDF_ROUTES: RouteDefinition[] = [
  {
    name: "OriginalPage",
    component: OriginalPageScreen,
    link: { path: "original/:itemId/:page", parse: { page: (page) => parseInt(page, 10) } },
  },
];
