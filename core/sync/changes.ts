import { z } from "zod";

import { AppError } from "../errors";
import { collectionNameSchema, FIELD_SCHEMAS } from "../records/collections";
import { idSchema, timestampSchema } from "../records/fields";

const changeSchema = z.object({
  kind: z.enum(["create", "update", "delete"]),
  collection: collectionNameSchema,
  id: idSchema,
  time: timestampSchema,
  /** All fields for a create, the changed ones for an update, the required values for a delete. */
  fields: z.record(z.string(), z.unknown()),
});

export type Change = z.infer<typeof changeSchema>;

function parsePartialFields({ collection, fields }: Change): Change["fields"] {
  const shape: Record<string, z.ZodType> = FIELD_SCHEMAS[collection].shape;
  // Field by field, because `.partial()` would fill in defaults for the unchanged fields.
  const entries = Object.entries(fields).map(([name, value]) => {
    const fieldSchema = Object.hasOwn(shape, name) ? shape[name] : z.never();
    return [name, fieldSchema.parse(value)];
  });
  return Object.fromEntries(entries);
}

/** Validates a change against its collection's schema, and fills in the defaults of a create. */
export function parseChange(value: unknown): Change {
  try {
    const change = changeSchema.parse(value);
    const fields =
      change.kind === "create"
        ? FIELD_SCHEMAS[change.collection].parse(change.fields)
        : parsePartialFields(change);
    return { ...change, fields };
  } catch (cause) {
    throw new AppError("invalid_input", {}, { cause });
  }
}
