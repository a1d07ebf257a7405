import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

const HOST = "127.0.0.1";
const PORT_POLL_INTERVAL_MS = 100;

/** Parallel test workers share the fixed ports, so a taken port is awaited like a lock. */
async function listenWhenFree(server, port) {
  while (true) {
    try {
      return await once(server.listen(port, HOST), "listening");
    } catch (error) {
      if (error.code !== "EADDRINUSE") throw error;
      await sleep(PORT_POLL_INTERVAL_MS);
    }
  }
}

/** Starts an HTTP server for an OpenAI-compatible API. Port 0 selects any free port. */
export async function startLoopbackServer(port, handleRequest) {
  const server = createServer((request, response) => {
    // A pooled connection would outlive this server and fail the next test's first request.
    response.setHeader("connection", "close");
    return handleRequest(request, response);
  });
  await listenWhenFree(server, port);
  return {
    baseUrl: `http://${HOST}:${server.address().port}/v1`,
    async close() {
      const closing = once(server.close(), "close");
      server.closeAllConnections();
      await closing;
    },
  };
}

export function sendJson(response, status, body) {
  response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}

/** Takes scripted responses in order, and repeats the last one. */
export function takeResponse(responses) {
  return responses.length > 1 ? responses.shift() : responses[0];
}
