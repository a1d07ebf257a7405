import { onTestFinished, vi } from "vitest";

import { startModelServer } from "@/test/doubles/modelServer";
import { startSpeechServer } from "@/test/doubles/speechServer";

function applyServerSettings(prefix, server) {
  vi.stubEnv(`${prefix}_BASE_URL`, server.baseUrl);
  vi.stubEnv(`${prefix}_MODEL`, "test-model");
  vi.stubEnv(`${prefix}_API_KEY`, "test-key");
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return server.close();
  });
  return server;
}

/** Starts a model server for the current test, and points the AI_* settings at it. */
export async function setUpModelServer() {
  return applyServerSettings("AI", await startModelServer(0));
}

/** Starts a speech server for the current test, and points the SPEECH_* settings at it. */
export async function setUpSpeechServer() {
  return applyServerSettings("SPEECH", await startSpeechServer(0));
}
