import { z } from "zod";

/** Also a safe Firestore document id and storage key segment. */
export const idSchema = z.guid();

/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();

export const counterSchema = z.int().nonnegative().default(0);

export function createOptionalTextSchema(
  maxLength: number,
): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return z.string().max(maxLength).nullable().default(null);
}

/** Word boundaries of Japanese or Chinese text from `encodeTokens`; null until it is tokenized. */
export const encodedTokensSchema = createOptionalTextSchema(200_000);
