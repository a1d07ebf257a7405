import type { NavigatorScreenParams, PathConfig } from "@react-navigation/native";
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { ItemKind } from "@/core/records/library";

export type TabParamList = {
  Home: undefined;
  Chats: undefined;
  Library: undefined;
  Words: undefined;
  Practice: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CreateAccount: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  SignInCode: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewConversation: { itemId?: string } | undefined;
  Chat: { conversationId: string };
  Recap: { conversationId: string };
  Import: { kind?: ItemKind } | undefined;
  Reader: { itemId: string; page?: number };
  OriginalPage: { itemId: string; page: number };
  Lesson: { itemId: string; startMs?: number };
  AddWord: undefined;
  WordDetail: { wordId: string };
  EditWord: { wordId: string };
  /** With `conversationId`, only the words saved in that conversation are reviewed. */
  Review: { conversationId?: string } | undefined;
  NewExerciseSet: { itemId?: string; patternId?: string } | undefined;
  ExerciseSet: { setId: string };
  ExerciseHistory: undefined;
  Grammar: undefined;
  Settings: undefined;
  Voices: undefined;
  Plan: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** A screen of the root stack, with the URL that opens it. */
export type RouteDefinition = {
  [Name in keyof StackParamList]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    link: string | Pick<PathConfig<StackParamList>, "path" | "parse">;
    options?: NativeStackNavigationOptions;
  };
}[keyof StackParamList];
