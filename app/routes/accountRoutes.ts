import { SignInScreen } from "@/src/components/account/SignInScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const SIGNED_OUT_ROUTES: RouteDefinition[] = [
  { name: "SignIn", component: SignInScreen, link: "" },
];

export const SETTINGS_ROUTES: RouteDefinition[] = [];
