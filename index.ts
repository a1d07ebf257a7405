import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";

import { App } from "@/app/App";
import { createFunctionsClient } from "@/core/contracts/functionsClient";
import { MissingSettingsScreen } from "@/src/components/startup/MissingSettingsScreen";
import { createFirebaseClients } from "@/src/services/firebase/firebaseClients";

// Expo inlines a variable only where it is written out in full.
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

function createRootElement(): ReactElement {
  const missingNames = Object.entries(SETTINGS).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0) return createElement(MissingSettingsScreen, { names: missingNames });

  const { auth, functions } = createFirebaseClients({
    apiKey: SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: SETTINGS.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return createElement(App, { services: { auth, api: createFunctionsClient(functions) } });
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
