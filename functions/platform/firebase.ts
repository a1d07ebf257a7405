import { getApps, initializeApp, type App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, GrpcStatus, type Firestore } from "firebase-admin/firestore";

function getDefaultApp(): App {
  return getApps().find((app) => app.name === "[DEFAULT]") ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getDefaultApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getDefaultApp());
}

/** Whether a conditional write failed because another write came first. */
export function isWriteConflict(error: unknown): boolean {
  const conflictCodes: unknown[] = [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
  ];
  return error instanceof Error && "code" in error && conflictCodes.includes(error.code);
}
