import { afterEach, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { transcribeContract } from "@/core/contracts/tutor";
import { SPEECH_FAULTS, startSpeechServer } from "@/test/doubles/speechServer";
import { readRecordingFixture } from "@/test/fixtures/recordings";
import { createLearner, toReleaseContract } from "@/test/harness/learner";

const AUDIO = readRecordingFixture();

function createAudioInput(durationSeconds, extension, mime_type) {
  const audio_base64 = readRecordingFixture(durationSeconds, extension).toString("base64");
  return { audio_base64, mime_type };
}

let api;
let speech;
beforeAll(async () => {
  const learner = await createLearner();
  ({ api } = await learner.createSignedInClient());
});
beforeEach(async () => {
  speech = await startSpeechServer();
  speech.setResponses({ text: "Hola" });
});
afterEach(() => speech.close());

function callTranscribe(overrides = {}) {
  return api.call(toReleaseContract(transcribeContract), {
    lang: "es",
    audio_base64: AUDIO.toString("base64"),
    mime_type: "audio/mp4",
    ...overrides,
  });
}

describe("transcribe", () => {
  it("uploads the audio with its language and returns the transcript", async () => {
    expect(await callTranscribe({ lang: "pl" })).toEqual({ text: "Hola" });
    expect(speech.requests).toMatchObject([
      { url: "/v1/audio/transcriptions", audio: AUDIO, language: "pl", model: "test-speech-model" },
    ]);
  });

  it("accepts the `duration_ms` that release 1.0.0 sends", async () => {
    await callTranscribe({ duration_ms: 1000 });
    expect(speech.requests).toHaveLength(1);
  });

  it.each([
    ["audio/mp4", "m4a"],
    ["audio/webm;codecs=opus", "webm"],
  ])("gives %s audio the extension %s", async (mimeType, extension) => {
    await callTranscribe(createAudioInput(1, extension, mimeType));
    expect(speech.requests).toMatchObject([{ fileName: `recording.${extension}` }]);
  });

  it.each([
    ["70 s of m4a", createAudioInput(70, "m4a", "audio/mp4"), "audio_too_long"],
    ["70 s of webm", createAudioInput(70, "webm", "audio/webm"), "audio_too_long"],
    ["a file that is not audio", { audio_base64: btoa("Hola") }, "transcription_failed"],
    [
      "audio over 2 MB",
      { audio_base64: Buffer.alloc(2_000_001).toString("base64") },
      "audio_too_long",
    ],
    ["empty audio", { audio_base64: "" }, "no_speech"],
    ["an unknown media type", { mime_type: "text/html" }, "invalid_input"],
  ])("rejects %s without an upload", async (_description, overrides, code) => {
    await expect(callTranscribe(overrides)).rejects.toMatchObject({ code });
    expect(speech.requests).toEqual([]);
  });

  it.each([
    ["silence", { text: "[BLANK_AUDIO]" }, "no_speech"],
    ["a server failure", SPEECH_FAULTS.errorBody, "transcription_failed"],
  ])("reports %s", async (_description, response, code) => {
    speech.setResponses(response);
    await expect(callTranscribe()).rejects.toMatchObject({ code });
  });

  it("truncates a transcript to the length of a message", async () => {
    speech.setResponses({ text: "a".repeat(1200) });
    expect((await callTranscribe()).text).toHaveLength(1000);
  });
});
