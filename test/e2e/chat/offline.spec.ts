import { FUNCTIONS_URL } from "@/test/harness/environment";

import { expect, getButton, getVisibleText, test } from "../support/app";
import {
  getConversationRow,
  getMessageInput,
  openConversation,
  readThread,
  sendMessage,
} from "../support/chat";

test("offline turns stay pending through a restart, and go in order", async ({
  page,
  context,
  learner,
}) => {
  await openConversation(page, learner, { messages: ["¡Hola!"] });
  await context.setOffline(true);
  await expect(page.getByText("Your messages will be sent when you reconnect.")).toBeVisible();
  await sendMessage(page, "Uno.");
  await sendMessage(page, "Dos.");
  await expect(getVisibleText(page, "Pending")).toHaveCount(2);

  // A browser cannot load the app offline, so only the backend is unreachable for the restart.
  await page.route(`${FUNCTIONS_URL}/*`, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText(/^Pending/)).toHaveCount(2);
  await page.unrouteAll();

  const reply = expect.stringContaining("?");
  await expect.poll(() => readThread(page)).toEqual(["¡Hola!", "Uno.", reply, "Dos.", reply]);
});

test("a partner's turn is translated offline", async ({ page, context, learner }) => {
  await openConversation(page, learner, { messages: [{ text: "¡Hola!", translation: "Hello!" }] });
  await context.setOffline(true);

  await getButton(page, "Translate").click();

  await expect(getVisibleText(page, "Hello!")).toBeVisible();
});

test("a draft over the limit is kept whole, and cannot be sent", async ({ page, learner }) => {
  const draft = "🙂".repeat(1001);
  await openConversation(page, learner);
  await getMessageInput(page).fill(draft);

  await getButton(page, "Back").click();
  await getConversationRow(page, "En el mercado").click();

  await expect(getMessageInput(page)).toHaveValue(draft);
  await expect(page.getByText("1,001 / 1,000")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
});
