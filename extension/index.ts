import { createFunctionsClient } from "@/core/contracts/functionsClient";

import { createFirebaseClients } from "./firebaseClients";
import { mountPopup } from "./popup/mountPopup";

const { auth, functions } = createFirebaseClients({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

void mountPopup({ auth, api: createFunctionsClient(functions) });
