import { ExerciseSetScreen } from "@/src/components/exercises/ExerciseSetScreen";
import { ExerciseHistoryScreen } from "@/src/components/exercises/history/ExerciseHistoryScreen";
import { NewExerciseSetScreen } from "@/src/components/exercises/setup/NewExerciseSetScreen";
import { GrammarScreen } from "@/src/components/grammar/GrammarScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const EXERCISE_ROUTES: RouteDefinition[] = [
  { name: "NewExerciseSet", component: NewExerciseSetScreen, link: "exercises/new" },
  { name: "ExerciseSet", component: ExerciseSetScreen, link: "exercises/sets/:setId" },
  { name: "ExerciseHistory", component: ExerciseHistoryScreen, link: "exercises" },
  { name: "Grammar", component: GrammarScreen, link: "grammar" },
];
