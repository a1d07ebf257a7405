import { TabNavigator } from "@/app/TabNavigator";
import type { RouteDefinition } from "@/src/navigation/routes";

import { SETTINGS_ROUTES } from "./accountRoutes";
import { CHAT_ROUTES } from "./chatRoutes";
import { EXERCISE_ROUTES } from "./exerciseRoutes";
import { LESSON_ROUTES } from "./lessonRoutes";
import { LIBRARY_ROUTES } from "./libraryRoutes";
import { PDF_ROUTES } from "./pdfRoutes";
import { READER_ROUTES } from "./readerRoutes";
import { REVIEW_ROUTES } from "./reviewRoutes";
import { WORD_ROUTES } from "./wordRoutes";

const TAB_LINKS = {
  path: "",
  screens: { Home: "", Chats: "chats", Library: "library", Words: "words", Practice: "practice" },
};

export const SIGNED_IN_ROUTES: RouteDefinition[] = [
  { name: "Tabs", component: TabNavigator, link: TAB_LINKS },
  ...CHAT_ROUTES,
  ...LIBRARY_ROUTES,
  ...READER_ROUTES,
  ...PDF_ROUTES,
  ...LESSON_ROUTES,
  ...WORD_ROUTES,
  ...REVIEW_ROUTES,
  ...EXERCISE_ROUTES,
  ...SETTINGS_ROUTES,
];
