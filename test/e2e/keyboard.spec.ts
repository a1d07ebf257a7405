import { createConversation } from "@/test/fixtures/conversations";
import { buildDraft, createExerciseSet } from "@/test/fixtures/exercises";

import { expect, getButton, signIn, test } from "./support/app";
import { getConversationRow, getMessageInput } from "./support/chat";
import { getFeedback, getSetCard } from "./support/exercises";
import { getTranscript, openLesson } from "./support/lesson";
import { expectPage, getPageView, startReading } from "./support/reader";

const MAX_TAB_COUNT = 40;

async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`${locator} is not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

async function activateControl(page, locator) {
  await tabTo(page, locator);
  await page.keyboard.press("Enter");
}

async function pressKeys(page, keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test("Shift+Tab from a sent message goes to its announced reply", async ({ page, learner }) => {
  await learner.seed((transaction) => createConversation(transaction));
  await signIn(page, learner);
  await activateControl(page, getConversationRow(page, "En el mercado"));
  await expect(getMessageInput(page)).toBeFocused();

  await page.keyboard.type("Ayer voy al mercado.\n");
  await expect(page.locator("[aria-live]", { hasText: "has a fix" })).toContainText("replied");
  await pressKeys(page, ["Shift+Tab", "Shift+Tab"]);

  // The thread is inverted, so the newest reply is first in the DOM.
  await expect(getButton(page, "Translate").first()).toBeFocused();
});

test("the focus enters a screen and a sheet, and returns from each", async ({ page, learner }) => {
  const levelRow = page.getByRole("button", { name: /^Level/ });
  await signIn(page, learner);

  await activateControl(page, getButton(page, "Settings"));
  await expect(page.getByRole("heading", { name: "Settings" })).toBeFocused();
  await activateControl(page, levelRow);
  await expect(getButton(page.getByRole("dialog"), "Close")).toBeFocused();

  await pressKeys(page, ["Tab", "ArrowDown", "Space"]);
  await expect(levelRow).toContainText("A2");
  await expect(levelRow).toBeFocused();
  await activateControl(page, getButton(page, "Back"));
  await expect(getButton(page, "Settings")).toBeFocused();
});

test("the focus stays in an exercise after a typed answer", async ({ page, learner }) => {
  await learner.seed((transaction) => createExerciseSet(transaction, [buildDraft("starred").item]));
  await signIn(page, learner);
  await activateControl(page, page.getByRole("tab", { name: "Practice" }));
  await activateControl(page, page.getByRole("button", { name: /^Past exercises/ }));
  await activateControl(page, getSetCard(page));
  await expect(page.getByRole("textbox")).toBeFocused();

  await page.keyboard.type("faro\n");

  await expect(getFeedback(page)).toContainText("Correct");
  await expect(page.locator("main :focus")).toBeVisible();
});

test("Tab continues in the new page after a page turn", async ({ page, learner }) => {
  const wordPickerButton = getButton(getPageView(page), "Choose a word");
  await startReading(page, learner, ["Llovía.", "Era tarde."]);
  await tabTo(page, wordPickerButton);

  await page.keyboard.press("ArrowRight");
  await expectPage(page, 2, 2);
  await expect(page.locator("main div:focus")).toBeVisible();
  await page.keyboard.press("Tab");

  await expect(wordPickerButton).toBeFocused();
});

test("Tab follows the cues' order after rows are recycled", async ({ page, learner }) => {
  const cues = Array.from({ length: 60 }, (_, index) => ({
    start_ms: index * 1000,
    end_ms: (index + 1) * 1000,
    text: "Bonjour",
  }));
  await openLesson(page, learner, { cues });
  await tabTo(page, getButton(page, "Go to 0:01"));

  for (let second = 2; second <= 35; second++) {
    const timestamp = getButton(getTranscript(page), `Go to 0:${String(second).padStart(2, "0")}`);
    await expect(timestamp).toBeAttached();
    await pressKeys(page, ["Tab", "Tab"]);
    await expect(timestamp).toBeFocused();
  }
});
