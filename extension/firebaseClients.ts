import { initializeApp, type FirebaseOptions } from "firebase/app";
// Unlike `firebase/auth`, this entry loads no remote script, which Manifest V3 forbids.
import { getAuth, type Auth } from "firebase/auth/web-extension";
import { getFunctions, type Functions } from "firebase/functions";

export function createFirebaseClients(options: FirebaseOptions): {
  auth: Auth;
  functions: Functions;
} {
  const app = initializeApp(options);
  return { auth: getAuth(app), functions: getFunctions(app) };
}
