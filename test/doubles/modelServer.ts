import { json as readJson } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { PORTS } from "@/test/harness/environment";

import { sendJson, startLoopbackServer, takeResponse } from "./loopbackServer";

// About the length of a real token in a European language.
const TOKEN_PATTERN = /.{1,4}/gsu;
const INCOMPLETE_CONTENT = '{"reply":"Hola, ';

function createErrorResponse(status, type, message) {
  return { status, body: { error: { code: status, type, message } } };
}

export const MODEL_FAULTS = {
  rateLimited: createErrorResponse(429, "rate_limit_error", "Too many requests"),
  unavailable: createErrorResponse(503, "unavailable_error", "Loading model"),
  unauthorized: createErrorResponse(401, "authentication_error", "Invalid API key"),
  contextOverflow: createErrorResponse(400, "exceed_context_size_error", "Context size exceeded"),
  schemaRejected: createErrorResponse(400, "invalid_request_error", "Unsupported response_format"),
  errorBody: createErrorResponse(200, "server_error", "Upstream failure"),
  streamCut: { content: INCOMPLETE_CONTENT, ending: "cut" },
  streamStalled: { content: INCOMPLETE_CONTENT, ending: "stall" },
  tokenLimit: { content: INCOMPLETE_CONTENT, ending: "length" },
  midStreamError: { content: INCOMPLETE_CONTENT, ending: "error" },
};

const ROLE_ORDER_ERROR = createErrorResponse(400, "invalid_request_error", "Roles must alternate");
const UNSCRIPTED_ERROR = createErrorResponse(404, "not_found_error", "No response is scripted");

/** The rule of the strictest chat templates: one system message, then user and assistant in turn. */
function hasAlternatingRoles([systemMessage, ...turns]) {
  return (
    systemMessage.role === "system" &&
    turns.every(({ role }, index) => role === (index % 2 === 0 ? "user" : "assistant"))
  );
}

function getEpochTime() {
  return performance.timeOrigin + performance.now();
}

async function streamResponse(response, script, recordedRequest) {
  const { firstTokenDelayMs = 0, tokensPerSecond = Infinity, ending = "stop" } = script;
  const sendEvent = (data) => response.write(`data: ${JSON.stringify(data)}\n\n`);
  const sendDelta = (delta, finishReason = null) =>
    sendEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });

  response.writeHead(200, { "content-type": "text/event-stream" });
  sendDelta({ role: "assistant", content: null });

  const tokens = (script.content ?? JSON.stringify(script.json)).match(TOKEN_PATTERN) ?? [];
  let sentContent = "";
  for (const [index, text] of tokens.entries()) {
    const dueAt = recordedRequest.receivedAt + firstTokenDelayMs + (index * 1000) / tokensPerSecond;
    const delayMs = dueAt - getEpochTime();
    if (delayMs > 0) await sleep(delayMs);
    sendDelta({ content: text });
    recordedRequest.tokens.push({ text, sentAt: getEpochTime() });
    sentContent += text;
    if (sentContent.includes(script.pauseAfter ?? "")) await script.resume;
  }

  if (ending === "stall") return;
  if (ending === "cut") return response.socket?.end();
  if (ending === "error") {
    sendEvent(MODEL_FAULTS.errorBody.body);
    return response.end();
  }
  sendDelta({}, ending);
  sendEvent({ choices: [], usage: { completion_tokens: tokens.length } });
  response.end("data: [DONE]\n\n");
}

/**
 * A scriptable OpenAI-compatible chat server. A response is one of `MODEL_FAULTS`, or
 * `{ json | content, firstTokenDelayMs?, tokensPerSecond?, pauseAfter?, resume? }`, where the stream
 * waits for the promise `resume` once it has sent the text `pauseAfter`.
 * A request without `response_format` has the schema name `undefined`.
 */
export async function startModelServer(port = PORTS.model) {
  const responsesBySchemaName = new Map();
  const requests = [];

  const server = await startLoopbackServer(port, async (request, response) => {
    const body = await readJson(request);
    const schemaName = body.response_format?.json_schema.name;
    const { url, headers } = request;
    const recordedRequest = {
      schemaName,
      url,
      headers,
      body,
      receivedAt: getEpochTime(),
      tokens: [],
    };
    requests.push(recordedRequest);

    const script = hasAlternatingRoles(body.messages)
      ? takeResponse(responsesBySchemaName.get(schemaName) ?? [UNSCRIPTED_ERROR])
      : ROLE_ORDER_ERROR;
    if (script.status) sendJson(response, script.status, script.body);
    else await streamResponse(response, script, recordedRequest);
  });

  return {
    ...server,
    /** Serves `responses` in order to requests for `schemaName`, and repeats the last one. */
    setResponses(schemaName, ...responses) {
      responsesBySchemaName.set(schemaName, responses);
    },
    getRequests(schemaName) {
      return requests.filter((request) => request.schemaName === schemaName);
    },
  };
}
