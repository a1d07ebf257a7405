import { LessonScreen } from "@/src/components/lesson/LessonScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const LESSON_ROUTES: RouteDefinition[] = [
  {
    name: "Lesson",
    component: LessonScreen,
    link: {
      path: "lessons/:itemId",
      parse: { startMs: (value: string) => (/^\d{1,9}$/.test(value) ? Number(value) : undefined) },
    },
  },
];
