import { buffer as readBuffer } from "node:stream/consumers";

import { PORTS } from "@/test/harness/environment";

import { sendJson, startLoopbackServer, takeResponse } from "./loopbackServer";

export const SPEECH_FAULTS = {
  unavailable: { status: 503, body: { error: { message: "Loading model" } } },
  // whisper.cpp reports its errors under HTTP 200.
  errorBody: { status: 200, body: { error: "Unreadable audio" } },
};

async function parseUpload(request) {
  const { url, headers } = request;
  const form = await new Response(await readBuffer(request), { headers }).formData();
  const file = form.get("file");
  return {
    url,
    headers,
    fileName: file.name,
    mimeType: file.type,
    audio: Buffer.from(await file.arrayBuffer()),
    language: form.get("language"),
    model: form.get("model"),
  };
}

/** A scriptable OpenAI-compatible speech server. A response is `{ text }` or a `SPEECH_FAULTS`. */
export async function startSpeechServer(port = PORTS.speech) {
  let responses = [SPEECH_FAULTS.unavailable];
  const requests = [];

  const server = await startLoopbackServer(port, async (request, response) => {
    requests.push(await parseUpload(request));
    const { text, status = 200, body = { text } } = takeResponse(responses);
    sendJson(response, status, body);
  });

  return {
    ...server,
    requests,
    /** Serves `scriptedResponses` in order, and repeats the last one. */
    setResponses(...scriptedResponses) {
      responses = scriptedResponses;
    },
  };
}
