import { loadAllowance } from "@/functions/ai/allowance";

import { chooseSetting, getField, openSettings } from "./support";
import { expect, getButton, test } from "../support/app";

/** Headless Chromium has no voices. These record what they are asked to speak. */
function installVoices() {
  const voices = [
    { name: "Mónica", voiceURI: "monica", lang: "es-ES" },
    { name: "Paulina", voiceURI: "paulina", lang: "es-MX" },
    { name: "Anna", voiceURI: "anna", lang: "de-DE" },
  ];
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => voices;
  speechSynthesis.speak = ({ voice, rate }) => (window.lastUtterance = { voice: voice.name, rate });
}

test("learning settings are saved to the profile", async ({ page, learner }) => {
  await openSettings(page, learner);

  await chooseSetting(page, "Target language", "German");
  await chooseSetting(page, "Native language", "Polish");
  await chooseSetting(page, "Level", "Elementary");
  await chooseSetting(page, "Default formality", "Casual");

  await expect
    .poll(() => learner.getRecords("profiles"))
    .toMatchObject([
      { target_lang: "de", native_lang: "pl", level: "A2", default_formality: "casual" },
    ]);
});

test("a reminder set in the browser is saved for the phone", async ({ page, learner }) => {
  await openSettings(page, learner);

  await page.getByRole("switch", { name: "It rings on your phone" }).click();
  await getField(page, "Reminder time").fill("07:45");

  await expect
    .poll(() => learner.getRecords("profiles"))
    .toMatchObject([{ reminder_time: "07:45" }]);
});

test("the preview uses the chosen voice and speed", async ({ page, learner }) => {
  await page.addInitScript(installVoices);
  await openSettings(page, learner);

  await getButton(page, "Decrease speed").click();
  await page.getByRole("button", { name: "Voices" }).click();
  await expect(page.getByRole("radio")).toHaveText([/Mónica/, /Paulina/]);
  await page.getByRole("radio", { name: "Paulina" }).click();

  await expect
    .poll(() => page.evaluate(() => window.lastUtterance))
    .toEqual({ voice: "Paulina", rate: 0.9 });
});

test("an upgrade reaches the server", async ({ page, learner }) => {
  await openSettings(page, learner);
  await page.getByRole("button", { name: "Plan" }).click();

  await getButton(page, "Upgrade to Plus").click();

  await expect(page.getByText("Plus is active.")).toBeVisible();
  expect((await loadAllowance(learner.userId)).limit).toBe(10_000);
});

test("Space toggles a focused switch", async ({ page, learner }) => {
  await openSettings(page, learner);

  await page.getByRole("switch").press("Space");

  await expect(page.getByRole("switch")).toBeChecked();
});
