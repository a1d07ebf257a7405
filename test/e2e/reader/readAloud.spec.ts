import { installBrowserSpeech } from "@/test/doubles/browserSpeech";
import { expect, getButton, test } from "@/test/e2e/support/app";
import { expectPage, getWord, startReading, TRANSPARENT } from "@/test/e2e/support/reader";

async function startReadingAloud(page, learner, pageTexts) {
  const speech = await installBrowserSpeech(page, "es-ES");
  await startReading(page, learner, pageTexts);
  await getButton(page, "Read aloud").click();
  return speech;
}

async function finishSentence(speech, sentence) {
  await expect.poll(speech.getActiveText).toBe(sentence);
  await speech.endUtterance();
}

test("reading aloud lights each sentence and turns pages to the end", async ({ page, learner }) => {
  const speech = await startReadingAloud(page, learner, ["Llovía. Era tarde.", "", "Fin."]);

  await finishSentence(speech, "Llovía.");
  await expect(getWord(page, "tarde")).not.toHaveCSS("background-color", TRANSPARENT);
  await expect(getWord(page, "Llovía")).toHaveCSS("background-color", TRANSPARENT);
  await finishSentence(speech, "Era tarde.");
  await finishSentence(speech, "Fin.");

  await expectPage(page, 3, 3);
  await expect(getButton(page, "Read aloud")).toBeVisible();
});

test("a tap on a word pauses, and reading resumes at that sentence", async ({ page, learner }) => {
  const speech = await startReadingAloud(page, learner, ["Llovía. Era tarde."]);
  await finishSentence(speech, "Llovía.");

  await getWord(page, "tarde").click();
  await expect.poll(speech.getActiveText).toBeUndefined();
  await getButton(page, "Read aloud").click();

  await expect.poll(speech.getActiveText).toBe("Era tarde.");
});
