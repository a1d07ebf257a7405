import { z } from "zod";

import { MAX_STORED_TEXT_LENGTH } from "@/core/records/conversation";
import { truncateText } from "@/core/text/characters";

/**
 * Non-empty model output, truncated to fit a message record. The maximum stays out of the JSON
 * schema, because llama.cpp cannot compile a long `maxLength`.
 */
export const requiredTextSchema = z
  .string()
  .trim()
  .min(1)
  .overwrite((text) => truncateText(text, MAX_STORED_TEXT_LENGTH));
