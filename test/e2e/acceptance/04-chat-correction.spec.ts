import { expect, getButton, openTab, signIn, test } from "../support/app";
import { getFeedback, getPartnerTexts, readThread, sendMessage } from "../support/chat";

const POLITE_ENDING = /です|ます|ました|ません|でしょう|ましょう|ください/;

test("Acceptance 4: Chat correction", async ({ page, learner }) => {
  await signIn(page, learner);
  await openTab(page, "Chats");
  await getButton(page, "New conversation").click();
  await getButton(page, "Language: Spanish").click();
  await page.getByRole("radio", { name: "Japanese" }).click();
  await page.getByRole("radio", { name: "Polite" }).click();
  await page.getByRole("textbox", { name: "Topic" }).fill("Weekend plans");
  await getButton(page, "Start talking").click();
  await expect(getPartnerTexts(page)).toHaveCount(1);

  await sendMessage(page, "土曜日に京都を行きます。");

  await expect(getPartnerTexts(page)).toHaveCount(2);
  expect((await readThread(page)).at(-1)).toMatch(POLITE_ENDING);
  const correction = page.getByTestId("user-correction");
  await expect(correction).toHaveText(/^土曜日に京都を\s?に行きます。$/);
  await expect(correction.getByText("を", { exact: true })).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
  await expect(getFeedback(page)).toContainText("Particle に");
  await expect(page.getByTestId("user-translation")).toContainText("Kyoto");
});
