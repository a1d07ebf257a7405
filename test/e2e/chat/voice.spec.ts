import { installBrowserSpeech } from "@/test/doubles/browserSpeech";

import { expect, getButton, test } from "../support/app";
import {
  getMessageInput,
  getPartnerTexts,
  holdMicrophone,
  openConversation,
  readThread,
  sendVoiceMessage,
  waitForAudibleRecording,
} from "../support/chat";

test.use({
  permissions: ["microphone"],
  profile: { tts_rate: 1.2 },
});

function muteMicrophone() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    stream.getAudioTracks()[0].enabled = false;
    return stream;
  };
}

function getLearnerBubbles(page) {
  return page.getByRole("group", { name: "You", exact: true });
}

test("a cancelled recording is dropped, and a released one gets a spoken reply", async ({
  page,
  learner,
}) => {
  const speech = await installBrowserSpeech(page, "es-ES");
  await openConversation(page, learner);

  await holdMicrophone(page);
  await waitForAudibleRecording(page);
  await page.getByRole("timer").hover();
  await page.mouse.up();
  await sendVoiceMessage(page);

  await expect(getPartnerTexts(page)).toHaveCount(2);
  await expect.poll(speech.getActiveText).toBe((await readThread(page)).at(-1));
  await expect(getLearnerBubbles(page)).toHaveCount(1);
});

test("neither a short tap nor silence sends anything", async ({ page, learner }) => {
  await page.addInitScript(muteMicrophone);
  await openConversation(page, learner);

  await getButton(page, "Record a message").click();
  await expect(page.getByText("Hold the microphone while you speak.")).toBeVisible();
  await holdMicrophone(page);
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
  await page.mouse.up();

  await expect(page.getByText("We didn't hear anything")).toBeVisible();
  await expect(getLearnerBubbles(page)).toHaveCount(0);
});

test("a recording started without a pointer is sent at 60 seconds", async ({ page, learner }) => {
  await page.clock.install();
  await openConversation(page, learner);
  await getButton(page, "Record a message").press("Enter");
  await waitForAudibleRecording(page);

  await page.clock.fastForward(60_000);

  await expect(getMessageInput(page)).toBeVisible();
  await expect(getPartnerTexts(page)).toHaveCount(2);
});

test("resending a misheard turn replaces it and its reply", async ({ page, learner }) => {
  await openConversation(page, learner, { messages: ["¡Hola!"] });
  await sendVoiceMessage(page);

  await getButton(page, "Edit and resend").click();
  await page.getByRole("textbox", { name: "What you said" }).fill("Ayer fui al mercado.");
  await getButton(page, "Resend").click();

  await expect
    .poll(() => readThread(page))
    .toEqual(["¡Hola!", "Ayer fui al mercado.", expect.any(String)]);
  await expect.poll(() => learner.getRecords("messages")).toHaveLength(3);
});

test("a turn plays at the rate from Settings, or slower", async ({ page, learner }) => {
  const speech = await installBrowserSpeech(page, "es-ES");
  await openConversation(page, learner);

  await getButton(page, "Listen").click();
  await expect.poll(speech.getActiveRate).toBe(1.2);

  await getButton(page, "Listen slowly").click();
  await expect.poll(speech.getActiveRate).toBeCloseTo(0.78);
});
