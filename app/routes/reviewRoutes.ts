import { ReviewScreen } from "@/src/components/review/ReviewScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const REVIEW_ROUTES: RouteDefinition[] = [
  { name: "Review", component: ReviewScreen, link: "review" },
];
