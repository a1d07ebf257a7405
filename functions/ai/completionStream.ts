import type { OpenAI } from "openai";
import type { Stream } from "openai/streaming";

import { ModelFailure } from "./modelFailure";

type StreamOptions = {
  signal: AbortSignal;
  /** The longest gap after a content delta. Loading and reasoning, which come first, may take longer. */
  idleTimeoutMs: number;
  /** Receives the whole content so far. */
  onContent: (content: string) => void;
};

type Completion = { content: string; finishReason: string | undefined };

async function readEventStream(
  stream: Stream<OpenAI.ChatCompletionChunk>,
  { idleTimeoutMs, onContent }: StreamOptions,
): Promise<Completion> {
  let content = "";
  let finishReason: string | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    for await (const chunk of stream) {
      const choice = chunk.choices.at(0);
      finishReason = choice?.finish_reason ?? finishReason;
      if (choice?.delta?.content) {
        content += choice.delta.content;
        onContent(content);
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => stream.controller.abort(), idleTimeoutMs);
      }
    }
  } finally {
    clearTimeout(idleTimer);
  }
  return { content, finishReason };
}

/** Reads the answer of a server or proxy that ignores `stream: true`. */
async function readJsonBody(response: Response): Promise<Completion> {
  const body: Partial<OpenAI.ChatCompletion> = await response.json();
  const choice = body.choices?.at(0);
  return { content: choice?.message.content ?? "", finishReason: choice?.finish_reason };
}

/** Returns the content of one completion, provided that the model finished it. */
export async function streamCompletion(
  client: OpenAI,
  body: OpenAI.ChatCompletionCreateParamsStreaming,
  options: StreamOptions,
): Promise<string> {
  const request = client.chat.completions.create(body, { signal: options.signal });
  const { data: stream, response } = await request.withResponse();
  const { content, finishReason } = response.headers.get("content-type")?.includes("json")
    ? await readJsonBody(response)
    : await readEventStream(stream, options);

  // An aborted stream and an error body under HTTP 200 both end without an exception.
  if (!finishReason) throw new ModelFailure("transient");
  if (finishReason === "length") throw new ModelFailure("token_limit");
  return content;
}
