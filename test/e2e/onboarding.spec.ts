import { expect, getButton, submitSignInForm, test } from "./support/app";

test.describe("a learner without a profile", () => {
  test.use({ profile: null, locale: "sv-SE" });

  test("finds the device's language preselected", async ({ page, learner }) => {
    await submitSignInForm(page, learner);

    await expect(page.getByRole("radio", { name: "Swedish" })).toBeChecked();
  });

  test("picks languages and a level, which become the profile", async ({ page, learner }) => {
    await submitSignInForm(page, learner);
    await page.getByRole("textbox", { name: "Search languages" }).fill(" ukr");
    await page.getByRole("radio", { name: "Ukrainian" }).click();
    await getButton(page, "Continue").click();
    await page.getByRole("radio", { name: "German" }).click();
    await getButton(page, "Continue").click();
    await page.getByRole("radio", { name: "Elementary" }).click();
    await getButton(page, "Start learning").click();

    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expect
      .poll(() => learner.getRecords("profiles"))
      .toMatchObject([{ native_lang: "uk", target_lang: "de", level: "A2" }]);
  });
});

test("a new device waits for the server instead of offering onboarding again", async ({
  page,
  learner,
}) => {
  await page.route("**/sync", (route) => route.abort());
  await submitSignInForm(page, learner);
  await expect(page.getByText("Verbena can't be reached.")).toBeVisible();

  await page.unroute("**/sync");

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
