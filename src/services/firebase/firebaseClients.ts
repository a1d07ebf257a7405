import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import { getFunctions, type Functions } from "firebase/functions";

import { createAuthPersistence } from "./authPersistence";

export function createFirebaseClients(options: FirebaseOptions): {
  auth: Auth;
  functions: Functions;
} {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    functions: getFunctions(app),
  };
}
