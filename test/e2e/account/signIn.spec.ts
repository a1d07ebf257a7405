import { randomUUID } from "node:crypto";

import { AUTH_URL, FUNCTIONS_URL } from "@/test/harness/environment";

import { enterCredentials, getField, getHomeTab } from "./support";
import { expect, getButton, signIn, submitSignInForm, test } from "../support/app";

test("invalid input is explained beside its field", async ({ page }) => {
  await submitSignInForm(page, { email: "ana@", password: "" });

  await expect(page.getByRole("alert")).toHaveText([
    "That doesn't look like an email address.",
    "Enter your password.",
  ]);
});

test("an incorrect password can be corrected", async ({ page, learner }) => {
  await submitSignInForm(page, { email: `${learner.email.toUpperCase()} `, password: "incorrect" });
  await expect(page.getByText("That email and password do not match.")).toBeVisible();

  await getField(page, "Password").fill(learner.password);
  await getButton(page, "Sign in").click();

  await expect(getHomeTab(page)).toBeVisible();
});

test("a new account goes straight to onboarding", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Create account").click();
  await expect(page.getByRole("heading", { name: "Create your account" })).toBeVisible();
  await enterCredentials(page, { email: `${randomUUID()}@example.com`, password: randomUUID() });

  await expect(page.getByText("Which language do you know best?")).toBeVisible();
});

test("the session persists across a restart while no request gets a response", async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  for (const url of [AUTH_URL, FUNCTIONS_URL]) await page.route(`${url}/**`, () => undefined);

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test("a second tab waits until the first is closed", async ({ page, context, learner }) => {
  await signIn(page, learner);
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Verbena is open in another tab")).toBeVisible();

  await page.close();

  await expect(getHomeTab(secondPage)).toBeVisible();
});
