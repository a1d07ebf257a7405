import { signInWithCustomToken } from "firebase/auth";
import { describe, expect, test } from "vitest";

import { countCodeRequest } from "@/functions/account/codeRequestLimits";
import { getSignInCodeRef, issueSignInCode } from "@/functions/account/signInCodes";
import { createClient, createLearner } from "@/test/harness/learner";

import {
  callAccountFunction,
  createEmail,
  createIncorrectCode,
  requestCode,
  sentMails,
} from "./support/accountCalls";

const MINUTE_MS = 60_000;

function submitCode(email, code) {
  return callAccountFunction("signInWithCode", { email, code });
}

async function signInByCode(email, code) {
  const { token } = await submitCode(email, code);
  return (await signInWithCustomToken(createClient().auth, token)).user;
}

function getOutcome(call) {
  return call.then(
    () => "accepted",
    (error) => error.code,
  );
}

describe("a one-time code", () => {
  test("signs in to the account of its address, however that is typed", async () => {
    const { email, userId } = await createLearner({ profile: null });
    const code = await requestCode(` ${email.toUpperCase()} `);

    expect(await signInByCode(email, code)).toMatchObject({ uid: userId });
  });

  test("creates a confirmed account for a new address", async () => {
    const email = createEmail();

    const user = await signInByCode(email, await requestCode(email));

    expect(user).toMatchObject({ email, emailVerified: true });
  });

  test("is stored without the code or the address", async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const snapshot = await getSignInCodeRef(email).get();
    const storedText = [snapshot.id, ...Object.values(snapshot.data())].join(" ");

    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(storedText).not.toContain(email);
  });

  test("does not work for another address", async () => {
    const code = await requestCode(createEmail());

    expect(await getOutcome(submitCode(createEmail(), code))).toBe("code_expired");
  });

  test("cannot be replayed", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await submitCode(email, code);

    expect(await getOutcome(submitCode(email, code))).toBe("code_expired");
  });

  test("is accepted once when submitted in parallel", async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const outcomes = await Promise.all(
      Array.from({ length: 6 }, () => getOutcome(submitCode(email, code))),
    );

    expect(outcomes.filter((outcome) => outcome === "accepted")).toHaveLength(1);
  });

  test.each([
    [9, "accepted"],
    [10, "code_expired"],
  ])("after %i minutes gives %s", async (ageMinutes, expectedOutcome) => {
    const email = createEmail();
    const code = await issueSignInCode(email, Date.now() - ageMinutes * MINUTE_MS);

    expect(await getOutcome(submitCode(email, code))).toBe(expectedOutcome);
  });

  test.each([
    [4, "accepted"],
    [5, "code_expired"],
  ])("after %i incorrect guesses gives %s", async (guessCount, expectedOutcome) => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let index = 0; index < guessCount; index++) {
      await getOutcome(submitCode(email, createIncorrectCode(code)));
    }

    expect(await getOutcome(submitCode(email, code))).toBe(expectedOutcome);
  });

  test("reveals the result of only 5 guesses when they arrive in parallel", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const outcomes = [];

    for (let round = 0; round < 6; round++) {
      const guesses = [1, 2, 3, 4].map((offset) => createIncorrectCode(code, offset));
      const calls = guesses.map((guess) => getOutcome(submitCode(email, guess)));
      outcomes.push(...(await Promise.all(calls)));
    }

    expect(outcomes.filter((outcome) => outcome === "code_incorrect")).toHaveLength(5);
  });
});

describe("a code request", () => {
  test("gets the same answer whether or not the account exists", async () => {
    const { email } = await createLearner({ profile: null });

    const knownResult = await callAccountFunction("requestSignInCode", { email });
    const unknownResult = await callAccountFunction("requestSignInCode", { email: createEmail() });

    expect(unknownResult).toEqual(knownResult);
  });

  test("is refused for an address after 5 in an hour, from any caller", async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) await requestCode(email);

    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({
      code: "too_many_code_requests",
      params: { retry_after_minutes: 60 },
    });
    expect(sentMails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test("is refused for a caller after 30 in an hour, despite forged header entries", async () => {
    const peerAddress = crypto.randomUUID();
    for (let index = 0; index < 30; index++) await countCodeRequest(createEmail(), peerAddress);

    const request = requestCode(createEmail(), { forwardedFor: `forged-address, ${peerAddress}` });

    expect(await getOutcome(request)).toBe("too_many_code_requests");
  });
});
