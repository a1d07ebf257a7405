import { expect, test } from "../support/app";
import { openConversation, readThread, sendMessage } from "../support/chat";

const HISTORY = ["¡Hola! ¿Qué hiciste ayer?", "Fui al mercado.", "¿Qué compraste?"];

test("Acceptance 11: Resume conversation", async ({ page, learner }) => {
  await openConversation(page, learner, { messages: HISTORY });
  await page.reload();
  await expect.poll(() => readThread(page)).toEqual(HISTORY);

  await sendMessage(page, "Compré pan.");

  await expect
    .poll(() => readThread(page))
    .toEqual([...HISTORY, "Compré pan.", expect.any(String)]);
});
