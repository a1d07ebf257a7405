import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { createServer as createHttpsServer } from "node:https";
import { isIP } from "node:net";
import { gzipSync } from "node:zlib";

import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { createGuardedFetcher } from "@/functions/video/guardedFetcher";
import { createKeyAndCertificate } from "@/test/fixtures/certificate";

// Both addresses reach this file's own servers. Allow-listing the first makes it the public one.
const ADDRESSES = { "public.test": "127.0.0.1", "internal.test": "::ffff:127.0.0.1" };
const UNREACHABLE = { code: "video_site_unreachable" };
const BLOCKED = { ...UNREACHABLE, cause: { message: expect.stringContaining("is not allowed") } };

const keyAndCertificate = createKeyAndCertificate(Object.keys(ADDRESSES));

let requestedPaths = [];

function handleRequest(request, response) {
  const { pathname, searchParams } = new URL(request.url, "https://public.test");
  requestedPaths.push(pathname);
  const handlers = {
    "/captions": () => response.end("Hola"),
    "/redirect": () => response.writeHead(302, { location: searchParams.get("to") }).end(),
    "/loop": () => response.writeHead(302, { location: "/loop" }).end(),
    "/stalled": () => response.write("partial body"),
    "/compressed": () =>
      response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync("a".repeat(50_000))),
  };
  handlers[pathname]();
}

const httpsServer = createHttpsServer(
  { key: keyAndCertificate, cert: keyAndCertificate },
  handleRequest,
);
// Also a CONNECT proxy, which passes every tunnel to `httpsServer`.
const httpServer = createHttpServer(handleRequest).on("connect", (_request, socket) => {
  requestedPaths.push("CONNECT");
  socket.write("HTTP/1.1 200 OK\r\n\r\n");
  httpsServer.emit("connection", socket);
});

function resolveHostname(hostname, options, callback) {
  const address = ADDRESSES[hostname];
  if (options.all) callback(null, [{ address, family: isIP(address) }]);
  else callback(null, address, isIP(address));
}

function createFetcher({ allowIPAddressList = [ADDRESSES["public.test"]], ...options } = {}) {
  const lookup = (...lookupArguments) => setImmediate(resolveHostname, ...lookupArguments);
  return createGuardedFetcher({
    ...options,
    agentOptions: { lookup, ca: keyAndCertificate, allowIPAddressList },
  });
}

const getUrl = (path, host = "public.test") =>
  `https://${host}:${httpsServer.address().port}${path}`;
const getHttpUrl = (path) => `http://127.0.0.1:${httpServer.address().port}${path}`;

beforeAll(() =>
  Promise.all(
    [httpsServer, httpServer].map((server) => once(server.listen(0, "127.0.0.1"), "listening")),
  ),
);

beforeEach(() => {
  requestedPaths = [];
});

afterAll(() => {
  for (const server of [httpsServer, httpServer]) server.close().closeAllConnections();
});

test("follows a redirect to a public https address", async () => {
  const response = await createFetcher()(getUrl("/redirect?to=/captions"));

  expect(response).toEqual({ status: 200, text: "Hola" });
});

test.each(["public.test", "127.0.0.1"])("blocks the loopback host %s by default", async (host) => {
  const fetchText = createFetcher({ allowIPAddressList: [] });

  await expect(fetchText(getUrl("/captions", host))).rejects.toMatchObject(BLOCKED);
  expect(requestedPaths).toEqual([]);
});

test("blocks plain http", async () => {
  await expect(createFetcher()(getHttpUrl("/captions"))).rejects.toMatchObject(BLOCKED);
  expect(requestedPaths).toEqual([]);
});

test.each([
  ["a private address", () => getUrl("/captions", "internal.test")],
  ["plain http", () => getHttpUrl("/captions")],
])("blocks a redirect to %s", async (_name, getTargetUrl) => {
  const url = getUrl(`/redirect?to=${getTargetUrl()}`);

  await expect(createFetcher()(url)).rejects.toMatchObject(BLOCKED);
  expect(requestedPaths).toEqual(["/redirect"]);
});

test("rejects a redirect to a URL with credentials", async () => {
  const url = getUrl(`/redirect?to=${getUrl("/captions", "user:password@public.test")}`);

  await expect(createFetcher()(url)).rejects.toMatchObject(UNREACHABLE);
  expect(requestedPaths).toEqual(["/redirect"]);
});

test("stops after three redirects", async () => {
  await expect(createFetcher()(getUrl("/loop"))).rejects.toMatchObject(UNREACHABLE);
  expect(requestedPaths).toHaveLength(4);
});

test("times out on a body that never ends", async () => {
  await expect(createFetcher({ timeoutMs: 200 })(getUrl("/stalled"))).rejects.toMatchObject({
    ...UNREACHABLE,
    cause: { name: "AbortError" },
  });
});

test("applies the size cap to the decompressed body", async () => {
  const fetchText = createFetcher({ maxResponseBytes: 1000 });

  await expect(fetchText(getUrl("/compressed"))).rejects.toMatchObject({
    code: "video_captions_too_large",
  });
});

test("tunnels through a configured proxy, and still verifies the certificate", async () => {
  const fetchText = createFetcher({ getProxyUrl: () => getHttpUrl("") });

  await expect(fetchText(getUrl("/captions"))).rejects.toMatchObject({
    cause: { code: "DEPTH_ZERO_SELF_SIGNED_CERT" },
  });
  expect(requestedPaths).toEqual(["CONNECT"]);
});
