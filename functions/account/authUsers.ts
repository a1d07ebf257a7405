import { FirebaseAuthError } from "firebase-admin/auth";

/** A `catch` handler for Admin SDK calls: a missing user gives undefined, and the rest rethrow. */
export function ignoreUserNotFound(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return undefined;
  throw error;
}
