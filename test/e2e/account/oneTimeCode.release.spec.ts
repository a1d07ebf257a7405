import { signInWithEmailAndPassword } from "firebase/auth";

import { getAdminAuth } from "@/functions/platform/firebase";
import { startSmtpServer } from "@/test/doubles/smtpServer";
import { PORTS } from "@/test/harness/environment";
import { createClient, createLearner } from "@/test/harness/learner";

import { getField, getHomeTab, openSettings } from "./support";
import { expect, getButton, routeToReleaseFunctions, test } from "../support/app";

const NEW_PASSWORD = "a new password";

let smtpServer;

test.beforeEach(async ({ page }) => {
  smtpServer = await startSmtpServer(PORTS.smtp);
  await routeToReleaseFunctions(page, ["requestSignInCode"]);
});

test.afterEach(() => smtpServer.close());

async function enterMailedCode(page, { email }) {
  await expect(getField(page, "Code")).toBeVisible();
  const mail = smtpServer.mails.findLast(({ to }) => to === email);
  await getField(page, "Code").fill(mail.source.match(/code is (\d{6})/)[1]);
}

async function signInByCode(page, learner) {
  await getField(page, "Email").fill(`${learner.email.toUpperCase()} `);
  await getButton(page, "Email me a code").click();
  await enterMailedCode(page, learner);
  await getButton(page, "Sign in").click();
}

async function saveNewPassword(page) {
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();
}

async function expectNewPasswordAccepted({ email }) {
  await expect(() => signInWithEmailAndPassword(createClient().auth, email, NEW_PASSWORD)).toPass();
}

test("a code sent by SMTP signs in, and a pasted address then opens", async ({ page, learner }) => {
  await page.goto("/settings/about");

  await signInByCode(page, learner);

  await expect(page.getByText("What is sent to the AI server")).toBeVisible();
  await expect(page).toHaveURL("/settings/about");
});

test("a learner whose unconfirmed password was removed is told and chooses a new one", async ({
  page,
}) => {
  const learner = await createLearner({ emailVerified: false });
  await page.goto("/");
  await signInByCode(page, learner);
  await expect(page.getByText("we removed it")).toBeVisible();

  await saveNewPassword(page);

  await expectNewPasswordAccepted(learner);
  await expect(getHomeTab(page)).toBeVisible();
});

test("a forgotten password is reset with a code", async ({ page, learner }) => {
  await page.goto("/");
  await getField(page, "Email").fill(learner.email);
  await getButton(page, "Forgot password").click();
  await getButton(page, "Send code").click();
  await enterMailedCode(page, learner);

  await saveNewPassword(page);

  await expect(getHomeTab(page)).toBeVisible();
  await expectNewPasswordAccepted(learner);
});

test("a signed-in learner confirms the address in Settings", async ({ page }) => {
  const learner = await createLearner({ emailVerified: false });
  await openSettings(page, learner);

  await getButton(page, "Confirm").click();
  await enterMailedCode(page, learner);
  await getButton(page, "Confirm email").click();

  await expect(page.getByText("Email not confirmed")).toBeHidden();
  expect((await getAdminAuth().getUser(learner.userId)).emailVerified).toBe(true);
});
