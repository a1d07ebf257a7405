import type { OpenAI } from "openai";

import { getOptionalSetting, getRequiredSetting } from "@/functions/platform/settings";

type ServerConnection = { client: OpenAI; model: string };

/** Creates a client from the settings `<prefix>_BASE_URL`, `_MODEL` and the optional `_API_KEY`. */
export async function createServerConnection(prefix: "AI" | "SPEECH"): Promise<ServerConnection> {
  const baseURL = getRequiredSetting(`${prefix}_BASE_URL`);
  const model = getRequiredSetting(`${prefix}_MODEL`);
  const apiKey = getOptionalSetting(`${prefix}_API_KEY`);
  // The SDK requires a key even for a server that takes none; a null header omits it.
  const credentials = apiKey
    ? { apiKey }
    : { apiKey: "none", defaultHeaders: { Authorization: null } };

  const sdk = await import("openai");
  const client = new sdk.OpenAI({
    ...credentials,
    baseURL,
    // The SDK's own retries obey `Retry-After` without a cap, and its logs quote response text.
    maxRetries: 0,
    logLevel: "off",
  });
  return { client, model };
}
