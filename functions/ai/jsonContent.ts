import { parse as parsePartialJson } from "partial-json";
import type { z } from "zod";

import { ModelFailure } from "./modelFailure";

// Some templates put the opening tag in the prompt, so the content may have only the closing one.
const REASONING_BLOCK = /^.*?<\/think>|^\s*<think>.*/s;

/** Skips the reasoning, code fence or prose that precedes the object if no schema is enforced. */
function skipPreamble(content: string): string {
  const answer = content.replace(REASONING_BLOCK, "");
  const startIndex = answer.indexOf("{");
  return startIndex === -1 ? "" : answer.slice(startIndex);
}

/** Returns undefined until the JSON object in `content` has begun. */
export function parsePartialContent(content: string): unknown {
  const json = skipPreamble(content);
  return json ? parsePartialJson(json) : undefined;
}

export function parseContent<T>(content: string, schema: z.ZodType<T>): T {
  const json = skipPreamble(content);
  try {
    return schema.parse(JSON.parse(json.slice(0, json.lastIndexOf("}") + 1)));
  } catch {
    throw new ModelFailure("invalid_content");
  }
}
