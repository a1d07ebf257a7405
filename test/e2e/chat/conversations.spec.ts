import { createConversation } from "@/test/fixtures/conversations";

import { expect, getButton, getVisibleText, openTab, signIn, test } from "../support/app";
import {
  getConversationRow,
  getFeedback,
  getMessageInput,
  getPartnerTexts,
  openConversation,
  readThread,
  sendMessage,
} from "../support/chat";

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("a swipe deletes a conversation after confirmation", async ({ page, learner }) => {
  await learner.seed((transaction) => {
    createConversation(transaction, { title: "Viajes" });
    createConversation(transaction, { title: "Reisen", lang: "de", formality: "formal" });
  });
  await signIn(page, learner);
  await openTab(page, "Chats");
  await expect(getConversationRow(page, "Reisen")).toContainText("German · Formal");

  await swipeLeft(page, getConversationRow(page, "Viajes"));
  await getButton(page.getByRole("dialog"), "Delete").click();

  await expect(getConversationRow(page, "Viajes")).toBeHidden();
  await expect(getConversationRow(page, "Reisen")).toBeVisible();
  await expect.poll(() => learner.getRecords("conversations")).toMatchObject([{ title: "Reisen" }]);
});

test("a formality change is marked, and applies to the next reply", async ({ page, learner }) => {
  await openConversation(page, learner, { formality: "casual" });

  await getButton(page, "Formality: Casual").click();
  await page.getByRole("radio", { name: "Polite" }).click();
  await sendMessage(page, "Ayer fui al mercado.");

  await expect(getPartnerTexts(page)).toHaveCount(2);
  await expect(page.getByText("Polite from here on")).toBeVisible();
  expect((await readThread(page)).at(-1)).toContain("usted");
});

test("a suggested reply can be sent, and gets a tick", async ({ page, learner }) => {
  await openConversation(page, learner);

  await getButton(page, "What can I say?").click();
  const sheet = page.getByRole("dialog", { name: "What can I say?" });
  await expect(getButton(sheet, "Listen")).toHaveCount(3);
  await sheet.getByRole("button", { name: "Yesterday I went to the market." }).click();
  await expect(getMessageInput(page)).toHaveValue("Ayer fui al mercado.");
  await getButton(page, "Send").click();

  await expect(getFeedback(page)).toContainText("Correct");
});

test("suggested replies are announced when they arrive", async ({ page, learner }) => {
  await openConversation(page, learner);

  await getButton(page, "What can I say?").click();

  const sheet = page.getByRole("dialog", { name: "What can I say?" });
  await expect(sheet.locator("[aria-live=polite]")).toHaveText("3 suggestions ready.");
});

test("a turn in the native language shows how to say it", async ({ page, learner }) => {
  await openConversation(page, learner);

  await sendMessage(page, "I like fish.");

  await expect(getFeedback(page)).toContainText("How to say it");
  await expect(page.getByTestId("user-correction")).toHaveText("Me gusta el pescado.");
});

test("the recap groups corrections by pattern and leads to practice", async ({ page, learner }) => {
  await openConversation(page, learner);
  await sendMessage(page, "Ayer yo voy al mercado y compré dos manzana.");
  await expect(getFeedback(page)).toBeVisible();

  await getButton(page, "Recap").click();
  await expect(getVisibleText(page, "0 correct · 1 to learn from")).toBeVisible();
  await expect(page.getByRole("group", { name: "Plural nouns" })).toContainText("manzanas");
  await getButton(page, "Practise Preterite").click();

  const patterns = await learner.getRecords("grammarPatterns");
  await expect(page).toHaveURL(new RegExp(patterns.find(({ key }) => key === "preterite").id));
});

test("a spoken turn from another device has no play button", async ({ page, learner }) => {
  const spokenTurn = { text: "Vamos al faro.", audio_url: "recording" };
  await openConversation(page, learner, { messages: ["¡Hola!", spokenTurn] });

  await expect(getButton(page, "Edit and resend")).toBeVisible();
  await expect(getButton(page, "Play my recording")).toBeHidden();
});

test("a spoken turn that waits for another device can be deleted", async ({ page, learner }) => {
  const spokenTurn = { text: "", audio_url: "recording", status: "pending", verdict: null };
  await openConversation(page, learner, { messages: ["¡Hola!", spokenTurn] });
  await expect(page.getByText("Waiting for the device that recorded it")).toBeVisible();

  await getButton(page, "Delete").click();
  await getButton(page.getByLabel("Delete this message?"), "Delete").click();

  await expect(page.getByText("Voice message")).toBeHidden();
});
