import { setTimeout as sleep } from "node:timers/promises";

import * as logger from "firebase-functions/logger";
import type { OpenAI } from "openai";
import { z } from "zod";

import { AppError } from "@/core/errors";
import { getOptionalSetting } from "@/functions/platform/settings";

import { streamCompletion } from "./completionStream";
import { parseContent, parsePartialContent } from "./jsonContent";
import { ERROR_CODES_BY_FAILURE, toModelFailure, type FailureKind } from "./modelFailure";
import { alternateTurns, dropOldestTurns, type ModelTurn } from "./modelTurns";
import { createServerConnection } from "./serverConnection";

const DEFAULT_IDLE_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_DELAY_MS = 300;

export type Prompt = {
  /** Must describe the fields too, because some servers never show the schema to the model. */
  systemPrompt: string;
  turns: ModelTurn[];
};

type JsonCompletionRequest<T> = Prompt & {
  /** Names the JSON schema in the request, such as `word_lookup`. */
  schemaName: string;
  /** Plain objects, arrays, strings, enums and booleans only, with every key required. */
  schema: z.ZodType<T>;
  temperature: number;
  maxTokens: number;
  /** Deadline for the whole call, retries included. */
  timeoutMs: number;
  /** Cancels the call, which then rejects with the signal's reason. */
  signal?: AbortSignal;
  /** Receives the incomplete JSON value after each streamed delta. A retry starts it over. */
  onPartial?: (partialValue: unknown) => void;
};

/** An OpenAI-compatible chat server. Failures reject with an `ai_*` or `setting_missing` error. */
export type ModelClient = {
  completeJson<T>(request: JsonCompletionRequest<T>): Promise<T>;
};

/** Builds the request body, adapted to avoid each of the `failures` of earlier attempts. */
function buildRequestBody(
  model: string,
  request: JsonCompletionRequest<unknown>,
  failures: FailureKind[],
): OpenAI.ChatCompletionCreateParamsStreaming {
  // A context that fills up during generation is reported as the token limit too.
  const turns = failures
    .filter((kind) => kind === "context_overflow" || kind === "token_limit")
    .reduce(dropOldestTurns, request.turns);
  const messages = [
    { role: "system" as const, content: request.systemPrompt },
    ...alternateTurns(turns),
  ];
  const schema = z.toJSONSchema(request.schema);

  return {
    model,
    stream: true,
    // llama.cpp answers HTTP 500 to a lone surrogate.
    messages: messages.map(({ role, content }) => ({ role, content: content.toWellFormed() })),
    temperature: request.temperature,
    max_tokens: failures.includes("token_limit") ? request.maxTokens * 2 : request.maxTokens,
    reasoning_effort: getOptionalSetting("AI_REASONING_EFFORT") as OpenAI.ReasoningEffort,
    response_format: failures.includes("schema_rejected")
      ? undefined
      : { type: "json_schema", json_schema: { name: request.schemaName, strict: true, schema } },
  };
}

/** Each kind of failure is retried once, and an overflow until only the last turn is left. */
function getMaxRetryCount(kind: FailureKind, turnCount: number): number {
  if (kind === "rejected" || kind === "invalid_content") return 0;
  return kind === "context_overflow" ? Math.ceil(Math.log2(turnCount)) : 1;
}

export function createModelClient({
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  retryDelayMs = DEFAULT_RETRY_DELAY_MS,
} = {}): ModelClient {
  return {
    async completeJson(request) {
      const { client, model } = await createServerConnection("AI");
      const timeoutSignal = AbortSignal.timeout(request.timeoutMs);
      const signal = request.signal
        ? AbortSignal.any([timeoutSignal, request.signal])
        : timeoutSignal;
      const onContent = (content: string): void => {
        if (!request.onPartial) return;
        const partialValue = parsePartialContent(content);
        if (partialValue !== undefined) request.onPartial(partialValue);
      };

      const failures: FailureKind[] = [];
      while (true) {
        const body = buildRequestBody(model, request, failures);
        try {
          const content = await streamCompletion(client, body, {
            signal,
            idleTimeoutMs,
            onContent,
          });
          return parseContent(content, request.schema);
        } catch (error) {
          request.signal?.throwIfAborted();
          const { kind, httpStatus } = toModelFailure(error);
          const retryCount = failures.filter((earlierKind) => earlierKind === kind).length;
          if (timeoutSignal.aborted || retryCount >= getMaxRetryCount(kind, request.turns.length)) {
            logger.warn(`Model request ${request.schemaName} failed`, { kind, httpStatus });
            throw new AppError(ERROR_CODES_BY_FAILURE[kind]);
          }
          failures.push(kind);
          if (kind === "transient") await sleep(retryDelayMs);
        }
      }
    },
  };
}
