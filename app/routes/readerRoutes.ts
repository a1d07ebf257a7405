import { ReaderScreen } from "@/src/components/reader/ReaderScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const READER_ROUTES: RouteDefinition[] = [
  {
    name: "Reader",
    component: ReaderScreen,
    link: { path: "read/:itemId", parse: { page: Number } },
    // On iOS a swipe across the page must turn it, so only a swipe from the edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
];
