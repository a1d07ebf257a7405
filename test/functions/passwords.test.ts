import { signInWithCustomToken, signInWithEmailAndPassword } from "firebase/auth";
import { beforeAll, describe, expect, test } from "vitest";

import { authenticateCaller } from "@/functions/platform/callable";
import { getAdminAuth } from "@/functions/platform/firebase";
import { createClient, createLearner } from "@/test/harness/learner";

import { callAccountFunction, createIncorrectCode, requestCode } from "./support/accountCalls";
import { createCallerAuth } from "./support/inProcessCalls";

function isPasswordAccepted({ email, password }) {
  return signInWithEmailAndPassword(createClient().auth, email, password).then(
    () => true,
    (error) => (error.code === "auth/wrong-password" ? false : Promise.reject(error)),
  );
}

async function submitMailedCode(email, fields = {}) {
  return callAccountFunction("signInWithCode", {
    email,
    code: await requestCode(email),
    ...fields,
  });
}

describe("a code sign-in to an unconfirmed account", () => {
  let learner, earlierAuth, result;

  beforeAll(async () => {
    learner = await createLearner({ emailVerified: false });
    earlierAuth = createCallerAuth(learner.userId);
    result = await submitMailedCode(learner.email);
  });

  test("removes the password and says so", async () => {
    expect(result.was_password_removed).toBe(true);
    expect(await isPasswordAccepted(learner)).toBe(false);
  });

  test("ends earlier sessions", async () => {
    await expect(authenticateCaller({ auth: earlierAuth })).rejects.toMatchObject({
      code: "session_revoked",
    });
  });

  test("starts a session that the functions accept", async () => {
    const { user } = await signInWithCustomToken(createClient().auth, result.token);
    const { claims } = await user.getIdTokenResult();

    const caller = await authenticateCaller({ auth: createCallerAuth(user.uid, claims.auth_time) });

    expect(caller.userId).toBe(learner.userId);
  });

  test("keeps the records", async () => {
    expect(await learner.getRecords("profiles")).toHaveLength(1);
  });
});

test("a code sign-in to a confirmed account keeps the password", async () => {
  const learner = await createLearner({ profile: null });

  const result = await submitMailedCode(learner.email);

  expect(result.was_password_removed).toBe(false);
  expect(await isPasswordAccepted(learner)).toBe(true);
});

describe("a password reset", () => {
  test("replaces the password", async () => {
    const learner = await createLearner({ profile: null });

    await submitMailedCode(learner.email, { new_password: "a new password" });

    expect(await isPasswordAccepted(learner)).toBe(false);
    expect(await isPasswordAccepted({ ...learner, password: "a new password" })).toBe(true);
  });

  test("changes nothing with an incorrect code", async () => {
    const learner = await createLearner({ profile: null });
    const code = createIncorrectCode(await requestCode(learner.email));
    const input = { email: learner.email, code, new_password: "a new password" };

    await expect(callAccountFunction("signInWithCode", input)).rejects.toThrow("code_incorrect");

    expect(await isPasswordAccepted(learner)).toBe(true);
  });
});

describe("confirming the address while signed in", () => {
  test("keeps the password through a later code sign-in", async () => {
    const learner = await createLearner({ profile: null, emailVerified: false });
    const code = await requestCode(learner.email);

    await callAccountFunction("confirmEmail", { code }, { auth: createCallerAuth(learner.userId) });
    await submitMailedCode(learner.email);

    expect(await isPasswordAccepted(learner)).toBe(true);
  });

  test("refuses a code that was mailed to another address", async () => {
    const { userId } = await createLearner({ profile: null, emailVerified: false });
    const code = await requestCode((await createLearner({ profile: null })).email);

    const call = callAccountFunction("confirmEmail", { code }, { auth: createCallerAuth(userId) });

    await expect(call).rejects.toThrow("code_expired");
    expect(await getAdminAuth().getUser(userId)).toMatchObject({ emailVerified: false });
  });
});
