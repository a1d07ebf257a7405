import type { z } from "zod";

/** A value that stays on this device and is cleared with the account, such as a draft. */
export type LocalValue<T> = {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
};

/** Returns `storedValue` itself when it is valid, so React can compare by identity. */
export function resolveLocalValue<T>(definition: LocalValue<T>, storedValue: unknown): T {
  const isValid = storedValue !== undefined && definition.schema.safeParse(storedValue).success;
  return isValid ? (storedValue as T) : definition.defaultValue;
}
