import { z } from "zod";

import { MAX_STORED_TEXT_LENGTH } from "@/core/records/conversation";
import { truncateText } from "@/core/text/characters";

/**
 * Non-empty model output, truncated to fit a message record. The bounds stay out of the JSON
 * schema, because llama.cpp cannot compile a long `maxLength`.
 */
export const requiredTextSchema = z
  .string()
  .trim()
  .overwrite((text) => truncateText(text, MAX_STORED_TEXT_LENGTH))
  .refine((text) => text !== "");
