import { SPEECH_FAULTS, startSpeechServer } from "@/test/doubles/speechServer";

import { test as base, expect, getButton, routeToReleaseFunctions } from "../support/app";
import { getPartnerTexts, openConversation, sendVoiceMessage } from "../support/chat";

const WEBM_SIGNATURE = "1a45dfa3";

const test = base.extend({
  speech: async ({ page }, provide) => {
    const speech = await startSpeechServer();
    await routeToReleaseFunctions(page, ["transcribe"]);
    await provide(speech);
    await speech.close();
  },
});

test.use({ permissions: ["microphone"] });

test("the speech server gets the audio, its file name and the language", async ({
  page,
  learner,
  speech,
}) => {
  speech.setResponses({ text: "Guten Morgen." });
  await openConversation(page, learner, { lang: "de", messages: ["Hallo!"] });

  await sendVoiceMessage(page);

  await expect(page.getByTestId("user-text")).toHaveText("Guten Morgen.");
  expect(speech.requests).toMatchObject([
    { language: "de", model: "test-speech-model", fileName: expect.stringMatching(/\.webm$/) },
  ]);
  const [{ audio }] = speech.requests;
  expect(audio.toString("hex", 0, 4)).toBe(WEBM_SIGNATURE);
  expect(audio.length).toBeGreaterThan(1000);
});

test("a failed transcription keeps the recording through a restart", async ({
  page,
  learner,
  speech,
}) => {
  speech.setResponses(SPEECH_FAULTS.errorBody);
  await openConversation(page, learner);
  await sendVoiceMessage(page);
  await expect(page.getByText("We couldn't turn that recording into text.")).toBeVisible();
  speech.setResponses({ text: "Buenos días." });

  await page.reload();
  await getButton(page, "Play my recording").click();
  await expect(getButton(page, "Stop")).toBeVisible();
  await expect(getButton(page, "Play my recording")).toBeVisible();
  await getButton(page, "Retry").click();

  await expect(getPartnerTexts(page)).toHaveCount(2);
  expect(speech.requests.at(-1).audio).toEqual(speech.requests[0].audio);
});
