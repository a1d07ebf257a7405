import { randomUUID } from "node:crypto";

import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import { createFunctionsClient } from "@/core/contracts/functionsClient";
import { deriveProfileId } from "@/core/records/ids";
import { connectAdminSdk } from "@/dev/cli/adminSdk";
import { FIREBASE_OPTIONS } from "@/dev/environment";
import { getAdminAuth } from "@/functions/platform/firebase";
import { queryRecords } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";

import { AUTH_URL, PORTS } from "./environment";

connectAdminSdk(PORTS);

/** The app's own functions client, signed out, connected to the test emulators. */
export function createClient() {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFunctionsEmulator(functions, "127.0.0.1", PORTS.functions);
  return { auth, api: createFunctionsClient(functions) };
}

/** Addresses the copy of a function that uses the release AI, speech and SMTP clients. */
export function toReleaseContract(contract) {
  return { ...contract, name: `release-${contract.name}` };
}

/** Creates an onboarded account of its own for one test. `profile: null` skips onboarding. */
export async function createLearner({ profile = {}, emailVerified = true } = {}) {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  const { uid: userId } = await getAdminAuth().createUser({ email, password, emailVerified });

  const learner = {
    userId,
    email,
    password,
    /** Writes records on the server, as another device would have. */
    seed: (recordChanges) => runRecordTransaction(userId, recordChanges),
    getRecords: (collection) => queryRecords(userId, collection),
    async createSignedInClient() {
      const client = createClient();
      await signInWithEmailAndPassword(client.auth, email, password);
      return client;
    },
  };
  if (profile) {
    await learner.seed((transaction) =>
      transaction.create("profiles", deriveProfileId(userId), {
        native_lang: "en",
        target_lang: "es",
        level: "B1",
        ...profile,
      }),
    );
  }
  return learner;
}
