import type { OpenAI } from "openai";

import { ModelFailure } from "./modelFailure";

type StreamOptions = {
  signal: AbortSignal;
  /** The longest gap between chunks. It excludes the first one, which waits for the model to load. */
  idleTimeoutMs: number;
  /** Receives the whole content so far. */
  onContent: (content: string) => void;
};

/** Returns the content of one streamed completion, provided that the model finished it. */
export async function streamCompletion(
  client: OpenAI,
  body: OpenAI.ChatCompletionCreateParamsStreaming,
  { signal, idleTimeoutMs, onContent }: StreamOptions,
): Promise<string> {
  const stream = await client.chat.completions.create(body, { signal });

  let content = "";
  let finishReason: string | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    for await (const chunk of stream) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => stream.controller.abort(), idleTimeoutMs);

      const choice = chunk.choices.at(0);
      finishReason = choice?.finish_reason ?? finishReason;
      if (choice?.delta?.content) {
        content += choice.delta.content;
        onContent(content);
      }
    }
  } finally {
    clearTimeout(idleTimer);
  }

  // An aborted stream and an error body under HTTP 200 both end without an exception.
  if (!finishReason) throw new ModelFailure("transient");
  if (finishReason === "length") throw new ModelFailure("token_limit");
  return content;
}
