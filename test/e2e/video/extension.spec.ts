import { issueSignInCode } from "@/functions/account/signInCodes";
import { expect, getButton, openTab, signIn } from "@/test/e2e/support/app";
import { clickContextMenu, openPopup, submitPassword, test } from "@/test/e2e/support/extension";
import { createLesson, getLessonCard } from "@/test/e2e/support/lesson";
import { SAMPLE_SITE_URL } from "@/test/harness/environment";
import { CAPTIONED_LINK, CAPTIONED_TITLE, UNCAPTIONED_LINK } from "@/test/harness/sampleVideos";

test.use({ profile: { target_lang: "fr" } });

async function addToLibrary(popup) {
  await expect(popup.getByLabel("Language")).toHaveValue("fr");
  await getButton(popup, "Add to library").click();
}

test("the current tab's video appears in the open app", async ({ context, page, learner }) => {
  await signIn(page, learner);
  await openTab(page, "Library");

  const popup = await openPopup(context, { url: CAPTIONED_LINK, title: CAPTIONED_TITLE });
  await submitPassword(popup, learner);
  await expect(popup.getByRole("heading", { name: CAPTIONED_TITLE })).toBeVisible();
  await addToLibrary(popup);

  await expect(popup.getByRole("status")).toContainText("Added to your library");
  await page.bringToFront();
  await expect(getLessonCard(page)).toBeVisible();
});

test("the context menu reports a link that is already there", async ({ context, learner }) => {
  await createLesson(learner);

  const popup = await clickContextMenu(context, CAPTIONED_LINK);
  await submitPassword(popup, learner);
  await addToLibrary(popup);

  await expect(popup.getByRole("status")).toContainText("Already in your library");
});

test("a video without captions is reported", async ({ context, learner }) => {
  const popup = await openPopup(context, { url: UNCAPTIONED_LINK });
  await submitPassword(popup, learner);
  await addToLibrary(popup);

  await expect(popup.getByRole("alert")).toHaveText("No captions for this video");
});

test("sign-in by code survives closing the popup", async ({ context, learner }) => {
  const firstPopup = await openPopup(context, { url: SAMPLE_SITE_URL });
  await firstPopup.getByLabel("Email").fill(learner.email);
  await getButton(firstPopup, "Email me a code").click();
  await expect(firstPopup.getByLabel("Code")).toBeVisible();
  await firstPopup.close();

  const popup = await openPopup(context, { url: SAMPLE_SITE_URL });
  await popup.getByLabel("Code").fill(await issueSignInCode(learner.email));
  await getButton(popup, "Sign in").click();

  await expect(popup.getByRole("heading", { name: "Not a video page" })).toBeVisible();
});
