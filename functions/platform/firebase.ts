import { getApps, initializeApp, type App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";

function getDefaultApp(): App {
  return getApps().find((app) => app.name === "[DEFAULT]") ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getDefaultApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getDefaultApp());
}
