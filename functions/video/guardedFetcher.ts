import type { Agent, AgentOptions } from "node:https";

import type { RequestFilteringAgentOptions } from "request-filtering-agent";

import { AppError } from "@/core/errors";

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_RESPONSE_BYTES = 8_000_000;
const MAX_REDIRECT_COUNT = 3;

type TextRequest = { method?: string; headers?: Record<string, string>; body?: string };
export type TextResponse = { status: number; text: string };
export type TextFetcher = (url: string, request?: TextRequest) => Promise<TextResponse>;

type GuardOptions = {
  /** The deadline for a request, its redirects and its response body together. */
  timeoutMs?: number;
  /** Counted after decompression. */
  maxResponseBytes?: number;
  /** A proxy resolves names itself, bypassing the address check: return one for fixed hosts only. */
  getProxyUrl?: (url: URL) => string | undefined;
  agentOptions?: AgentOptions & RequestFilteringAgentOptions;
};

async function createAgent(url: URL, options: GuardOptions): Promise<Agent> {
  const proxyUrl = options.getProxyUrl?.(url);
  if (proxyUrl) {
    const { HttpsProxyAgent } = await import("https-proxy-agent");
    return new HttpsProxyAgent(proxyUrl);
  }
  // This agent checks the resolved address as the socket opens, which also covers DNS rebinding.
  const { RequestFilteringHttpsAgent } = await import("request-filtering-agent");
  return new RequestFilteringHttpsAgent(options.agentOptions);
}

async function fetchWithRedirects(
  initialUrl: string,
  request: TextRequest,
  options: GuardOptions,
): Promise<TextResponse> {
  // Node's built-in fetch ignores agents.
  const { default: fetch, isRedirect } = await import("node-fetch");
  const signal = AbortSignal.timeout(options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  const size = options.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES;
  let url = new URL(initialUrl);

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (url.protocol !== "https:") throw new Error(`Protocol ${url.protocol} is not allowed`);

    const agent = await createAgent(url, options);
    const response = await fetch(url, { ...request, agent, signal, size, redirect: "manual" });
    const location = response.headers.get("location");
    if (!isRedirect(response.status) || location === null) {
      return { status: response.status, text: await response.text() };
    }
    url = new URL(location, url);
  }
  throw new Error(`More than ${MAX_REDIRECT_COUNT} redirects`);
}

/** Creates a fetcher for untrusted URLs: every hop must be a public https address. */
export function createGuardedFetcher(options: GuardOptions = {}): TextFetcher {
  return async (url, request = {}) => {
    try {
      return await fetchWithRedirects(url, request, options);
    } catch (cause) {
      const isTooLarge = cause instanceof Error && "type" in cause && cause.type === "max-size";
      // Blocked and unreachable addresses share a code, so callers learn nothing about the network.
      const code = isTooLarge ? "video_captions_too_large" : "video_site_unreachable";
      throw new AppError(code, {}, { cause });
    }
  };
}
