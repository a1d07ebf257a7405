import { getAccountStateRef } from "@/functions/platform/accountState";

import {
  chooseSetting,
  countStoredKeys,
  enterCredentials,
  expectSignedOut,
  getHomeTab,
  openSettings,
} from "./support";
import { expect, getButton, test } from "../support/app";

test.beforeEach(async ({ page, learner }) => {
  await openSettings(page, learner);
  await page.route("**/sync", (route) => route.abort());
  await chooseSetting(page, "Level", "Advanced");
  await expect(page.getByText("1 change is waiting to be sent.")).toBeVisible();
});

test("signing out pushes the outbox, then clears the device", async ({ page, learner }) => {
  await page.unroute("**/sync");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await expectSignedOut(page);
  expect(await learner.getRecords("profiles")).toMatchObject([{ level: "C1" }]);
  expect(await countStoredKeys(page, learner)).toBe(0);
});

test("signing out warns about changes that cannot be sent", async ({ page }) => {
  await getButton(page, "Sign out").click();
  await expect(page.getByText("1 change couldn't be sent")).toBeVisible();

  await getButton(page, "Sign out anyway").click();

  await expectSignedOut(page);
});

test("a revoked session keeps unsent changes for the next sign-in", async ({ page, learner }) => {
  const accountRef = getAccountStateRef(learner.userId);
  await accountRef.update({ min_auth_time: Number.MAX_SAFE_INTEGER });
  await page.unroute("**/sync");
  await expect(page.getByText("You were signed out to protect your account.")).toBeVisible();

  await accountRef.update({ min_auth_time: 0 });
  await enterCredentials(page, learner);

  await expect(getHomeTab(page)).toBeVisible();
  await expect.poll(() => learner.getRecords("profiles")).toMatchObject([{ level: "C1" }]);
});
