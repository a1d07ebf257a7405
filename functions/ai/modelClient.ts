import type { z } from "zod";

export type ModelTurn = { role: "user" | "assistant"; content: string };

export type JsonCompletionRequest<T> = {
  /** Names the JSON schema in the request, such as `word_lookup`. */
  schemaName: string;
  /** Plain objects, arrays, strings, enums and booleans only, with every key required. */
  schema: z.ZodType<T>;
  /** Must describe the fields too, because some servers never show the schema to the model. */
  systemPrompt: string;
  turns: ModelTurn[];
  temperature: number;
  maxTokens: number;
  timeoutMs: number;
  /** Receives the incomplete JSON value after each streamed delta. */
  onPartial?: (partialValue: unknown) => void;
};

/** An OpenAI-compatible chat server. Failures reject with an `ai_*` or `setting_missing` error. */
export type ModelClient = {
  completeJson<T>(request: JsonCompletionRequest<T>): Promise<T>;
};

export function createModelClient(): ModelClient {
  return {} as ModelClient;
}
