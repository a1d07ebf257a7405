import { FULL_BROWSER_OPTIONS } from "@/test/harness/browser";

import { expect, getButton, test } from "../support/app";
import { getMessageInput, getPartnerTexts, openConversation } from "../support/chat";

test.use({ launchOptions: FULL_BROWSER_OPTIONS });

test("Acceptance 5: Microphone denied", async ({ page, context, learner }) => {
  await context.grantPermissions([]);

  await openConversation(page, learner);

  await expect(page.getByText("Microphone access is off.")).toBeVisible();
  await expect(getButton(page, "Record a message")).toBeHidden();
  await getMessageInput(page).pressSequentially("Ayer fui al mercado.");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("user-text")).toHaveText("Ayer fui al mercado.");
  await expect(getPartnerTexts(page)).toHaveCount(2);
});
