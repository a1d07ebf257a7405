import { createConversation } from "@/test/fixtures/conversations";

import { expect, getButton, openTab, signIn } from "./app";

export function getPartnerTexts(page) {
  return page.getByTestId("assistant-text");
}

export function getMessageInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

export function getFeedback(page) {
  return page.getByRole("group", { name: "Feedback" });
}

export function getConversationRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title} `) });
}

/** Returns the bubbles' texts from top to bottom, which is not their order in the DOM. */
export function readThread(page) {
  return page
    .getByTestId(/^(user|assistant)-text$/)
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

/** Seeds a conversation, signs in, opens it from the list, and returns its id. */
export async function openConversation(page, learner, fields = {}) {
  let conversationId;
  await learner.seed((transaction) => {
    conversationId = createConversation(transaction, fields);
  });
  await signIn(page, learner);
  await openTab(page, "Chats");
  await getConversationRow(page, fields.title ?? "En el mercado").click();
  await expect(getPartnerTexts(page).first()).toBeVisible();
  return conversationId;
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, "Send").click();
}

/** Waits until the recording is long enough, and holds a beep of Chromium's fake microphone. */
export async function waitForAudibleRecording(page) {
  const meter = page.getByRole("progressbar", { name: "Microphone level" });
  await expect(meter).toHaveAttribute("aria-valuenow", /^[1-9]/);
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
}

export async function holdMicrophone(page) {
  await getButton(page, "Record a message").hover();
  await page.mouse.down();
}

export async function sendVoiceMessage(page) {
  await holdMicrophone(page);
  await waitForAudibleRecording(page);
  await page.mouse.up();
}
