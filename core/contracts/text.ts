import { z } from "zod";

import { languageCodeSchema } from "../languages";
import type { Contract } from "./contract";

export const MAX_TOKENIZE_TEXT_COUNT = 40;

/** Finds the word boundaries of pasted Japanese or Chinese pages. */
export const tokenizeTextsContract = {
  name: "tokenizeTexts",
  timeoutSeconds: 60,
  input: z.object({
    lang: languageCodeSchema,
    texts: z.array(z.string().max(2000)).max(MAX_TOKENIZE_TEXT_COUNT),
  }),
  /** The encoded tokens of each text, in order. */
  output: z.object({ tokens: z.array(z.string().nullable()) }),
} satisfies Contract;
