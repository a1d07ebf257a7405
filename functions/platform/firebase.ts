import { getApps, initializeApp, type App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore, type Query } from "firebase-admin/firestore";

function getDefaultApp(): App {
  return getApps().find((app) => app.name === "[DEFAULT]") ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getDefaultApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getDefaultApp());
}

/** Not atomic, because deleted documents and their index entries count toward a commit's 10 MiB. */
export async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = getDatabase().bulkWriter({ throttling: false });
  // `close` sends the last batch and never rejects, so each deletion is awaited as well.
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
