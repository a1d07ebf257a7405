import { CreateAccountScreen } from "@/src/components/account/CreateAccountScreen";
import { ForgotPasswordScreen } from "@/src/components/account/ForgotPasswordScreen";
import { SignInCodeScreen } from "@/src/components/account/SignInCodeScreen";
import { SignInScreen } from "@/src/components/account/SignInScreen";
import { ChatScreen } from "@/src/components/chat/ChatScreen";
import { RecapScreen } from "@/src/components/chat/recap/RecapScreen";
import { NewConversationScreen } from "@/src/components/conversations/NewConversationScreen";
import { ExerciseSetScreen } from "@/src/components/exercises/ExerciseSetScreen";
import { ExerciseHistoryScreen } from "@/src/components/exercises/history/ExerciseHistoryScreen";
import { NewExerciseSetScreen } from "@/src/components/exercises/setup/NewExerciseSetScreen";
import { GrammarScreen } from "@/src/components/grammar/GrammarScreen";
import { ImportScreen } from "@/src/components/import/ImportScreen";
import { LessonScreen } from "@/src/components/lesson/LessonScreen";
import { OriginalPageScreen } from "@/src/components/original-page/OriginalPageScreen";
import { ReaderScreen } from "@/src/components/reader/ReaderScreen";
import { ReviewScreen } from "@/src/components/review/ReviewScreen";
import { AboutScreen } from "@/src/components/settings/AboutScreen";
import { LicencesScreen } from "@/src/components/settings/LicencesScreen";
import { PlanScreen } from "@/src/components/settings/PlanScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { VoicesScreen } from "@/src/components/settings/VoicesScreen";
import { AddWordScreen } from "@/src/components/words/AddWordScreen";
import { EditWordScreen } from "@/src/components/words/EditWordScreen";
import { WordDetailScreen } from "@/src/components/words/WordDetailScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

import { TabNavigator } from "./TabNavigator";

const TAB_LINKS = {
  path: "",
  screens: { Home: "", Chats: "chats", Library: "library", Words: "words", Practice: "practice" },
};

export const SIGNED_OUT_ROUTES: RouteDefinition[] = [
  { name: "SignIn", component: SignInScreen, link: "" },
  { name: "CreateAccount", component: CreateAccountScreen, link: "create-account" },
  { name: "ForgotPassword", component: ForgotPasswordScreen, link: "forgot-password" },
  { name: "SignInCode", component: SignInCodeScreen, link: "sign-in-code/:email" },
];

export const SIGNED_IN_ROUTES: RouteDefinition[] = [
  { name: "Tabs", component: TabNavigator, link: TAB_LINKS },

  { name: "NewConversation", component: NewConversationScreen, link: "chats/new" },
  { name: "Chat", component: ChatScreen, link: "chats/:conversationId" },
  { name: "Recap", component: RecapScreen, link: "chats/:conversationId/recap" },

  { name: "Import", component: ImportScreen, link: "import" },
  {
    name: "Reader",
    component: ReaderScreen,
    link: { path: "read/:itemId", parse: { page: Number } },
    // On iOS a swipe across the page must turn it, so only a swipe from the edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
  {
    name: "OriginalPage",
    component: OriginalPageScreen,
    link: { path: "original/:itemId/:page", parse: { page: (page) => parseInt(page, 10) } },
  },
  {
    name: "Lesson",
    component: LessonScreen,
    link: {
      path: "lessons/:itemId",
      parse: { startMs: (value: string) => (/^\d{1,9}$/.test(value) ? Number(value) : undefined) },
    },
  },

  { name: "AddWord", component: AddWordScreen, link: "words/new" },
  { name: "WordDetail", component: WordDetailScreen, link: "words/:wordId" },
  { name: "EditWord", component: EditWordScreen, link: "words/:wordId/edit" },

  { name: "Review", component: ReviewScreen, link: "review" },
  { name: "NewExerciseSet", component: NewExerciseSetScreen, link: "exercises/new" },
  { name: "ExerciseSet", component: ExerciseSetScreen, link: "exercises/sets/:setId" },
  { name: "ExerciseHistory", component: ExerciseHistoryScreen, link: "exercises" },
  { name: "Grammar", component: GrammarScreen, link: "grammar" },

  { name: "Settings", component: SettingsScreen, link: "settings" },
  { name: "Voices", component: VoicesScreen, link: "settings/voices" },
  { name: "Plan", component: PlanScreen, link: "settings/plan" },
  { name: "About", component: AboutScreen, link: "settings/about" },
  { name: "Licences", component: LicencesScreen, link: "settings/licences" },
];
