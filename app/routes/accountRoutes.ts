import { CreateAccountScreen } from "@/src/components/account/CreateAccountScreen";
import { ForgotPasswordScreen } from "@/src/components/account/ForgotPasswordScreen";
import { SignInCodeScreen } from "@/src/components/account/SignInCodeScreen";
import { SignInScreen } from "@/src/components/account/SignInScreen";
import { AboutScreen } from "@/src/components/settings/AboutScreen";
import { LicencesScreen } from "@/src/components/settings/LicencesScreen";
import { PlanScreen } from "@/src/components/settings/PlanScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { VoicesScreen } from "@/src/components/settings/VoicesScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const SIGNED_OUT_ROUTES: RouteDefinition[] = [
  { name: "SignIn", component: SignInScreen, link: "" },
  { name: "CreateAccount", component: CreateAccountScreen, link: "create-account" },
  { name: "ForgotPassword", component: ForgotPasswordScreen, link: "forgot-password" },
  { name: "SignInCode", component: SignInCodeScreen, link: "sign-in-code/:email" },
];

export const SETTINGS_ROUTES: RouteDefinition[] = [
  { name: "Settings", component: SettingsScreen, link: "settings" },
  { name: "Voices", component: VoicesScreen, link: "settings/voices" },
  { name: "Plan", component: PlanScreen, link: "settings/plan" },
  { name: "About", component: AboutScreen, link: "settings/about" },
  { name: "Licences", component: LicencesScreen, link: "settings/licences" },
];
