import { test as base, expect } from "@playwright/test";

import { FUNCTIONS_URL } from "@/test/harness/environment";
import { createLearner } from "@/test/harness/learner";

export { expect };

export const test = base.extend({
  /** Override with `test.use({ profile: { target_lang: "ja" } })`. */
  profile: [{}, { option: true }],

  learner: async ({ profile }, provide) => provide(await createLearner({ profile })),

  // An uncaught exception in the app fails the test, whatever else it asserts.
  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, hidden, so plain `getByText` can match twice. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function submitSignInForm(page, { email, password }) {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Sign in").click();
}

/** Signs in and waits for Home. */
export async function signIn(page, learner) {
  await submitSignInForm(page, learner);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible({ timeout: 30_000 });
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Sends calls of the named functions to their `release-*` copies. For `*.release.spec.ts` only. */
export async function routeToReleaseFunctions(page, functionNames) {
  for (const name of functionNames) {
    await page.route(`${FUNCTIONS_URL}/${name}`, (route) =>
      route.continue({ url: `${FUNCTIONS_URL}/release-${name}` }),
    );
  }
}
