import type { z } from "zod";

/** Returns undefined if `json` is malformed or does not match `schema`. */
export function parseJson<T>(json: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
