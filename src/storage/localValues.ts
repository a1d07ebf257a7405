import type { z } from "zod";

/** A value that stays on this device and is cleared with the account, such as a draft. */
export type LocalValue<T> = {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
};

// Selectors read a value on every store change, and stored values are immutable.
const lastValidValues = new WeakMap<LocalValue<unknown>, unknown>();

/** Returns `storedValue` itself when it is valid, so React can compare by identity. */
export function resolveLocalValue<T>(definition: LocalValue<T>, storedValue: unknown): T {
  if (storedValue === undefined) return definition.defaultValue;
  if (lastValidValues.get(definition) !== storedValue) {
    if (!definition.schema.safeParse(storedValue).success) return definition.defaultValue;
    lastValidValues.set(definition, storedValue);
  }
  return storedValue as T;
}
