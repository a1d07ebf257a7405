import { vi } from "vitest";

/** A `TextFetcher` that answers from `[status, body]` pairs by path, without opening a socket. */
export function createStubFetcher(responsesByPath) {
  return vi.fn(async (url) => {
    const [status, body] = responsesByPath[new URL(url).pathname];
    return { status, text: typeof body === "string" ? body : JSON.stringify(body) };
  });
}
