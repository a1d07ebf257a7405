import { deleteAccount } from "@/functions/account/accountDeletion";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { getAdminAuth } from "@/functions/platform/firebase";

import { countStoredKeys, expectSignedOut, getField, openSettings } from "./support";
import { expect, getButton, signIn, submitSignInForm, test } from "../support/app";

test("deleting the account takes a typed confirmation and erases everything", async ({
  page,
  learner,
}) => {
  await openSettings(page, learner);
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete everything").click();
  await expect(page.getByText("Type the word DELETE to go on.")).toBeVisible();

  await getField(page, "Type DELETE to confirm").fill("Delete ");
  await getButton(page, "Delete everything").click();

  await expectSignedOut(page);
  expect(await learner.getRecords("profiles")).toEqual([]);
  expect(await countStoredKeys(page, learner)).toBe(0);
});

test("a second device is signed out and cleared at its next sync", async ({ page, learner }) => {
  await openSettings(page, learner);
  await deleteAccount(learner.userId);

  await getButton(page, "Increase speed").click();

  await expectSignedOut(page);
  expect(await countStoredKeys(page, learner)).toBe(0);
  expect(await learner.getRecords("profiles")).toEqual([]);
});

test("a second device that Firebase signs out before any sync is cleared too", async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await page.route("**/sync", (route) => route.abort());
  await deleteAccount(learner.userId);
  expect(await countStoredKeys(page, learner)).toBeGreaterThan(0);

  await page.reload();

  await expectSignedOut(page);
  await expect.poll(() => countStoredKeys(page, learner)).toBe(0);
});

test("signing in completes a deletion that failed half-way", async ({ page, learner }) => {
  await getAccountStateRef(learner.userId).set({ deleted: true });

  await submitSignInForm(page, learner);

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(getAdminAuth().getUser(learner.userId)).rejects.toThrow("no user record");
});
