import { FIREBASE_OPTIONS, type Ports } from "@/dev/environment";

/** Points `firebase-admin`, in this process and its children, at the emulators. */
export function connectAdminSdk(ports: Ports): void {
  process.env.GCLOUD_PROJECT = FIREBASE_OPTIONS.projectId;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = "none";
}
