import { beforeEach, describe, expect, it, vi } from "vitest";

import { createModelTranscriber } from "@/functions/tutor/modelTranscriber";
import { SPEECH_FAULTS } from "@/test/doubles/speechServer";
import { setUpSpeechServer } from "@/test/unit/ai/loopbackSettings";

vi.mock("firebase-functions/logger");

let speech;
beforeEach(async () => {
  speech = await setUpSpeechServer();
});

function transcribeWithResponse(response) {
  speech.setResponses(response);
  return createModelTranscriber().transcribeRecording(new File(["audio"], "recording.m4a"), "es");
}

describe("transcribeRecording", () => {
  it("joins the lines of a transcript", async () => {
    expect(await transcribeWithResponse({ text: " Hola,\n ¿qué tal?\n" })).toBe("Hola, ¿qué tal?");
  });

  it.each([
    "",
    " ...",
    "[BLANK_AUDIO]",
    "(música)",
    " you",
    "Thank you for watching!",
    "ご視聴ありがとうございました。",
    "시청해 주셔서 감사합니다.",
    "Subtítulos realizados por la comunidad de Amara.org",
  ])("treats %j as silence", async (text) => {
    expect(await transcribeWithResponse({ text })).toBe("");
  });

  it.each(["Thank you.", "Thank you for watching my cat.", "25"])(
    "treats %j as speech",
    async (text) => {
      expect(await transcribeWithResponse({ text })).toBe(text);
    },
  );

  it.each(Object.keys(SPEECH_FAULTS))("rejects the fault %s", async (faultName) => {
    await expect(transcribeWithResponse(SPEECH_FAULTS[faultName])).rejects.toMatchObject({
      code: "transcription_failed",
    });
  });

  it("names SPEECH_BASE_URL when it is missing", async () => {
    vi.stubEnv("SPEECH_BASE_URL", "");
    await expect(transcribeWithResponse({ text: "Hola" })).rejects.toMatchObject({
      code: "setting_missing",
      params: { name: "SPEECH_BASE_URL" },
    });
  });
});
